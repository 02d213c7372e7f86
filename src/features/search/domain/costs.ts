/**
 * What each liberty with the query costs. The cheapest match ranks first, so
 * these give the order: names, aliases, prefixes, words, addresses, slips.
 */
export const COST = {
  synonym: 2,
  /** Another spelling of the same sounds. */
  sound: 2,
  outline: 14,
  vowelGap: 10,
  otherVowel: 45,
  alias: 6,
  unfinishedWord: 2,
  /** For each word of the name that the query leaves out. */
  omittedWord: 1,
  prefix: 20,
  innerWords: 30,
  /** Matching only a part of a name, and that by a guess. */
  guessedPart: 20,
  otherKeyboard: 19,
  /** A typed word that the name lacks: "the", a title or road, or any other. */
  extraFiller: 3,
  extraTitle: 10,
  extraWord: 58,
  /** The query's words are spread over several of an item's texts. */
  scattered: 44,
  address: 50,
  unfinishedAddress: 12,
  /** A neighbouring key, a swap, a doubled letter or a dropped one. */
  likelySlip: 53,
  slip: 56,
  /** For the order alone: a part of a station's name comes before a place's. */
  place: 30,
  /** In its place, for a name that is only guessed at or similar. */
  guessedPlace: 3,
  /** A place that is neither a neighbourhood nor a sight. */
  minorPlace: 2,
  /** For the order of streets, of which riders mostly mean the big ones. */
  roadClass: { expressway: 0, primary: 0, secondary: 12, tertiary: 30 },
  /** Taken off a street that has no station, one, two, or more. */
  served: [0, 18, 23, 28],
  /** A street, when no word of the query says that one is meant. */
  unaskedStreet: 58,
} as const;

/** A guess is shown only when it costs at most this much above the best. */
export const GUESS_MARGIN = 14;
