import { MINUTES_PER_DAY, type ServiceTime } from '@/core/domain/minutes';
import { useFormats, useStrings } from '@/core/i18n/use-language';
import { addDays } from '@/features/network/domain/calendar';
import { useToday } from '@/features/network/presentation/use-today';

/** Words a time that counts from a date: "14:00", with its date unless today. */
export function useMomentWords(): (date: string, time: ServiceTime) => string {
  const t = useStrings('closures');
  const formats = useFormats();
  const today = useToday();
  return (date, time) => {
    const day = addDays(date, Math.floor(time / MINUTES_PER_DAY));
    return day === today.date
      ? formats.time(time)
      : t('dateAndTime', { date: formats.date(day), time: formats.time(time) });
  };
}
