import type { ServiceTime } from '@/core/domain/minutes';
import { useFormats, useStrings } from '@/core/i18n/use-language';
import type { Today } from '@/features/network/presentation/use-today';

/** Further off than this, the clock time says more. */
const LONGEST_COUNTDOWN = 59;

/** "in 5 min", or null where a countdown would be false or too long to help. */
export function useCountdown(): (
  time: ServiceTime,
  now: Today,
) => string | null {
  const t = useStrings('timetable');
  const formats = useFormats();
  return (time, now) => {
    const wait = time - now.time;
    if (!now.isCityTime || wait > LONGEST_COUNTDOWN) return null;
    return wait === 0
      ? t('now')
      : t('wait', { duration: formats.duration(wait) });
  };
}
