/** Pairs the two languages, so that the compiler refuses a missing string. */
export function catalogue<const English extends Record<string, string>>(
  en: English,
  fa: Record<keyof English, string>,
): { en: English; fa: Record<keyof English, string> } {
  return { en, fa };
}
