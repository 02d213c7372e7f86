import { ResultAsync } from 'neverthrow';
import { Share } from 'react-native';

import type { TextSharer } from './text-sharer';

export const shareText: TextSharer = (message) =>
  ResultAsync.fromPromise(
    Share.share({ message }),
    () => 'failed' as const,
  ).map(() => 'offered');
