import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useFormats } from '@/core/i18n/use-language';
import { space, useColours } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon, type IconName } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';
import { tripAddress } from '@/features/advice/domain/trip-link';

import type { Outlook } from '../domain/outlook';
import { useOutlookWords } from './use-outlook-words';

interface Props {
  readonly outlook: Outlook;
  readonly title: string;
  readonly detail?: string;
  /** For a tight space: it gives way to a warning. */
  readonly idleDetail?: string;
  /** The whole trip, for a screen reader. */
  readonly spokenName: string;
  readonly icon?: IconName;
  readonly onLongPress?: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** A trip's name, when to set off and when it arrives. It opens the result. */
export function OutlookRow(props: Props): ReactNode {
  const { outlook, title, spokenName, icon } = props;
  const formats = useFormats();
  const colours = useColours();
  const { leave, tone, arrive, spoken, warning, isShut, gaps } =
    useOutlookWords(outlook);
  const { from, to } = outlook.doors;
  const said = [spokenName, spoken, arrive, warning, ...gaps];
  const detail = props.detail ?? (warning === '' && props.idleDetail);
  const details = [detail, ...gaps].filter(Boolean).join('\n');
  return (
    <Tap
      label={formats.list(said.filter(Boolean))}
      onPress={() =>
        router.navigate(tripAddress({ from: from.end, to: to.end }))
      }
      onLongPress={props.onLongPress}
      style={[styles.row, props.style]}
    >
      {icon && <Icon name={icon} colour={colours.muted} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText size="detail" weight="bold" style={styles.name}>
            {title}
          </AppText>
          <AppText size="detail" weight="bold" tone={tone} style={styles.time}>
            {leave}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText size="caption" tone="muted" style={styles.name}>
            {warning !== '' && (
              <AppText
                size="caption"
                weight="bold"
                tone={isShut ? 'danger' : 'ink'}
              >
                {details ? `${warning}\n` : warning}
              </AppText>
            )}
            {details}
          </AppText>
          <AppText size="caption" tone="muted" style={styles.time}>
            {arrive}
          </AppText>
        </View>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.snug },
  lines: { flex: 1 },
  // Large text puts the time under the name.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.snug,
  },
  name: { flexGrow: 1, flexBasis: '40%', minWidth: 'auto', maxWidth: '100%' },
  time: { maxWidth: '100%' },
});
