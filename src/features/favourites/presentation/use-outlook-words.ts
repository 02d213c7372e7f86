import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { useWhileShown } from '@/core/navigation/use-is-shown';
import { hasDoorTime, walkAt } from '@/features/advice/domain/doors';
import { useReasonWords } from '@/features/closures/presentation/use-reason-words';
import { useToday } from '@/features/network/presentation/use-today';
import { useCountdown } from '@/features/timetable/presentation/use-countdown';

import type { Outlook } from '../domain/outlook';

export interface OutlookWords {
  /** "21:22, in 7 min", "tomorrow 05:29" or "Walk 200 m". */
  readonly leave: string;
  readonly tone: 'success' | 'ink' | 'muted';
  /** "arrive 22:45". May be empty. */
  readonly arrive: string;
  /** `leave` as a screen reader says it. */
  readonly spoken: string;
  /** The last train, and a closure's reason. May be empty. */
  readonly warning: string;
  readonly isShut: boolean;
  /** Each end that is beyond walking from its station. */
  readonly gaps: readonly string[];
}

export function useOutlookWords(outlook: Outlook): OutlookWords {
  const t = useStrings('favourites');
  const language = useLanguage();
  const formats = useFormats();
  const reasons = useReasonWords();
  const countdownTo = useCountdown();
  const today = useWhileShown(useToday());
  const { doors } = outlook;

  if (outlook.kind === 'walk') {
    const { walk } = outlook;
    const distance = formats.distance(walk.metres);
    const isWalked = walk.kind === 'walk';
    const leave = isWalked ? t('walk', { distance }) : distance;
    const arrive = isWalked
      ? t('about', { duration: formats.duration(walk.minutes) })
      : t('noTrainHelps');
    const plain = { warning: '', isShut: false, gaps: [] };
    return { ...plain, leave, spoken: leave, tone: 'ink', arrive };
  }

  const { next, reason, lastSetOff } = outlook;
  const gaps = (['from', 'to'] as const).flatMap((side) => {
    const { station } = doors[side];
    const walk = walkAt(doors[side], station);
    if (walk?.kind !== 'far') return [];
    return t(`${side}Gap`, {
      station: nameIn(language, station),
      distance: formats.distance(walk.metres),
    });
  });
  const warnings = [
    lastSetOff !== null &&
      (next && next.journey.setOff >= lastSetOff
        ? t('lastTrain')
        : t('lastTrainAt', { time: formats.time(lastSetOff) })),
    reason
      ? reasons.sentence(reason.stoppage, reason.date)
      : !next && t('noTrains'),
  ];
  const warning = warnings.filter(Boolean).join('\n');
  const remarks = { warning, isShut: reason !== null, gaps };
  if (!next)
    return { ...remarks, leave: '', spoken: '', tone: 'muted', arrive: '' };

  const { setOff, reach, isRough } = next.journey;
  const time = formats.time(setOff);
  const isToday = next.date === today.date;
  const isCounted = isToday && !isRough && hasDoorTime(doors.from);
  const countdown = isCounted ? countdownTo(setOff, today) : null;
  const leave = isToday
    ? formats.list(countdown ? [time, countdown] : [time])
    : t('tomorrowAt', { time });
  return {
    ...remarks,
    leave,
    spoken: t('leaveAt', { time: leave }),
    tone: countdown ? 'success' : isToday ? 'ink' : 'muted',
    arrive: t(isRough ? 'arriveRoughly' : 'arrive', {
      time: formats.time(reach),
    }),
  };
}
