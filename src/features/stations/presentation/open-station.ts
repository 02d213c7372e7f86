import { router } from 'expo-router';

export function openStation(id: string): void {
  router.navigate({ pathname: '/station/[id]', params: { id } });
}
