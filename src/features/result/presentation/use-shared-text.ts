import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { useServices } from '@/core/services';
import type { Advice } from '@/features/advice/domain/advice';
import { sharedAdvice } from '@/features/advice/domain/shared-advice';
import { tripAddress } from '@/features/advice/domain/trip-link';
import {
  stoppagesByNotice,
  type Stoppage,
} from '@/features/closures/domain/stoppage';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import { useReasonWords } from '@/features/closures/presentation/use-reason-words';
import { useJourneyWords } from '@/features/journey/presentation/use-journey-words';
import { useToday } from '@/features/network/presentation/use-today';
import { noticeText } from '@/features/updates/domain/service-notices';

import { noticesOn } from './notes/use-trip-notes';
import { useGuide } from './use-guide';
import { useTripSummary } from './use-trip-summary';

/** A result as text, with a link that opens the same journey on any phone. */
export function useSharedText(shown: Advice): () => string {
  const t = useStrings('route');
  const language = useLanguage();
  const formats = useFormats();
  const summaryOf = useTripSummary();
  const guide = useGuide();
  const words = useJourneyWords();
  const reasons = useReasonWords();
  const disruptions = useDisruptions();
  const today = useToday();
  const { linkTo } = useServices();

  return () => {
    const advice = sharedAdvice(disruptions, shown, today);
    if (!advice) return words.end(shown.doors.to);
    const { ends, date, deadline, headline, gaps, facts } = summaryOf(advice);
    const journey = advice.kind === 'journey' ? advice.shown.journey : null;
    const setOff =
      journey &&
      journey.setOff < journey.depart &&
      t('leave', { time: formats.time(journey.setOff) });
    const tell = (it: Stoppage): string =>
      [reasons.sentence(it, advice.day.date), reasons.detail(it)]
        .filter(Boolean)
        .join('\n');
    const warnings =
      advice.kind === 'walk'
        ? []
        : [
            advice.quickerWalk && t('walkingIsQuicker'),
            ...advice.stoppages.map(tell),
            ...noticesOn(disruptions, advice).map(
              (notice) =>
                stoppagesByNotice(disruptions.bundle, notice, advice.day.date)
                  .map(tell)
                  .at(0) ?? noticeText(language, notice),
            ),
          ];
    // A route with no train is no way to send anyone.
    const steps = journey ? guide(advice) : [];
    return [
      [
        ends,
        date,
        deadline,
        setOff,
        headline,
        ...gaps,
        advice.kind !== 'shortfall' && facts,
      ]
        .filter(Boolean)
        .join('\n'),
      ...warnings.filter(Boolean),
      ...steps.map(
        ({ start, sentences }) => `${start}\n${sentences.join(' ')}`,
      ),
      linkTo(tripAddress(advice.link)),
    ].join('\n\n');
  };
}
