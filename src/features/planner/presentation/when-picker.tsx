import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { FieldError } from '@/core/widgets/field-error';
import { SegmentedControl } from '@/core/widgets/segmented-control';
import { TextBox } from '@/core/widgets/text-box';
import { useToday } from '@/features/network/presentation/use-today';

const KINDS = ['now', 'leaveAt', 'arriveBy'] as const;

export interface WhenDraft {
  readonly kind: (typeof KINDS)[number];
  readonly typedTime: string;
}

interface Props {
  readonly draft: WhenDraft;
  readonly onChange: (draft: WhenDraft) => void;
  readonly onSubmit: () => void;
  readonly error: string | undefined;
}

export function WhenPicker({
  draft,
  onChange,
  onSubmit,
  error,
}: Props): ReactNode {
  const t = useStrings('planner');
  const now = useFormats().time(useToday().time);
  return (
    <View style={styles.picker}>
      <SegmentedControl
        label={t('when')}
        options={KINDS.map((value) => ({ value, label: t(value) }))}
        value={draft.kind}
        onChange={(kind) =>
          onChange({
            kind,
            typedTime: draft.kind === 'now' ? now : draft.typedTime,
          })
        }
      />
      {draft.kind === 'now' ? (
        <AppText size="detail" tone="muted">
          {t('planningFor', { time: now })}
        </AppText>
      ) : (
        <View style={styles.timeRow}>
          <AppText aria-hidden size="row" weight="bold">
            {t('time')}
          </AppText>
          <TextBox
            label={t('time')}
            // A number pad has no colon, so "830" is read as 08:30.
            inputMode="numeric"
            returnKeyType="done"
            maxLength={8}
            selectTextOnFocus
            value={draft.typedTime}
            onChangeText={(typedTime) => onChange({ ...draft, typedTime })}
            onSubmitEditing={onSubmit}
            style={styles.time}
          />
          <AppText size="detail" tone="muted">
            {t('timeHint')}
          </AppText>
        </View>
      )}
      {error !== undefined && <FieldError text={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.snug },
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.inner,
  },
  time: { width: 132, textAlign: 'center' },
});
