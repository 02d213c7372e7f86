import type { ReactNode } from 'react';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { wordsFor } from '@/core/i18n/words';
import { useServices } from '@/core/services';
import { useFailureBanner, useShowBanner } from '@/core/widgets/banner';
import { RoundButton } from '@/core/widgets/round-button';
import { Deliberate } from '@/core/widgets/tap';
import type { Advice } from '@/features/advice/domain/advise-trip';
import { endsOf, tripAddress } from '@/features/advice/domain/trip-link';

import { linkToOption } from '../show-link';
import { useJourneyWords } from '../use-journey-words';
import type { TripSummary } from './use-trip-summary';

const SHARE_FAILED = wordsFor('route', 'shareFailed');

interface Props {
  readonly advice: Advice;
  readonly summary: TripSummary;
  /** The closures and notices that the reader must know of too. */
  readonly warnings: readonly string[];
}

/** Shares the guide as text, with a link that opens the same journey. */
export function ShareButton({ advice, summary, warnings }: Props): ReactNode {
  const t = useStrings('route');
  const formats = useFormats();
  const words = useJourneyWords();
  const { shareText, linkTo } = useServices();
  const showBanner = useShowBanner();
  const failure = useFailureBanner(SHARE_FAILED);

  function text(): string {
    const { link, day, request, shown } = advice;
    const exact =
      shown && request.when.kind === 'leaveAt'
        ? linkToOption(link, day.date, shown)
        : {
            ...endsOf(link),
            date: day.date,
            when: request.when,
            option: shown?.kind,
          };
    // A route with no train is no way to send anyone.
    const steps = (shown ? words.guide(shown.journey) : []).map(
      ({ start, instruction }, at) =>
        `${formats.digits(at + 1)}. ${start}\n${instruction}`,
    );
    const { ends, date, headline, lastStretch, facts } = summary;
    const head = [ends, date, headline, ...(shown ? [lastStretch, facts] : [])];
    return [
      head.filter(Boolean).join('\n'),
      ...warnings,
      ...steps,
      linkTo(tripAddress(exact)),
    ].join('\n\n');
  }

  function share(): void {
    failure.withdraw();
    void shareText(text()).match((outcome) => {
      if (outcome === 'copied')
        showBanner({ tone: 'success', text: wordsFor('route', 'copied') });
    }, failure.show);
  }

  return (
    <Deliberate>
      <RoundButton
        icon="share"
        fill="paper"
        label={t('share')}
        onPress={share}
      />
    </Deliberate>
  );
}
