import { createContext, use, useState } from 'react';

export const ShownContext = createContext(true);

/** False on a screen that another covers, or in a tab that is not open. */
export function useIsShown(): boolean {
  return use(ShownContext);
}

/** Follows a value while the screen shows, and holds it while it is hidden. */
export function useWhileShown<Value>(value: Value): Value {
  const isShown = useIsShown();
  const [held, setHeld] = useState(() => value);
  if (isShown && held !== value) setHeld(() => value);
  return isShown ? value : held;
}
