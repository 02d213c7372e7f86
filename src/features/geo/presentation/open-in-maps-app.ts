import { openURL } from 'expo-linking';
import { ResultAsync } from 'neverthrow';
import { Platform } from 'react-native';

import type { Position } from '@/features/network/domain/distance';

import { mapsLink } from '../domain/maps-link';

/** Fails on a phone that has no maps app. */
export function openInMapsApp(
  position: Position,
  label: string,
): ResultAsync<unknown, 'noMapsApp'> {
  return ResultAsync.fromPromise(
    openURL(mapsLink(Platform.OS, position, label)),
    () => 'noMapsApp',
  );
}
