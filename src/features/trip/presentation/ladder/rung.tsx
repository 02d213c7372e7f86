import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ServiceTime } from '@/core/domain/minutes';
import { useFormats } from '@/core/i18n/use-language';
import { colours, radius, size, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';

const RAIL_WIDTH = 6;

interface Props {
  readonly marker: ReactNode;
  readonly title: string;
  readonly time: ServiceTime | null;
  readonly details?: readonly string[];
  /** Continues the ride's rail below the marker, past tall text. */
  readonly railColour?: string;
}

/** A boarding, a change or the arrival. */
export function Rung({
  marker,
  title,
  time,
  details = [],
  railColour,
}: Props): ReactNode {
  const formats = useFormats();
  return (
    <View accessible style={ladderStyles.row}>
      <View style={ladderStyles.track}>
        {marker}
        {railColour !== undefined && (
          <View style={[ladderStyles.rail, { backgroundColor: railColour }]} />
        )}
      </View>
      <View style={ladderStyles.text}>
        <View style={ladderStyles.spread}>
          <AppText size="row" weight="bold" style={ladderStyles.name}>
            {title}
          </AppText>
          {time !== null && (
            <AppText size="row" weight="bold">
              {formats.time(time)}
            </AppText>
          )}
        </View>
        {details.map((detail) => (
          <AppText key={detail} size="detail">
            {detail}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const DASHES = [0, 1, 2];

/** The dashed gap between two trains. */
export function WalkGap({ text }: { text: string }): ReactNode {
  return (
    <View style={ladderStyles.row}>
      <View style={[ladderStyles.track, styles.dashes]}>
        {DASHES.map((dash) => (
          <View key={dash} style={styles.dash} />
        ))}
      </View>
      <View style={ladderStyles.text}>
        <AppText size="detail" tone="muted">
          {text}
        </AppText>
      </View>
    </View>
  );
}

export const ladderStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.inner },
  track: { width: size.target, alignItems: 'center' },
  rail: { flex: 1, width: RAIL_WIDTH },
  text: { flex: 1, justifyContent: 'center' },
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.snug,
  },
  // Takes the room beside the time, or a line of its own when text is large.
  name: { flexGrow: 1, flexBasis: '60%', maxWidth: '100%' },
});

const styles = StyleSheet.create({
  dashes: { minHeight: 48, justifyContent: 'space-evenly' },
  dash: {
    width: RAIL_WIDTH,
    height: 9,
    borderRadius: radius.small / 4,
    backgroundColor: colours.outline,
  },
});
