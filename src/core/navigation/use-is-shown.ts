import { createContext, use, useState } from 'react';

/** Whatever reads it is drawn again at each change of screen, so it is read only at need. */
export const ShownContext = createContext(true);

/** Whether a thing that is on can be seen: not on a covered screen, or in a closed tab. */
export function useIsShown(isOn = true): boolean {
  return isOn && use(ShownContext);
}

/** Follows a value while the screen shows, and holds it while it is hidden. */
export function useWhileShown<Value>(value: Value): Value {
  const [held, setHeld] = useState(() => value);
  if (!useIsShown(held !== value)) return held;
  setHeld(() => value);
  return value;
}
