import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { TitleSlab } from '@/core/widgets/title-slab';
import type { Advice } from '@/features/advice/domain/advise-trip';

import { countdownTo } from '../../domain/countdown';
import { StartTripButton } from '../under-way/start-trip-button';
import type { TripSummary } from './use-trip-summary';

interface Props {
  readonly advice: Advice;
  readonly summary: TripSummary;
  readonly isToday: boolean;
  readonly shareButton: ReactNode;
}

/** The answer at a glance. */
export function TripSlab({
  advice,
  summary,
  isToday,
  shareButton,
}: Props): ReactNode {
  const t = useStrings('route');
  const formats = useFormats();
  const countdown = countdownTo(advice);

  function departure(depart: number): string {
    const time = formats.time(depart);
    if (countdown.kind !== 'ahead') {
      return t(countdown.kind === 'gone' ? 'leftAlready' : 'leave', { time });
    }
    const wait = formats.duration(countdown.wait);
    return t(countdown.wait === 0 ? 'leaveNow' : 'leaveIn', { time, wait });
  }

  const aheadTone =
    countdown.kind === 'ahead' && countdown.canMakeIt ? 'success' : 'ink';
  return (
    <TitleSlab
      hasBackButton
      title={summary.headline}
      actions={shareButton}
      footer={
        <>
          <AppText size="detail" weight="bold">
            {summary.ends}
          </AppText>
          {summary.lastStretch && (
            <AppText size="detail">{summary.lastStretch}</AppText>
          )}
          {(!isToday || advice.day.holiday) && (
            <AppText size="detail">{summary.date}</AppText>
          )}
          {advice.shown && (
            <View style={styles.leaving}>
              <AppText
                size="row"
                weight="bold"
                tone={countdown.kind === 'gone' ? 'danger' : aheadTone}
                style={styles.departure}
              >
                {departure(advice.shown.journey.depart)}
              </AppText>
              <StartTripButton advice={advice} />
            </View>
          )}
          <AppText size="caption">{summary.facts}</AppText>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  leaving: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.snug,
  },
  departure: { flexGrow: 1, flexBasis: '50%', maxWidth: '100%' },
});
