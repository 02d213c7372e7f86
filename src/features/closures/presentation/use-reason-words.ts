import { labelIn, nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { findStation } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { noticeText } from '@/features/updates/domain/service-notices';

import type { NoTrain, Stoppage } from '../domain/stoppage';
import { useMomentWords } from './use-moment-words';

/** The one place that says why a train is missing. `date` is what the stoppage's times count from. */
export interface ReasonWords {
  /** A few words, for a title or a row: "Closed until 14:00". */
  headline(noTrain: NoTrain, date: string): string;
  /** What is shut, and until when: "Baharestan is closed until 14:00." */
  sentence(stoppage: Stoppage, date: string): string;
  /** The operator's own words, if there are any. */
  detail(stoppage: Stoppage): string | undefined;
}

export function useReasonWords(): ReasonWords {
  const t = useStrings('closures');
  const language = useLanguage();
  const formats = useFormats();
  const bundle = useBundle();
  const moment = useMomentWords();
  const valuesOf = (
    { stationIds, lineIds, until }: Stoppage,
    date: string,
  ) => ({
    stations: formats.list(
      stationIds
        .flatMap((id) => findStation(bundle, id) ?? [])
        .map((it) => nameIn(language, it)),
    ),
    lines: formats.list(
      bundle.lines
        .filter(({ id }) => lineIds.includes(id))
        .map((it) => nameIn(language, it)),
    ),
    until: moment(date, until),
  });
  return {
    headline: (noTrain, date) =>
      noTrain.reason === 'over'
        ? t('over')
        : t(noTrain.reason, valuesOf(noTrain, date)),
    sentence: (stoppage, date) =>
      t(`${stoppage.reason}Sentence`, valuesOf(stoppage, date)),
    detail(stoppage) {
      if (stoppage.reason === 'avoided') return undefined;
      return stoppage.reason === 'cancelled'
        ? labelIn(language, stoppage.service)
        : noticeText(language, stoppage.notice);
    },
  };
}
