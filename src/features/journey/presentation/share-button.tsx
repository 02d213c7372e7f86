import type { ReactNode } from 'react';

import { wordsFor } from '@/core/i18n/words';
import { useServices } from '@/core/services';
import { useFailureBanner, useShowBanner } from '@/core/widgets/banner';
import { RoundButton } from '@/core/widgets/round-button';
import { Deliberate } from '@/core/widgets/tap';

const SHARE_FAILED = wordsFor('route', 'shareFailed');

interface Props {
  readonly label: string;
  readonly text: () => string;
}

export function ShareButton({ label, text }: Props): ReactNode {
  const { shareText } = useServices();
  const showBanner = useShowBanner();
  const failure = useFailureBanner(SHARE_FAILED);

  function share(): void {
    failure.withdraw();
    void shareText(text()).match((outcome) => {
      if (outcome === 'copied')
        showBanner({ tone: 'success', text: wordsFor('route', 'copied') });
    }, failure.show);
  }

  return (
    <Deliberate>
      <RoundButton icon="share" fill="paper" label={label} onPress={share} />
    </Deliberate>
  );
}
