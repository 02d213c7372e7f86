import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MINUTES_PER_DAY } from '@/core/domain/minutes';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { FieldError } from '@/core/widgets/field-error';
import { SegmentedControl } from '@/core/widgets/segmented-control';
import { TextBox } from '@/core/widgets/text-box';
import { serviceDayOn } from '@/features/network/domain/calendar';
import { DayPicker } from '@/features/network/presentation/day-picker';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useToday } from '@/features/network/presentation/use-today';

import {
  timeOfDraft,
  timeTextOf,
  WHEN_KINDS,
  withDate,
  withDayType,
  withKind,
  withTypedTime,
  type WhenDraft,
} from '../domain/when-draft';
import { DatePicker } from './date-picker';
import { holidayRemarkIn } from './holiday-remark';

interface Props {
  readonly draft: WhenDraft;
  readonly onChange: (draft: WhenDraft) => void;
  readonly onSubmit: () => void;
  readonly showsBadTime: boolean;
}

/** Every control is always there, so that none moves under the rider's thumb. */
export function WhenPicker({
  draft,
  onChange,
  onSubmit,
  showsBadTime,
}: Props): ReactNode {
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
    <View style={styles.picker}>
      <SegmentedControl
        label={t('when')}
        options={WHEN_KINDS.map((value) => ({ value, label: t(value) }))}
        value={draft.kind}
        onChange={(kind) => onChange(withKind(draft, kind))}
      />
      <View style={styles.row}>
        <View style={styles.date}>
          <DatePicker
            date={date}
            today={now.date}
            onChange={(picked) => onChange(withDate(draft, picked, now))}
          />
        </View>
        <TextBox
          label={t('time')}
          accessibilityHint={t('timeHint')}
          // A number pad has no colon, so "830" is read as 08:30.
          inputMode="numeric"
          returnKeyType="done"
          maxLength={8}
          selectTextOnFocus
          value={draft.typedTime ?? formats.digits(timeTextOf(draft, now))}
          onChangeText={(text) => onChange(withTypedTime(draft, text))}
          onSubmitEditing={onSubmit}
          style={styles.time}
        />
      </View>
      {showsBadTime && <FieldError text={t('badTime')} />}
      <DayPicker
        value={day.dayType}
        onChange={(dayType) => {
          if (dayType !== day.dayType)
            onChange(withDayType(bundle, draft, dayType, now));
        }}
        remark={
          date === now.date && !isNight
            ? undefined
            : remark.filter(Boolean).join('\n')
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.snug },
  row: { flexDirection: 'row', gap: space.snug },
  date: { flex: 3 },
  time: { flex: 1, paddingHorizontal: 0, textAlign: 'center' },
});
