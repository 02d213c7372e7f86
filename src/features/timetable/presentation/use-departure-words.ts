import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { stationOf } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';
import type { Departure } from '@/features/routing/domain/router';

import type { Board } from '../domain/boards';
import { shortEndOf } from '../domain/departures';

interface DepartureWords {
  towards(board: Board): string;
  endsAt(stationId: string): string;
  expressStops(stationIds: readonly string[]): string;
  /** The time, and in words what the marks beside it mean. */
  spoken(departure: Departure): string;
  /** The same, bracketed so as to stand beside another train. */
  inLine(departure: Departure): string;
}

/** The phrases that a station's next trains and its full timetable share. */
export function useDepartureWords(): DepartureWords {
  const t = useStrings('timetable');
  const common = useStrings('common');
  const bundle = useBundle();
  const language = useLanguage();
  const formats = useFormats();
  const nameOf = (id: string): string =>
    nameIn(language, stationOf(bundle, id));
  const endsAt = (id: string): string => t('endsAt', { station: nameOf(id) });
  function marksOf(train: Departure): string[] {
    const endId = shortEndOf(train);
    return [
      ...(train.express ? [common('express')] : []),
      ...(endId === null ? [] : [endsAt(endId)]),
    ];
  }
  return {
    towards: (board) => t('towards', { station: nameOf(board.towards.id) }),
    endsAt,
    expressStops: (ids) =>
      t('expressStops', { stations: formats.list(ids.map(nameOf)) }),
    spoken: (train) =>
      formats.list([formats.time(train.time), ...marksOf(train)]),
    inLine(train) {
      const [time, marks] = [
        formats.time(train.time),
        formats.list(marksOf(train)),
      ];
      return marks ? t('marked', { time, marks }) : time;
    },
  };
}
