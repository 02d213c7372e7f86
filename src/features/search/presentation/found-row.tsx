import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useLanguage } from '@/core/i18n/use-language';
import { colours, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';
import {
  LineDots,
  lineNamesAt,
} from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';

import type { Found } from '../domain/found';
import { foundWordsIn } from './found-words';

interface Props {
  readonly found: Found;
  readonly onPick: (found: Found) => void;
}

/** A station with its lines, or a place with its nearest station. */
export const FoundRow = memo(function FoundRow({
  found,
  onPick,
}: Props): ReactNode {
  const bundle = useBundle();
  const language = useLanguage();
  const formats = useFormats();
  const { station, place } = found;
  const { name, persianName, whereabouts, reason } = foundWordsIn(
    language,
    found,
  );
  // The mark keeps a line that starts in Persian from turning round.
  const captions = [
    persianName && `\u200e${persianName}`,
    reason,
    whereabouts,
  ].filter(Boolean);
  return (
    <Tap
      label={formats.list([
        name,
        whereabouts ?? lineNamesAt(bundle, station, language),
      ])}
      onPress={() => onPick(found)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText size="row" script={persianName === null ? 'fa' : language}>
          {name}
        </AppText>
        {captions.length > 0 && (
          <AppText size="caption" tone="muted">
            {captions.join('\n')}
          </AppText>
        )}
      </View>
      {place ? (
        <Icon name="place" colour={colours.muted} />
      ) : (
        <LineDots station={station} />
      )}
    </Tap>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingHorizontal: space.gutter,
    paddingVertical: space.tight + space.hair,
  },
  text: { flex: 1 },
});
