import type { Station } from '@/features/network/domain/bundle';

export interface MapViewProps {
  /** One marker for each. */
  readonly stations: readonly Station[];
  /** Without one, the view holds them all. */
  readonly centre: Station | undefined;
}
