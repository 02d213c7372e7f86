import type { ReactNode } from 'react';

import { Button } from '@/core/widgets/button';
import { RoundButton } from '@/core/widgets/round-button';
import { Deliberate } from '@/core/widgets/tap';
import type { Position } from '@/features/network/domain/distance';

import { useMapsApp } from '../use-maps-app';

interface Props {
  readonly position: Position;
  readonly name: string;
  /** For a card that has another main action. */
  readonly isRound?: boolean;
}

export function MapsAppButton({ position, name, isRound }: Props): ReactNode {
  const mapsApp = useMapsApp(position, name);
  return (
    <Deliberate>
      {isRound ? (
        <RoundButton icon="directions" {...mapsApp} />
      ) : (
        <Button kind="small" icon="directions" {...mapsApp} />
      )}
    </Deliberate>
  );
}
