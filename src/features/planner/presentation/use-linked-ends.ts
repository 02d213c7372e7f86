import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useBundle } from '@/features/network/presentation/use-bundle';

import { withLinkedEnds } from '../domain/trip-form';
import { useFormStore } from './use-trip-form';

/** Takes the ends in the planner's address, and clears it, so that the same may come again. */
export function useLinkedEnds(): void {
  const bundle = useBundle();
  const navigation = useNavigation();
  const { edit } = useFormStore();
  // The router hands over a new object at every render.
  const address = JSON.stringify(useLocalSearchParams());
  useEffect(() => {
    if (address === '{}') return;
    edit((form) => withLinkedEnds(bundle, form, JSON.parse(address)));
    // At launch the navigators set their first state after this effect, over any change.
    const timer = setTimeout(() => navigation.replaceParams({} as never));
    return () => clearTimeout(timer);
  }, [address, bundle, edit, navigation]);
}
