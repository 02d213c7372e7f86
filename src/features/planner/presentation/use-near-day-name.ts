import { useStrings } from '@/core/i18n/use-language';
import { addDays } from '@/features/network/domain/calendar';

/** "Today" or "Tomorrow", and null for any other date. */
export function useNearDayName(today: string): (date: string) => string | null {
  const t = useStrings('calendar');
  return (date) => {
    if (date === today) return t('today');
    return date === addDays(today, 1) ? t('tomorrow') : null;
  };
}
