import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { Button } from '@/core/widgets/button';
import { FieldError } from '@/core/widgets/field-error';
import { useToday } from '@/features/network/presentation/use-today';

import { whenOf } from '../domain/when-draft';
import { TripDayPicker } from './trip-day-picker';
import { useNearestStart } from './use-nearest-start';
import { WhenFields, type DraftProps } from './when-fields';

interface Props extends DraftProps {
  readonly onSubmit: () => void;
  readonly showsBadTime: boolean;
}

/** What lies between the ends and Plan. Date and time fold behind a button that names the time. */
export function TripOptions(props: Props): ReactNode {
  const { draft, onChange, onSubmit, showsBadTime } = props;
  const t = useStrings('planner');
  const formats = useFormats();
  const nearest = useNearestStart();
  const [isUnfolded, setIsUnfolded] = useState(false);
  if (showsBadTime && !isUnfolded) setIsUnfolded(true);
  const when = whenOf(draft, useToday());
  const summary = when
    ? t(`${when.kind}Time`, { time: formats.time(when.time) })
    : t(draft.kind === 'now' ? 'leaveNow' : draft.kind);
  return (
    <View style={styles.options}>
      <View style={styles.row}>
        <Button
          kind="small"
          icon="my-location"
          label={t('nearestStation')}
          isBusy={nearest.status === 'searching'}
          onPress={nearest.find}
          style={styles.button}
        />
        <Button
          kind="small"
          icon={isUnfolded ? 'expand-less' : 'expand-more'}
          label={summary}
          isExpanded={isUnfolded}
          onPress={() => setIsUnfolded(!isUnfolded)}
          style={[styles.button, styles.fold]}
        />
      </View>
      {nearest.status === 'failed' && (
        <FieldError text={t('locationUnavailable')} />
      )}
      {isUnfolded && (
        <WhenFields draft={draft} onChange={onChange} onSubmit={onSubmit} />
      )}
      {showsBadTime && <FieldError text={t('badTime')} />}
      <TripDayPicker draft={draft} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.snug },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.snug },
  // Narrow enough that naming a time moves nothing on a small phone.
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    gap: space.tight,
    paddingHorizontal: space.snug,
  },
  fold: { flexDirection: 'row-reverse' },
});
