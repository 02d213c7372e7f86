const NO_BREAK = '\u00A0';

// In order: a line and its number; a clock time, which has no unit; an amount.
const NUMBERED =
  /(?:\b[Ll]ine|خط) [\d۰-۹]+|[\d۰-۹]+:[\d۰-۹]+|[\d۰-۹]+ (?=[A-Za-zآ-ی])/g;

/** Keeps each number on one line with the word that says what it counts. */
export function withUnbrokenNumbers(text: string): string {
  return text.replace(NUMBERED, (found) => found.replace(' ', NO_BREAK));
}
