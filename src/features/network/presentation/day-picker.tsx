import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { labelIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { SegmentedControl } from '@/core/widgets/segmented-control';

import { DAY_TYPES, type DayType } from '../domain/day-type';
import { useBundle } from './use-bundle';
import { useToday } from './use-today';

interface Props {
  readonly value: DayType;
  readonly onChange: (dayType: DayType) => void;
  /** For a day other than today, in place of what is said of today. */
  readonly remark?: string;
}

/** The three day types, with what the calendar knows of today. */
export function DayPicker({ value, onChange, remark }: Props): ReactNode {
  const t = useStrings('common');
  const language = useLanguage();
  const formats = useFormats();
  const { holidaysUntil } = useBundle();
  const { holiday, isPastHolidayList } = useToday();
  const ofToday = holiday
    ? t(holiday.isExpected ? 'expectedHolidayToday' : 'holidayToday', {
        name: labelIn(language, holiday),
      })
    : isPastHolidayList &&
      t('pastHolidayList', { date: formats.date(holidaysUntil) });
  const said = remark ?? ofToday;
  return (
    <View style={styles.picker}>
      <SegmentedControl
        label={t('dayType')}
        options={DAY_TYPES.map((day) => ({ value: day, label: t(day) }))}
        value={value}
        onChange={onChange}
      />
      {said && (
        <AppText size="detail" tone="muted">
          {said}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.snug } });
