import { useState } from 'react';

import { useIsShown } from '@/core/navigation/use-is-shown';

/** A value as it was when the screen was last shown, so that a covered one works nothing out. */
export function useWhileShown<Value>(value: Value): Value {
  const [held, setHeld] = useState(value);
  const isShown = useIsShown();
  if (isShown && held !== value) setHeld(value);
  return isShown ? value : held;
}
