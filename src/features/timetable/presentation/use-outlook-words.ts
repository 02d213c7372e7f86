import { useFormats, useStrings } from '@/core/i18n/use-language';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import type { Today } from '@/features/network/presentation/use-today';

import type { Board } from '../domain/boards';
import { outlookAt } from '../domain/outlook';
import { useCountdown } from './use-countdown';
import { useDepartureWords } from './use-departure-words';

export interface OutlookWords {
  readonly kind: 'countdown' | 'clockTime' | 'shut' | 'noTrain';
  readonly towards: string;
  /** The strongest text: the wait for the next train, or why there is none. */
  readonly headline: string;
  /** The times behind it. Empty when there are none. */
  readonly detail: string;
  readonly isExpress: boolean;
}

/** What any board has to say now. */
export function useOutlookWords(now: Today): (board: Board) => OutlookWords {
  const t = useStrings('timetable');
  const formats = useFormats();
  const words = useDepartureWords();
  const countdownTo = useCountdown();
  const disruptions = useDisruptions();

  return (board) => {
    const { coming, shut, lack, firstTomorrow } = outlookAt(
      disruptions,
      board,
      now,
    );
    const [next, after] = coming.map(words.inLine);
    const tomorrow =
      firstTomorrow === null
        ? ''
        : t('firstTomorrow', { time: formats.time(firstTomorrow) });
    const noTrain = { towards: words.towards(board), isExpress: false };
    if (shut) {
      return {
        ...noTrain,
        kind: 'shut',
        headline: t(shut.effect, { until: formats.time(shut.until) }),
        detail: lack ? tomorrow : t('nextAt', { train: next }),
      };
    }
    if (lack)
      return {
        ...noTrain,
        kind: 'noTrain',
        headline: t(lack),
        detail: tomorrow,
      };

    const { time, express } = coming[0];
    const countdown = countdownTo(time, now);
    return {
      kind: countdown === null ? 'clockTime' : 'countdown',
      towards: noTrain.towards,
      headline: countdown ?? formats.time(time),
      detail: after
        ? t('nextThen', { next, after })
        : t('nextIsLast', { next }),
      isExpress: express,
    };
  };
}
