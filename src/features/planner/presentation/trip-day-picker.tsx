import type { ReactNode } from 'react';

import { MINUTES_PER_DAY } from '@/core/domain/minutes';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { serviceDayOn } from '@/features/network/domain/calendar';
import { DayPicker } from '@/features/network/presentation/day-picker';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useToday } from '@/features/network/presentation/use-today';

import { timeOfDraft, withDayType } from '../domain/when-draft';
import { holidayRemarkIn } from './holiday-remark';
import type { DraftProps } from './when-fields';

/** The trip's day type, and its date unless that is today. */
export function TripDayPicker({ draft, onChange }: DraftProps): ReactNode {
  const t = useStrings('planner');
  const language = useLanguage();
  const formats = useFormats();
  const bundle = useBundle();
  const now = useToday();
  const { date, when } = timeOfDraft(bundle, draft, now);
  const day = serviceDayOn(bundle, date);
  const isNight = when.time >= MINUTES_PER_DAY;
  const remark = [
    isNight ? t('nightAfter', { day: formats.day(date) }) : formats.day(date),
    holidayRemarkIn(language, day),
  ];
  return (
    <DayPicker
      value={day.dayType}
      onChange={(dayType) => onChange(withDayType(bundle, draft, dayType, now))}
      remark={
        date === now.date && !isNight
          ? undefined
          : remark.filter(Boolean).join('\n')
      }
    />
  );
}
