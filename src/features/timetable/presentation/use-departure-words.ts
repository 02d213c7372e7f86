import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { stationOf } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';

import type { Board } from '../domain/boards';
import {
  departuresOn,
  type Departure,
  type Moment,
} from '../domain/departures';

interface DepartureWords {
  towards(board: Board): string;
  endsAt(stationId: string): string;
  expressStops(stationIds: readonly string[]): string;
  /** The time, and in words what the marks beside it mean. */
  spoken(departure: Departure): string;
  wait(departure: Departure, now: Moment): string;
  firstTomorrow(board: Board, now: Moment): string | undefined;
}

/** The phrases that a station's glance and its full timetable share. */
export function useDepartureWords(): DepartureWords {
  const t = useStrings('timetable');
  const common = useStrings('common');
  const bundle = useBundle();
  const language = useLanguage();
  const formats = useFormats();
  const nameOf = (id: string): string =>
    nameIn(language, stationOf(bundle, id));
  const endsAt = (id: string): string => t('endsAt', { station: nameOf(id) });
  return {
    towards: (board) => t('towards', { station: nameOf(board.towards.id) }),
    endsAt,
    expressStops: (ids) =>
      t('expressStops', { stations: formats.list(ids.map(nameOf)) }),
    spoken: ({ time, isExpress, endsShortAtId }) =>
      formats.list([
        formats.time(time),
        ...(isExpress ? [common('express')] : []),
        ...(endsShortAtId === null ? [] : [endsAt(endsShortAtId)]),
      ]),
    wait: ({ time }, now) =>
      time === now.time
        ? t('now')
        : t('wait', { duration: formats.duration(time - now.time) }),
    firstTomorrow(board, now) {
      const [first] = departuresOn(bundle, board, now.days.tomorrow);
      return first && t('firstTomorrow', { time: formats.time(first.time) });
    },
  };
}
