import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ServiceTime } from '@/core/domain/minutes';
import { useFormats, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { EmptyLine } from '@/core/widgets/empty-line';
import type { Departure } from '@/features/routing/domain/router';

import { hourOf, shortEndIds } from '../domain/departures';
import { HourRows } from './hour-rows';
import { MarksKey } from './marks-key';

interface Props {
  readonly departures: readonly Departure[];
  /** Null unless these are the trains that run today. */
  readonly time: ServiceTime | null;
  readonly timetableDate: string | null;
}

/** One board on one day. Today's table opens at the next train's hour. */
export function DayTable({
  departures,
  time,
  timetableDate,
}: Props): ReactNode {
  const t = useStrings('timetable');
  const formats = useFormats();
  const next = departures.find((train) => time !== null && train.time >= time);
  // Fixed on opening, so that rows do not vanish under the reader's eyes.
  const [openingHour, setOpeningHour] = useState(next ? hourOf(next.time) : 0);
  if (departures.length === 0) {
    // Of today, the card above has already said so.
    return time === null && <EmptyLine text={t('noTrains')} />;
  }

  // A change of time zone can put the next train before that hour.
  const firstHour = Math.min(openingHour, next ? hourOf(next.time) : Infinity);
  const shown = departures.filter((train) => hourOf(train.time) >= firstHour);
  const own = departures.filter(({ isYesterdays }) => !isYesterdays);
  return (
    <>
      {shown.length < departures.length && (
        <Button
          kind="small"
          icon="expand-less"
          label={t('showEarlier')}
          onPress={() => setOpeningHour(0)}
        />
      )}
      <MarksKey departures={departures} />
      <HourRows
        departures={shown}
        next={next}
        shortEndIds={shortEndIds(departures)}
      />
      <View style={styles.facts}>
        {own.length > 0 && (
          <AppText size="detail">
            {t('firstAndLast', {
              first: formats.time(own[0].time),
              last: formats.time(own[own.length - 1].time),
            })}
          </AppText>
        )}
        {timetableDate !== null && (
          <AppText size="caption" tone="muted">
            {t('dated', { date: formats.date(timetableDate) })}
          </AppText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ facts: { gap: space.hair } });
