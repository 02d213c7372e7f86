import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '@/core/i18n/use-language';
import { colours, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';

import { ladderStyles } from './ladder-styles';
import { Mark } from './mark';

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

const styles = StyleSheet.create({
  signs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.snug,
  },
  sign: { maxWidth: '100%' },
});
