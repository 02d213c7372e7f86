import { useFormats, useStrings } from '@/core/i18n/use-language';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import { useMomentWords } from '@/features/closures/presentation/use-moment-words';
import type { Today } from '@/features/network/presentation/use-today';

import type { Board } from '../domain/boards';
import { outlookAt } from '../domain/outlook';
import { useCountdown } from './use-countdown';
import { useDepartureWords } from './use-departure-words';

interface OutlookWords {
  readonly kind: 'countdown' | 'clockTime' | 'shut' | 'noTrain';
  /** The strongest text: the wait for the next train, or why there is none. */
  readonly headline: string;
  /** The times behind it. Empty when there are none. */
  readonly detail: string;
  readonly isExpress: boolean;
}

/** What a board has to say now. */
export function useOutlook(board: Board, now: Today): OutlookWords {
  const t = useStrings('timetable');
  const formats = useFormats();
  const words = useDepartureWords();
  const countdownTo = useCountdown();
  const moment = useMomentWords();
  const { coming, shut, lack, firstTomorrow } = outlookAt(
    useDisruptions(),
    board,
    now,
  );
  const [next, after] = coming.map(words.spoken);
  const tomorrow =
    firstTomorrow === null
      ? ''
      : t('firstTomorrow', { time: formats.time(firstTomorrow) });

  if (shut) {
    return {
      kind: 'shut',
      headline: t(shut.effect, { until: moment(now.date, shut.until) }),
      detail: lack ? tomorrow : t('nextAt', { train: next }),
      isExpress: false,
    };
  }
  if (lack) {
    return {
      kind: 'noTrain',
      headline: t(lack),
      detail: tomorrow,
      isExpress: false,
    };
  }
  const { time, express } = coming[0];
  const countdown = countdownTo(time, now);
  return {
    kind: countdown === null ? 'clockTime' : 'countdown',
    headline: countdown ?? formats.time(time),
    detail: t(after ? 'nextThen' : 'nextIsLast', { next, after: after ?? '' }),
    isExpress: express,
  };
}
