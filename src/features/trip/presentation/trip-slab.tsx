import type { ReactNode } from 'react';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { useServices } from '@/core/services';
import { AppText } from '@/core/widgets/app-text';
import { useShowBanner } from '@/core/widgets/banner';
import { RoundButton } from '@/core/widgets/round-button';
import { TitleSlab } from '@/core/widgets/title-slab';
import type { TripOption } from '@/features/advice/domain/trip-options';

import { useJourneyWords } from './use-journey-words';
import type { Trip } from './use-trip';
import { useTripSummary } from './use-trip-summary';

interface Props {
  readonly trip: Trip;
  readonly option: TripOption;
}

/** The answer at a glance, and the button that shares it. */
export function TripSlab({ trip, option }: Props): ReactNode {
  const t = useStrings('route');
  const formats = useFormats();
  const words = useJourneyWords();
  const summary = useTripSummary(trip, option);
  const { shareText } = useServices();
  const showBanner = useShowBanner();
  const { journey } = option;

  function share(): void {
    const steps = words
      .guide(journey)
      .map(
        ({ start, instruction }, at) =>
          `\n${formats.digits(at + 1)}. ${start}\n${instruction}`,
      );
    const { ends, dayType, headline, facts } = summary;
    const lines = [`${ends} (${dayType})`, headline, facts, ...steps];
    void shareText(lines.join('\n')).match(
      (outcome) => {
        if (outcome === 'copied') {
          showBanner({ tone: 'success', text: t('copied') });
        }
      },
      () => showBanner({ tone: 'danger', text: t('shareFailed') }),
    );
  }

  function departure(depart: number): string {
    const time = formats.time(depart);
    const { now } = trip;
    if (now === null || option.kind === 'tomorrow') return t('leave', { time });
    if (depart < now) return t('leftAlready', { time });
    if (depart === now) return t('leaveNow', { time });
    return t('leaveIn', { time, wait: formats.duration(depart - now) });
  }

  return (
    <TitleSlab
      hasBackButton
      title={summary.headline}
      actions={
        <RoundButton
          icon="share"
          fill="paper"
          label={t('share')}
          onPress={share}
        />
      }
      footer={
        <>
          <AppText size="row" weight="bold">
            {summary.ends}
          </AppText>
          {journey.depart !== null && (
            <AppText size="row" weight="bold" tone="success">
              {departure(journey.depart)}
            </AppText>
          )}
          <AppText size="detail">{summary.facts}</AppText>
        </>
      }
    />
  );
}
