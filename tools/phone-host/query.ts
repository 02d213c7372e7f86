/** A string must be the whole of the words. */
export type Words = string | RegExp;

/** A view that has all of these. */
export interface Query {
  readonly role?: string;
  /** What a screen reader says for it. */
  readonly label?: Words;
  /** The words of a text or field; or, beside another key, all the words inside. */
  readonly text?: Words;
  readonly testId?: string;
}

/** Any kind of space matches any other. */
export const starting = (words: string): RegExp =>
  new RegExp(
    `^${words.replace(/[.*+?^$()[\]{}|\\]/g, '\\$&').replace(/\s/g, '\\s')}`,
  );

export const button = (label: Query['label']): Query => ({
  role: 'button',
  label,
});
export const tab = (label: string): Query => ({ role: 'tab', label });
