import type { ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { Button } from '@/core/widgets/button';
import { Deliberate } from '@/core/widgets/tap';

import { useAvoided } from './use-avoided';

/** "Avoid this station today", which turns into its own undo. */
export function AvoidButton({ stationId }: { stationId: string }): ReactNode {
  const t = useStrings('closures');
  const { stationIds, avoid, undo } = useAvoided();
  const isAvoided = stationIds.includes(stationId);
  return (
    <Deliberate>
      <Button
        kind="small"
        icon={isAvoided ? 'undo' : 'block'}
        label={t(isAvoided ? 'stopAvoiding' : 'avoid')}
        onPress={() => (isAvoided ? undo : avoid)(stationId)}
      />
    </Deliberate>
  );
}
