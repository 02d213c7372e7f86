import { nameIn, type Language } from '@/core/domain/language';
import { formatsIn } from '@/core/i18n/formats';
import { stringsIn } from '@/core/i18n/strings';
import { useLanguage } from '@/core/i18n/use-language';
import type { Bundle } from '@/features/network/domain/bundle';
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

function createWords(bundle: Bundle, language: Language): DepartureWords {
  const t = stringsIn(language, 'timetable');
  const common = stringsIn(language, 'common');
  const formats = formatsIn[language];
  const separator = common('listSeparator');
  const nameOf = (id: string): string =>
    nameIn(language, stationOf(bundle, id));
  const endsAt = (id: string): string => t('endsAt', { station: nameOf(id) });

  function marksOf(train: Departure): string {
    const endId = shortEndOf(train);
    return formats.list([
      ...(train.express ? [common('express')] : []),
      ...(endId === null ? [] : [endsAt(endId)]),
    ]);
  }

  return {
    towards: (board) => t('towards', { station: nameOf(board.towards.id) }),
    endsAt,
    expressStops: (ids) =>
      t('expressStops', { stations: formats.list(ids.map(nameOf)) }),
    spoken: (train) =>
      [formats.time(train.time), marksOf(train)]
        .filter(Boolean)
        .join(separator),
    inLine(train) {
      const [time, marks] = [formats.time(train.time), marksOf(train)];
      return marks ? t('marked', { time, marks }) : time;
    },
  };
}

/** The phrases that a station's next trains and its full timetable share. */
export function useDepartureWords(): DepartureWords {
  return createWords(useBundle(), useLanguage());
}
