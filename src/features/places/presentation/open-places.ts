import { router } from 'expo-router';

/** Opens Places on one place, or on one street's stations. */
export function openPlaces(params: { id: string } | { street: string }): void {
  router.push({ pathname: '/places', params });
}
