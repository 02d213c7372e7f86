import { oncePer } from '@/core/domain/once-per';

import { foldText } from './fold-text';
import { outlineOf } from './outline';
import { consonantsOf, soundsOf } from './sounds';

/**
 * Every word, run together without spaces, so that the engine's own indexOf
 * does the scanning and a missing or extra space makes no difference.
 */
export interface Strip {
  readonly text: string;
  /** For each word, where it starts in `text`. */
  readonly offsets: Int32Array;
  /** For each place in `text`, the word that starts there, or 0. */
  readonly wordAt: Int32Array;
  /** For each opening of a few letters that was sought, where it starts a word. */
  readonly openings: Map<string, number[]>;
}

export type TextKind = 'name' | 'alias' | 'address';

export interface TextIndex {
  /** Folded. A line break stands before each phrase and after the last. */
  readonly words: string[];
  /** For each word, the phrase that it belongs to. */
  readonly phraseOf: Int32Array;
  /** For each phrase, its first word. */
  readonly firstWordOf: number[];
  readonly letters: Strip;
  readonly outlines: Strip;
  readonly consonants: Strip;
}

/** Consecutive words of one phrase that a part of the query stands for. */
export interface Hit {
  readonly first: number;
  readonly last: number;
  readonly cost: number;
  /** The query stops inside the last word. */
  readonly isUnfinished: boolean;
  /** It takes a slip or an unusual spelling to read the query this way. */
  readonly isGuess: boolean;
  /** The typed word could as well be another name, so this only resembles it. */
  readonly isDoubtful?: boolean;
}

export const PHRASE_BREAK = '\n';

function stripOf(pieces: string[]): Strip {
  const text = pieces.join('');
  const offsets = new Int32Array(pieces.length + 1);
  const wordAt = new Int32Array(text.length + 1);
  for (let word = 0, offset = 0; word < pieces.length; word++) {
    wordAt[offset] = word;
    offset += pieces[word].length;
    offsets[word + 1] = offset;
  }
  return { text, offsets, wordAt, openings: new Map() };
}

function foldAll(phrases: string[]): string[] {
  // One fold of all the text is far quicker than one for each phrase.
  const lines = phrases.map((phrase) => phrase.replaceAll('\n', ' '));
  return foldText(`x\n${lines.join('\n')}\nx`)
    .split(' ')
    .slice(1, -1);
}

function phrasesIn(
  words: string[],
): Pick<TextIndex, 'phraseOf' | 'firstWordOf'> {
  const phraseOf = new Int32Array(words.length);
  const firstWordOf: number[] = [];
  words.forEach((word, at) => {
    if (word === PHRASE_BREAK) firstWordOf.push(at + 1);
    phraseOf[at] = firstWordOf.length - 1;
  });
  return { phraseOf, firstWordOf };
}

function consonantsIn(words: string[]): string[] {
  const known = new Map([[PHRASE_BREAK, PHRASE_BREAK]]);
  return words.map((word) => {
    let found = known.get(word);
    if (found === undefined) {
      found = consonantsOf(soundsOf(word));
      known.set(word, found);
    }
    return found;
  });
}

/** Built once for each source. Its stages may be run ahead, so that no one task is long. */
export interface Staged<Source, Value> {
  readonly of: (source: Source) => Value;
  readonly stages: readonly ((source: Source) => unknown)[];
}

export function stagedTextIndex<Source extends object>(
  phrasesOf: (source: Source) => string[],
): Staged<Source, TextIndex> {
  const words = oncePer((source: Source) => foldAll(phrasesOf(source)));
  const outlines = oncePer((source: Source) =>
    stripOf(outlineOf(words(source).join(' ')).split(' ')),
  );
  const consonants = oncePer((source: Source) =>
    stripOf(consonantsIn(words(source))),
  );
  const of = oncePer((source: Source) => ({
    words: words(source),
    ...phrasesIn(words(source)),
    letters: stripOf(words(source)),
    outlines: outlines(source),
    consonants: consonants(source),
  }));
  return { of, stages: [words, outlines, consonants, of] };
}

/** Openings of these lengths are remembered. Each narrows the one before. */
const OPENING = { shortest: 2, longest: 4 };

function scanFor({ text, wordAt }: Strip, opening: string): number[] {
  const starts = [];
  let at = text.indexOf(opening);
  for (; at >= 0; at = text.indexOf(opening, at + 1)) {
    if (wordAt[at] > 0) starts.push(at);
  }
  return starts;
}

/** Where `needle` stands at the start of a word. */
export function wordStartsOf(strip: Strip, needle: string): readonly number[] {
  const { text, openings } = strip;
  const known = openings.get(needle);
  if (known) return known;
  const shorter = needle.slice(0, Math.min(needle.length - 1, OPENING.longest));
  const starts =
    needle.length <= OPENING.shortest
      ? scanFor(strip, needle)
      : wordStartsOf(strip, shorter).filter((at) =>
          text.startsWith(needle, at),
        );
  // Only what the text holds is kept, which bounds the memory.
  const longestKept = starts.length > 0 ? OPENING.longest : OPENING.shortest;
  if (needle.length <= longestKept) openings.set(needle, starts);
  return starts;
}

/** The word that holds the character before `end`, looking on from `first`. */
export function wordEndingAt(strip: Strip, first: number, end: number): number {
  let last = first;
  while (strip.offsets[last + 1] < end) last++;
  return last;
}

/** The words that a stretch of the letters covers. */
export function hitBetween(
  { letters }: TextIndex,
  start: number,
  end: number,
  cost: number,
): Hit {
  const first = letters.wordAt[start];
  return {
    first,
    last: wordEndingAt(letters, first, end),
    cost,
    isUnfinished: letters.wordAt[end] === 0,
    isGuess: cost > 0,
  };
}

/** Words that are spelt as typed, or start so. */
export function findSpelt(index: TextIndex, typed: string): Hit[] {
  return wordStartsOf(index.letters, typed).map((start) =>
    hitBetween(index, start, start + typed.length, 0),
  );
}
