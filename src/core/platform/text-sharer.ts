import type { ResultAsync } from 'neverthrow';

/** "offered" also covers a share sheet that the rider closed. */
export type TextSharer = (
  text: string,
) => ResultAsync<'offered' | 'copied', 'failed'>;
