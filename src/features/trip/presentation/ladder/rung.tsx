import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '@/core/i18n/use-language';
import { colours, radius, size, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';

const RAIL_WIDTH = 6;

interface Props {
  readonly marker: ReactNode;
  /** Where to get on or off. Left out where the rung above has said it. */
  readonly title?: string;
  /** The name as the signs have it, for a rider who reads English. */
  readonly signName?: string;
  readonly lift?: string;
  readonly time: string | null;
  /** Which train to take. */
  readonly direction?: string;
  readonly remarks?: readonly string[];
  /** Says that the rider is here, or will be next. */
  readonly mark?: string;
  /** Continues the ride's rail below the marker, past tall text. */
  readonly railColour?: string;
  readonly onPress?: () => void;
}

/** A place, a boarding, a change or the arrival. */
export function Rung(props: Props): ReactNode {
  const {
    marker,
    title,
    signName,
    lift,
    time,
    direction,
    remarks = [],
    mark,
    railColour,
    onPress,
  } = props;
  const formats = useFormats();
  const contents = (
    <>
      <View style={ladderStyles.track}>
        {marker}
        {railColour !== undefined && (
          <View style={[ladderStyles.rail, { backgroundColor: railColour }]} />
        )}
      </View>
      <View style={ladderStyles.text}>
        {mark !== undefined && <Mark text={mark} />}
        <View style={ladderStyles.spread}>
          <AppText
            size={title ? 'row' : 'detail'}
            weight={title ? 'bold' : 'regular'}
            style={ladderStyles.name}
          >
            {title ?? direction}
          </AppText>
          {time !== null && (
            <AppText size="row" weight="bold">
              {time}
            </AppText>
          )}
        </View>
        {title && (signName ?? lift ?? onPress) && (
          <View style={styles.signs}>
            {signName !== undefined && (
              <AppText
                size="detail"
                tone="muted"
                script="fa"
                style={styles.sign}
              >
                {signName}
              </AppText>
            )}
            {lift !== undefined && (
              <AppText size="caption" tone="muted" style={styles.sign}>
                {lift}
              </AppText>
            )}
            {onPress && (
              <Icon name="more-horiz" size={20} colour={colours.muted} />
            )}
          </View>
        )}
        {title && direction && <AppText size="detail">{direction}</AppText>}
        {remarks.map((remark) => (
          <AppText key={remark} size="caption" tone="muted">
            {remark}
          </AppText>
        ))}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={ladderStyles.row}>
        {contents}
      </View>
    );
  }
  const spoken = [mark, title, time, lift, direction, ...remarks].filter(
    (words) => words != null,
  );
  return (
    <Tap
      label={formats.list(spoken)}
      onPress={onPress}
      style={ladderStyles.row}
    >
      {contents}
    </Tap>
  );
}

export function Mark({ text }: { text: string }): ReactNode {
  return (
    <AppText size="caption" weight="bold" style={styles.mark}>
      {text}
    </AppText>
  );
}

/** The dashed gap between two trains, or between a station and a place. */
export function WalkGap({ text }: { text: string }): ReactNode {
  return (
    <View style={ladderStyles.row}>
      <View style={[ladderStyles.track, styles.dashes]}>
        <View style={styles.dash} />
        <View style={styles.dash} />
        <View style={styles.dash} />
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
  name: { flexGrow: 1, flexBasis: '55%', maxWidth: '100%' },
});

const styles = StyleSheet.create({
  mark: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    paddingHorizontal: space.snug,
    borderRadius: radius.small,
    backgroundColor: colours.brand,
  },
  signs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.snug,
  },
  sign: { maxWidth: '100%' },
  dashes: { minHeight: 40, justifyContent: 'space-evenly' },
  dash: {
    width: RAIL_WIDTH,
    height: 8,
    borderRadius: radius.small / 4,
    backgroundColor: colours.outline,
  },
});
