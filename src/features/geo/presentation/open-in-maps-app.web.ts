import { okAsync, type ResultAsync } from 'neverthrow';

import type { Position } from '@/features/network/domain/distance';

import { mapsLink } from '../domain/maps-link';

/** In a new tab: expo-linking would put the map in this app's place. */
export function openInMapsApp(
  position: Position,
  label: string,
): ResultAsync<unknown, 'noMapsApp'> {
  return okAsync(
    window.open(mapsLink('web', position, label), '_blank', 'noopener'),
  );
}
