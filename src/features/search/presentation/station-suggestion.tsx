import type { ReactNode } from 'react';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import type { Station } from '@/features/network/domain/bundle';
import { addressIn } from '@/features/network/presentation/address-in';
import {
  LineDots,
  lineNamesAt,
} from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';

import type { StationMatch } from '../domain/search-stations';
import { SuggestionRow } from './suggestion-row';

interface Props {
  readonly match: StationMatch;
  readonly onPick: (station: Station) => void;
}

/** A station, with the alias or address that found it if its name did not. */
export function StationSuggestion({ match, onPick }: Props): ReactNode {
  const bundle = useBundle();
  const language = useLanguage();
  const formats = useFormats();
  const { station, matchedBy, alias } = match;
  const name = nameIn(language, station);
  const reason = matchedBy === 'address' ? addressIn(language, station) : alias;
  return (
    <SuggestionRow
      label={formats.list([name, lineNamesAt(bundle, station, language)])}
      onPress={() => onPick(station)}
      trailing={<LineDots station={station} />}
    >
      <AppText>{name}</AppText>
      {reason !== undefined && (
        <AppText size="caption" tone="muted" numberOfLines={1}>
          {reason}
        </AppText>
      )}
    </SuggestionRow>
  );
}
