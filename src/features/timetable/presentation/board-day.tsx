import { useState, type ReactNode } from 'react';

import { labelIn } from '@/core/domain/language';
import { MINUTES_PER_DAY } from '@/core/domain/minutes';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { Note } from '@/core/widgets/note';
import { SegmentedControl } from '@/core/widgets/segmented-control';
import { settleTime } from '@/features/advice/domain/trip-time';
import { ServiceNotices } from '@/features/closures/presentation/service-notices';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import type { DayType } from '@/features/network/domain/day-type';
import { hasTimetable } from '@/features/network/domain/has-timetable';
import type { Today } from '@/features/network/presentation/use-today';

import type { Board } from '../domain/boards';
import { departuresOn, runningOn } from '../domain/departures';
import { specialServicesOn } from '../domain/special-services';
import { DayTable } from './day-table';

interface Props {
  readonly board: Board;
  readonly dayType: DayType;
  readonly today: Today;
}

/**
 * A day type's trains, with what is known of its next date. Today's are those
 * that really run, and beside a special service the usual ones are a tap away.
 */
export function BoardDay({ board, dayType, today }: Props): ReactNode {
  const t = useStrings('timetable');
  const language = useLanguage();
  const formats = useFormats();
  const disruptions = useDisruptions();
  const [service, setService] = useState<'special' | 'usual'>('special');
  const { bundle } = disruptions;
  const { station, line } = board;
  const isToday = dayType === today.dayType;
  const date = isToday
    ? today.date
    : settleTime(bundle, { dayType }, today).date;
  const specials = specialServicesOn(bundle, line, date);
  const special = formats.list(specials.map((it) => labelIn(language, it)));
  const isRunning = isToday && (!special || service === 'special');
  const departures = departuresOn(
    bundle,
    board,
    isRunning ? runningOn(disruptions, date) : { day: { dayType } },
  );
  return (
    <>
      {special !== '' &&
        (isToday ? (
          <SegmentedControl
            label={t('service')}
            options={[
              { value: 'special', label: t('specialToday', { special }) },
              { value: 'usual', label: t('usual') },
            ]}
            value={service}
            onChange={setService}
          />
        ) : (
          <Note
            icon="event"
            text={t('specialAhead', { day: formats.day(date), special })}
          />
        ))}
      <ServiceNotices
        date={date}
        from={isToday ? today.time : 0}
        until={Math.max(MINUTES_PER_DAY - 1, departures.at(-1)?.time ?? 0)}
        lineIds={[line.id]}
        stationIds={[station.id]}
      />
      {(departures.length > 0 || hasTimetable(bundle, line.id)) && (
        <DayTable
          key={[line.id, board.towards.id, date, isRunning].join()}
          departures={departures}
          time={isRunning ? today.time : null}
          timetableDate={isRunning && special ? null : line.timetableDate}
        />
      )}
    </>
  );
}
