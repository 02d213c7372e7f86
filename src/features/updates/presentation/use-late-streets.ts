import { skipToken, useQuery } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import type { Bundle } from '@/features/network/domain/bundle';

import { useUpdateServices } from './use-update-services';

/** Lets the first screen draw, and comes before the indexes are built. */
const DELAY_MS = 500;

/**
 * Completes the shipped bundle once its streets have come. That makes a new
 * bundle, so every screen and index follows as after a data update.
 */
export function useLateStreets(bundle?: Bundle): Bundle | undefined {
  const { lateStreets, shippedBundle } = useUpdateServices();
  const source = bundle === shippedBundle ? lateStreets : undefined;
  const [isTime, setIsTime] = useState(lateStreets?.areNeededAtOnce ?? false);

  useEffect(() => {
    if (!source) return;
    const timer = setTimeout(() => setIsTime(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, [source]);

  const { data } = useQuery({
    queryKey: ['lateStreets'],
    queryFn: source && isTime ? source.load : skipToken,
    staleTime: Infinity,
    structuralSharing: false,
    retry: true,
  });
  // Drawing the map again must not hold up a tap.
  const streetMap = useDeferredValue(data);
  const whole = useMemo(
    () => (streetMap ? { ...shippedBundle, streetMap } : shippedBundle),
    [shippedBundle, streetMap],
  );

  if (!source) return bundle;
  // The launch waits for a bundle only so long, and then opens the shipped one.
  return source.areNeededAtOnce && !streetMap ? undefined : whole;
}
