import { router } from 'expo-router';

export function stationAddress(id: string): string {
  return `/station/${id}`;
}

export function openStation(id: string): void {
  router.navigate(stationAddress(id));
}
