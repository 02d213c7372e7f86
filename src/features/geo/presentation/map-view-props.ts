import type { Station } from '@/features/network/domain/bundle';

export interface MapViewProps {
  /** One marker for each. */
  readonly stations: readonly Station[];
  /** Where the map opens. Without one, it opens on the city. */
  readonly centre: Station | undefined;
  readonly chosen: Station | undefined;
  readonly onChoose: (stationId: string) => void;
}
