import type { Box, Size } from '@/features/map/domain/geometry';
import type { Station } from '@/features/network/domain/bundle';
import type { Position } from '@/features/network/domain/distance';

import type { Subject } from '../domain/subject';

export interface MapViewProps {
  /** One marker for each. */
  readonly stations: readonly Station[];
  readonly subject: Subject;
  /** What the rider has picked on the map, if anything. */
  readonly chosen: Station | undefined;
  readonly pin: Position | undefined;
  readonly viewport: Size;
  /** The part of the screen that no card covers. */
  readonly area: Box;
  /** The area that the subject is fitted to. */
  readonly frame: Box;
  readonly onChoose: (stationId: string) => void;
  /** Beside every station. */
  readonly onTap: (at: Position) => void;
  readonly onLongPress: (at: Position) => void;
}
