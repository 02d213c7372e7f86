import type { ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { Button } from '@/core/widgets/button';
import { Dialog } from '@/core/widgets/dialog';

import { useJourneyWords } from '../use-journey-words';

interface Props {
  readonly stationId: string;
  readonly onDismiss: () => void;
  readonly children: ReactNode;
}

/** What a rider can do about one stop of the ladder. */
export function StopDialog({
  stationId,
  onDismiss,
  children,
}: Props): ReactNode {
  const t = useStrings('common');
  const words = useJourneyWords();
  return (
    <Dialog
      title={words.station(stationId)}
      onDismiss={onDismiss}
      buttons={[
        <Button key="cancel" label={t('cancel')} onPress={onDismiss} />,
      ]}
    >
      {children}
    </Dialog>
  );
}
