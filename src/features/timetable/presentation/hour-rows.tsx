import { useDeferredValue, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '@/core/i18n/use-language';
import { colours, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';

import { groupByHour } from '../domain/departures';
import { DepartureTimes } from './departure-times';

const HOURS_DRAWN_FIRST = 3;

/** A row for each hour. Those below the fold follow the first paint. */
export function HourRows({
  departures,
  ...marks
}: ComponentProps<typeof DepartureTimes>): ReactNode {
  const formats = useFormats();
  const hoursDrawn = useDeferredValue(Infinity, HOURS_DRAWN_FIRST);
  return (
    <View>
      {groupByHour(departures)
        .slice(0, hoursDrawn)
        .map(([hour, inHour]) => (
          <View key={hour} style={styles.row}>
            <AppText
              role="heading"
              aria-level={2}
              size="row"
              weight="bold"
              tone="muted"
              style={styles.hour}
            >
              {formats.time(hour * 60).slice(0, 2)}
            </AppText>
            <View style={styles.times}>
              <DepartureTimes departures={inHour} {...marks} />
            </View>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.snug,
    paddingVertical: space.snug,
    borderTopWidth: 1,
    borderTopColor: colours.tint,
  },
  hour: { minWidth: 32, paddingVertical: space.tight },
  times: { flex: 1 },
});
