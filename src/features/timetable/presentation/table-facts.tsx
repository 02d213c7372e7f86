import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { EmptyLine } from '@/core/widgets/empty-line';
import type { Line } from '@/features/network/domain/bundle';
import { hasTimetable } from '@/features/network/domain/has-timetable';
import { useBundle } from '@/features/network/presentation/use-bundle';

import type { DayTable } from '../domain/day-table';

interface Props {
  readonly line: Line;
  readonly table: DayTable;
}

/** What stands under a table: its first and last trains, and its date. */
export function TableFacts({
  line,
  table: { trains, isLive, specials },
}: Props): ReactNode {
  const t = useStrings('timetable');
  const formats = useFormats();
  const isPublished = hasTimetable(useBundle(), line.id);
  if (trains.length === 0) {
    // Of today, the card above has already said so.
    return isPublished && !isLive && <EmptyLine text={t('noTrains')} />;
  }

  const own = trains.filter(({ isYesterdays }) => !isYesterdays);
  const running = own.filter(({ lostTo }) => !lostTo);
  const isSpecial = isLive && specials.length > 0;
  return (
    <View style={styles.facts}>
      {running.length > 0 && (
        <AppText size="detail">
          {t(running.length < own.length ? 'todaysEnds' : 'firstAndLast', {
            first: formats.time(running[0].time),
            last: formats.time(running[running.length - 1].time),
          })}
        </AppText>
      )}
      {line.timetableDate !== null && !isSpecial && (
        <AppText size="caption" tone="muted">
          {t('dated', { date: formats.date(line.timetableDate) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.hair, paddingTop: space.gutter },
});
