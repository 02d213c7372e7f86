/** A phone's code is compiled ahead, so its screens need no rehearsal. */
export function WarmScreens(): null {
  return null;
}
