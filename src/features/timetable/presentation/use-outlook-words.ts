import { useFormats, useStrings } from '@/core/i18n/use-language';
import type { NoTrain, Stoppage } from '@/features/closures/domain/stoppage';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import { useReasonWords } from '@/features/closures/presentation/use-reason-words';
import { addDays } from '@/features/network/domain/calendar';
import type { Today } from '@/features/network/presentation/use-today';
import {
  closedStations,
  type Departure,
} from '@/features/routing/domain/router';

import type { Board } from '../domain/boards';
import { outlookAt, type Lack } from '../domain/outlook';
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
  const reasons = useReasonWords();
  const countdownTo = useCountdown();
  const disruptions = useDisruptions();

  /** A bare "Closed" would be read as this station, so one ahead is named. */
  function why({ station, line }: Board, it: Stoppage, date: string): string {
    const isAhead =
      it.reason === 'closed' && !closedStations(it, line).includes(station.id);
    return isAhead ? reasons.sentence(it, date) : reasons.headline(it, date);
  }

  function whyNone(board: Board, lack: Lack): string {
    if ('until' in lack) return why(board, lack, now.date);
    return lack.reason === 'over'
      ? reasons.headline(lack, now.date)
      : t(lack.reason);
  }

  function times(
    board: Board,
    train: Departure,
    then: Departure | NoTrain,
  ): string {
    const next = words.inLine(train);
    if ('time' in then)
      return t('nextThen', { next, after: words.inLine(then) });
    return then.reason === 'over'
      ? t('nextIsLast', { next })
      : t('nextThenNone', { next, why: why(board, then, now.date) });
  }

  function morning(board: Board, first: number | Stoppage | null): string {
    if (first === null) return '';
    return typeof first === 'number'
      ? t('firstTomorrow', { time: formats.time(first) })
      : why(board, first, addDays(now.date, 1));
  }

  return (board) => {
    const outlook = outlookAt(disruptions, board, now);
    const towards = words.towards(board);
    if (outlook.lack) {
      const { lack, next, tomorrow } = outlook;
      const headline = whyNone(board, lack);
      const detail = next
        ? t('nextAt', { train: words.inLine(next) })
        : morning(board, tomorrow);
      return {
        kind: 'until' in lack ? 'shut' : 'noTrain',
        towards,
        headline,
        // A stoppage of several days is tomorrow's reason too.
        detail: detail === headline ? '' : detail,
        isExpress: false,
      };
    }
    const { next, then } = outlook;
    const countdown = countdownTo(next.time, now);
    return {
      kind: countdown === null ? 'clockTime' : 'countdown',
      towards,
      headline: countdown ?? formats.time(next.time),
      detail: times(board, next, then),
      isExpress: next.express,
    };
  };
}
