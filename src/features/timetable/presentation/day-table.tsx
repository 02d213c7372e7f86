import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { EmptyLine } from '@/core/widgets/empty-line';
import { Note } from '@/core/widgets/note';
import type { DayType } from '@/features/network/domain/day-type';
import { useBundle } from '@/features/network/presentation/use-bundle';

import type { Board } from '../domain/boards';
import {
  departuresOn,
  departuresToday,
  hourOf,
  shortEndIds,
  stillToCome,
  type Departure,
  type Moment,
} from '../domain/departures';
import { HourRows } from './hour-rows';
import { MarksKey } from './marks-key';
import { useDepartureWords } from './use-departure-words';

interface Props {
  readonly board: Board;
  readonly day: DayType;
  readonly now: Moment;
}

/**
 * One board on one day type. Today's table opens at the next train's hour,
 * which keeps that train in view without scrolling the pickers away.
 */
export function DayTable({ board, day, now }: Props): ReactNode {
  const t = useStrings('timetable');
  const bundle = useBundle();
  const formats = useFormats();
  const words = useDepartureWords();
  const isToday = day === now.days.today;
  const scheduled = departuresOn(bundle, board, day);
  const departures = isToday ? departuresToday(bundle, board, now) : scheduled;
  const next: Departure | undefined = isToday
    ? stillToCome(departures, now)[0]
    : undefined;
  // Fixed on opening, so that rows do not vanish under the reader's eyes.
  const [openingHour, setOpeningHour] = useState(next ? hourOf(next.time) : 0);
  if (departures.length === 0) return <EmptyLine text={t('noTrains')} />;

  // A change of time zone can put the next train before that hour.
  const firstHour = Math.min(openingHour, next ? hourOf(next.time) : Infinity);
  const shown = departures.filter(({ time }) => hourOf(time) >= firstHour);
  const { timetableDate } = board.line;
  return (
    <>
      {next && (
        <Note
          icon="schedule"
          tone="good"
          title={t('nextAt', {
            time: formats.time(next.time),
            wait: words.wait(next, now),
          })}
        />
      )}
      {isToday && !next && (
        <Note
          icon="bedtime"
          title={t('noMoreTrains')}
          text={words.firstTomorrow(board, now)}
        />
      )}
      <View style={styles.facts}>
        {scheduled.length > 0 && (
          <AppText size="detail">
            {t('firstAndLast', {
              first: formats.time(scheduled[0].time),
              last: formats.time(scheduled[scheduled.length - 1].time),
            })}
          </AppText>
        )}
        <MarksKey departures={departures} />
        {timetableDate !== null && (
          <AppText size="caption" tone="muted">
            {t('dated', { date: formats.date(timetableDate) })}
          </AppText>
        )}
      </View>
      {shown.length < departures.length && (
        <Button
          kind="small"
          icon="expand-less"
          label={t('showEarlier')}
          onPress={() => setOpeningHour(0)}
        />
      )}
      <HourRows
        departures={shown}
        next={next}
        shortEndIds={shortEndIds(departures)}
      />
    </>
  );
}

const styles = StyleSheet.create({ facts: { gap: space.hair } });
