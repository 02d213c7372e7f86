import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers withhold `randomUUID` from a plain-HTTP page. */
export function newId(): string {
  const bytes = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot, at) =>
    (slot === 'x' ? bytes[at] % 16 : 8 + (bytes[at] % 4)).toString(16),
  );
}
