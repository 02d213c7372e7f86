import { useEffect, useState } from 'react';

import { useServices } from '../services';

/** Null until the device has answered. */
export function useIsOnline(): boolean | null {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState<boolean | null>(null);
  useEffect(() => connectivity.subscribe(setIsOnline), [connectivity]);
  return isOnline;
}
