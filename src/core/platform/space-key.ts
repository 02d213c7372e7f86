/** Phones activate every control from a keyboard by themselves. */
export function spaceKeyProps(_role: string): object {
  return {};
}
