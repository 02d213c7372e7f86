import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import type { Advice, JourneyAdvice } from '@/features/advice/domain/advice';
import { hasDoorTime } from '@/features/advice/domain/doors';
import { useSlabStyles } from '@/features/journey/presentation/slab-styles';
import { useToday } from '@/features/network/presentation/use-today';

import { countdownTo } from '../domain/countdown';
import { useTripSummary } from './use-trip-summary';

const TONES = {
  soon: 'success',
  none: 'ink',
  gone: 'danger',
  tooLate: 'danger',
} as const;
/** A longer headline takes the smaller size. */
const LARGE_TITLE_LETTERS = 16;

/** When to set off. Green means that the rider can make it. */
function Leaving({ advice }: { advice: JourneyAdvice }): ReactNode {
  const t = useStrings('route');
  const styles = useSlabStyles();
  const formats = useFormats();
  const countdown = countdownTo(advice);
  const { setOff, depart } = advice.shown.journey;

  function text(): string {
    if (countdown.kind === 'soon')
      return countdown.wait === 0
        ? t('leaveNow')
        : t('leaveIn', { wait: formats.duration(countdown.wait) });
    if (countdown.kind !== 'none')
      return t(countdown.kind, { time: formats.time(depart) });
    return t(hasDoorTime(advice.doors.from) ? 'leave' : 'trainAt', {
      time: formats.time(setOff),
    });
  }
  return (
    <AppText
      size="detail"
      weight="bold"
      tone={TONES[countdown.kind]}
      style={styles.fitting}
    >
      {text()}
    </AppText>
  );
}

/** The answer at a glance. */
export function TripSlab({ advice }: { advice: Advice }): ReactNode {
  const t = useStrings('route');
  const styles = useSlabStyles();
  const { headline, ends, gaps, facts, date, deadline } =
    useTripSummary()(advice);
  const { day, doors } = advice;
  const isOrdinary = day.date === useToday().date && !day.holiday;
  const when = [!isOrdinary && date, deadline]
    .filter(Boolean)
    .join(t('separator'));
  const remarks = [doors.from.isApproximate && t('approximate'), when].filter(
    Boolean,
  );
  return (
    <View style={styles.slab}>
      <View style={styles.spread}>
        <AppText
          role="heading"
          size={headline.length > LARGE_TITLE_LETTERS ? 'heading' : 'title'}
          weight="bold"
          maxFontSizeMultiplier={1.5}
          style={styles.fitting}
        >
          {headline}
        </AppText>
        {advice.kind === 'journey' && <Leaving advice={advice} />}
      </View>
      <AppText size="detail" weight="bold">
        {ends}
      </AppText>
      {gaps.length > 0 && <AppText size="detail">{gaps.join(' ')}</AppText>}
      {remarks.length > 0 && (
        <AppText size="caption">{remarks.join('\n')}</AppText>
      )}
      {facts && (
        <AppText size="caption" tone="muted">
          {facts}
        </AppText>
      )}
    </View>
  );
}
