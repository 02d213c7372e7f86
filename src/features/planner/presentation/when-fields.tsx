import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { Button } from '@/core/widgets/button';
import { SegmentedControl } from '@/core/widgets/segmented-control';
import { TextBox } from '@/core/widgets/text-box';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useToday } from '@/features/network/presentation/use-today';

import {
  timeOfDraft,
  WHEN_KINDS,
  withDate,
  withKind,
  withTypedTime,
  type WhenDraft,
} from '../domain/when-draft';
import { DateDialog } from './date-dialog';
import { useNearDayName } from './use-near-day-name';

export interface DraftProps {
  readonly draft: WhenDraft;
  readonly onChange: (draft: WhenDraft) => void;
}

/** The kind of time, the date and the time, which "Leave now" unfolds. */
export function WhenFields({
  draft,
  onChange,
  onSubmit,
}: DraftProps & { onSubmit: () => void }): ReactNode {
  const t = useStrings('planner');
  const formats = useFormats();
  const now = useToday();
  const nearDay = useNearDayName(now.date);
  const [isPickingDate, setIsPickingDate] = useState(false);
  const { date, when } = timeOfDraft(useBundle(), draft, now);
  return (
    <>
      <SegmentedControl
        label={t('when')}
        options={WHEN_KINDS.map((value) => ({ value, label: t(value) }))}
        value={draft.kind}
        onChange={(kind) => onChange(withKind(draft, kind))}
      />
      <View style={styles.row}>
        <Button
          kind="small"
          icon="event"
          label={nearDay(date) ?? formats.dayAndMonth(date)}
          onPress={() => setIsPickingDate(true)}
          style={styles.date}
        />
        <TextBox
          label={t('time')}
          accessibilityHint={t('timeHint')}
          // A number pad has no colon, so "830" is read as 08:30.
          inputMode="numeric"
          returnKeyType="done"
          maxLength={8}
          selectTextOnFocus
          value={draft.typedTime ?? formats.time(when.time)}
          onChangeText={(text) => onChange(withTypedTime(draft, text))}
          onSubmitEditing={onSubmit}
          style={styles.time}
        />
      </View>
      {isPickingDate && (
        <DateDialog
          date={date}
          today={now.date}
          onPick={(picked) => {
            setIsPickingDate(false);
            onChange(withDate(draft, picked, now));
          }}
          onDismiss={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.snug },
  date: { flexGrow: 1, maxWidth: '100%' },
  time: { width: 120, flexGrow: 1, paddingHorizontal: 0, textAlign: 'center' },
});
