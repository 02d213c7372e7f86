import type { ReactNode } from 'react';

import { stationEnd } from '@/features/advice/domain/end';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { StationSheet } from './station-sheet';

const ignore = (): void => {};

/** For the shell to rehearse while idle, so that the first real one opens sooner. */
export function SampleStationSheet(): ReactNode {
  const [station] = useBundle().stations;
  return (
    <StationSheet
      station={station}
      selection={{ end: stationEnd(station.id), phase: 'open' }}
      reach={undefined}
      maxHeight={0}
      onClose={ignore}
      onGone={ignore}
      onHeight={ignore}
      onTimesFrom={ignore}
    />
  );
}
