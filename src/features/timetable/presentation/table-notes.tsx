import type { ReactNode } from 'react';

import { labelIn } from '@/core/domain/language';
import { MINUTES_PER_DAY } from '@/core/domain/minutes';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { Note } from '@/core/widgets/note';
import { SegmentedControl } from '@/core/widgets/segmented-control';
import { ServiceNotices } from '@/features/closures/presentation/service-notices';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import type { Today } from '@/features/network/presentation/use-today';

import type { Board } from '../domain/boards';
import type { DayTable } from '../domain/day-table';
import { runningOn } from '../domain/departures';
import { closedAhead } from '../domain/listed-trains';

interface Props {
  readonly board: Board;
  readonly table: DayTable;
  readonly today: Today;
  readonly onPreferUsual: (prefersUsual: boolean) => void;
}

/** The special services and notices of a table's date, whatever the time is now. */
export function TableNotes({
  board,
  table: { date, specials, isLive, trains },
  today,
  onPreferUsual,
}: Props): ReactNode {
  const t = useStrings('timetable');
  const language = useLanguage();
  const formats = useFormats();
  const running = runningOn(useDisruptions(), date);
  const isToday = date === today.date;
  const special = formats.list(specials.map((it) => labelIn(language, it)));
  const first = trains.at(0)?.time ?? today.time;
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
            value={isLive ? 'special' : 'usual'}
            onChange={(value) => onPreferUsual(value === 'usual')}
          />
        ) : (
          <Note
            icon="event"
            text={t('specialAhead', { day: formats.day(date), special })}
          />
        ))}
      <ServiceNotices
        date={date}
        from={isToday ? Math.min(first, today.time) : first}
        until={Math.max(MINUTES_PER_DAY - 1, trains.at(-1)?.time ?? 0)}
        lineIds={[board.line.id]}
        stationIds={[board.station.id, ...closedAhead(board, running)]}
      />
    </>
  );
}
