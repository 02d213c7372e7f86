import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { Button } from '@/core/widgets/button';
import { Deliberate } from '@/core/widgets/tap';

import { useAvoided } from './use-avoided';

interface Props {
  readonly stationId: string;
  readonly style?: StyleProp<ViewStyle>;
}

/** "Avoid this station today", which turns into its own undo. */
export function AvoidButton({ stationId, style }: Props): ReactNode {
  const t = useStrings('closures');
  const { stationIds, avoid, undo } = useAvoided();
  const isAvoided = stationIds.includes(stationId);
  return (
    <Deliberate>
      <Button
        kind="small"
        icon={isAvoided ? 'undo' : 'block'}
        label={t(isAvoided ? 'stopAvoiding' : 'avoid')}
        style={style}
        onPress={() => (isAvoided ? undo : avoid)(stationId)}
      />
    </Deliberate>
  );
}
