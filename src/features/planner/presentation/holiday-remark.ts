import { labelIn, type Language } from '@/core/domain/language';
import { stringsIn } from '@/core/i18n/strings';
import type { ServiceDay } from '@/features/network/domain/calendar';

export function holidayRemarkIn(
  language: Language,
  { holiday, isPastHolidayList }: ServiceDay,
): string | null {
  const t = stringsIn(language, 'calendar');
  if (!holiday) return isPastHolidayList ? t('mayBeHoliday') : null;
  return t(holiday.isExpected ? 'expectedHoliday' : 'holiday', {
    name: labelIn(language, holiday),
  });
}
