import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { Tap } from '@/core/widgets/tap';
import type { When } from '@/features/advice/domain/trip-advice';

import type { Trip } from './use-trip';

interface Props {
  readonly trip: Trip;
  /** Null goes back to following the clock. */
  readonly onChange: (when: When | null) => void;
}

/** The time that the trip is planned for, between earlier and later trains. */
export function WhenBar({ trip, onChange }: Props): ReactNode {
  const t = useStrings('route');
  const common = useStrings('common');
  const formats = useFormats();
  const { link, request, advice, now } = trip;
  const isLive = link.when === null && now !== null;
  const setFor = request.when.kind === 'leaveAt' ? 'plannedAt' : 'plannedBy';
  const time = t(isLive ? 'plannedNow' : setFor, {
    time: formats.time(request.when.time),
  });

  const stepButton = (step: 'earlier' | 'later'): ReactNode => (
    <Button
      kind="small"
      label={t(step)}
      isDisabled={advice[step] === null}
      onPress={() => onChange(advice[step])}
    />
  );
  const timeAbove = (detail: string, tone: 'muted' | 'success'): ReactNode => (
    <>
      <AppText size="detail" weight="bold" isCentred>
        {time}
      </AppText>
      <AppText size="caption" tone={tone} isCentred>
        {detail}
      </AppText>
    </>
  );

  return (
    <View style={styles.bar}>
      {stepButton('earlier')}
      {isLive || now === null ? (
        <View style={styles.middle}>
          {timeAbove(common(request.days.today), 'muted')}
        </View>
      ) : (
        <Tap
          label={formats.list([time, t('backToNow')])}
          onPress={() => onChange(null)}
          style={styles.middle}
        >
          {timeAbove(t('backToNow'), 'success')}
        </Tap>
      )}
      {stepButton('later')}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.snug,
  },
  middle: { flexGrow: 1, flexBasis: 120, justifyContent: 'center' },
});
