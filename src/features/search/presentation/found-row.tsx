import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useLanguage } from '@/core/i18n/use-language';
import { space, useColours } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon, type IconName } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';
import {
  LineDots,
  lineNamesAt,
} from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { scriptOf } from '../domain/fold-text';
import type { Result } from '../domain/found';
import { useFoundWords } from './found-words';

interface Props<Shown extends Result> {
  readonly found: Shown;
  /** A street whose stations are shown below it. */
  readonly isOpen?: boolean;
  readonly onPick: (found: Shown) => void;
}

export const KIND_ICONS = {
  station: 'directions-subway',
  place: 'place',
  pin: 'push-pin',
  street: 'signpost',
} as const satisfies Record<Result['kind'], IconName>;

/** A station with its lines, or anything else with the stations that serve it. */
export function FoundRow<Shown extends Result>({
  found,
  isOpen = false,
  onPick,
}: Props<Shown>): ReactNode {
  const bundle = useBundle();
  const language = useLanguage();
  const formats = useFormats();
  const colours = useColours();
  const { name, persianName, whereabouts, reason } = useFoundWords(found);
  const station = found.kind === 'station' ? found.station : null;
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
        station ? lineNamesAt(bundle, station, language) : `${whereabouts}`,
      ])}
      onPress={() => onPick(found)}
      aria-expanded={found.kind === 'street' ? isOpen : undefined}
      style={[styles.row, isOpen && styles.open]}
    >
      {isOpen && <Icon name="chevron-left" />}
      <View style={styles.text}>
        <AppText
          size="row"
          weight={isOpen ? 'bold' : 'regular'}
          script={scriptOf(name)}
        >
          {name}
        </AppText>
        {!isOpen && captions.length > 0 && (
          <AppText size="caption" tone="muted">
            {captions.join('\n')}
          </AppText>
        )}
      </View>
      {station && <LineDots station={station} />}
      {!station && !isOpen && (
        <Icon name={KIND_ICONS[found.kind]} colour={colours.muted} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingHorizontal: space.gutter,
    paddingVertical: space.tight + space.hair,
  },
  open: { flexGrow: 1, flexBasis: '50%', paddingStart: space.snug },
  text: { flex: 1 },
});
