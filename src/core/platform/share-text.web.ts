import { ResultAsync } from 'neverthrow';

import type { TextSharer } from './text-sharer';

async function shareOrCopy(text: string): Promise<'offered' | 'copied'> {
  if (typeof navigator.share !== 'function') {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: Error) => {
    // Closing the sheet is the rider's choice, not a failure.
    if (error.name !== 'AbortError') throw error;
  });
  return 'offered';
}

export const shareText: TextSharer = (text) =>
  ResultAsync.fromPromise(shareOrCopy(text), () => 'failed');
