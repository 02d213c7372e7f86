import { wordRoles } from './common-words';
import { GUESS_MARGIN } from './costs';
import { coverQuery } from './cover-query';
import { wordsOf } from './fold-text';
import type { TextKind } from './price-cover';
import { pricerFor } from './price-cover';
import type { Reading } from './readings';
import { readingsOf } from './readings';
import type { TextIndex } from './text-index';
import { buildTextIndex } from './text-index';

/** One of the texts by which an item can be found. */
export interface Entry<Item> {
  readonly item: Item;
  readonly kind: TextKind;
  readonly text: string;
}

export interface SearchIndex<Item> {
  readonly entries: Entry<Item>[];
  /** For each entry, its item's place among the items. */
  readonly itemOf: number[];
  readonly texts: TextIndex;
  readonly impliedWords: string[];
}

interface Candidate {
  readonly entry: number;
  readonly cost: number;
  readonly isGuess: boolean;
}

/** Longer than any name or address that a rider would type or paste. */
export const MAX_QUERY_LENGTH = 200;
const MAX_QUERY_WORDS = 24;

/** An item's entries must be adjacent. Earlier items win ties. */
export function buildSearchIndex<Item>(
  entries: Entry<Item>[],
  impliedNames: string[],
): SearchIndex<Item> {
  // The vocabulary is indexed on first use, so it is warmed with the rest.
  wordRoles();
  let item = -1;
  return {
    entries,
    itemOf: entries.map((entry, at) =>
      entry.item === entries[at - 1]?.item ? item : ++item,
    ),
    texts: buildTextIndex(entries.map(({ text }) => text)),
    impliedWords: impliedNames.map((name) => wordsOf(name).join('')),
  };
}

function candidatesFor<Item>(
  index: SearchIndex<Item>,
  reading: Reading,
): Candidate[] {
  const {
    words,
    forgivesSlips = false,
    ignoresAnyWord = false,
    isScattered,
  } = reading;
  if (words.join('') === '' || words.length > MAX_QUERY_WORDS) return [];

  const priceOf = pricerFor(index.texts, reading);
  return coverQuery(index.texts, words, {
    forgivesSlips,
    ignoresAnyWord,
    impliedWords: index.impliedWords,
    groupOf: isScattered ? index.itemOf : undefined,
  }).map((cover) => ({
    entry: cover.phrase,
    cost: priceOf(cover, index.entries[cover.phrase].kind),
    isGuess: cover.isGuess,
  }));
}

/** The entry that fits best for each item that fits, best first. */
export function search<Item>(
  index: SearchIndex<Item>,
  query: string,
): Entry<Item>[] {
  const text = query.trim();
  if (text.length > MAX_QUERY_LENGTH) return [];

  let candidates: Candidate[] = [];
  let best = Infinity;
  for (const reading of readingsOf(text)) {
    if (best < reading.floor) continue;
    candidates = candidates.concat(candidatesFor(index, reading));
    best = candidates.reduce((least, { cost }) => Math.min(least, cost), best);
  }

  const byItem = new Map<number, Candidate>();
  for (const candidate of candidates) {
    if (candidate.isGuess && candidate.cost > best + GUESS_MARGIN) continue;
    const item = index.itemOf[candidate.entry];
    if (candidate.cost < (byItem.get(item)?.cost ?? Infinity))
      byItem.set(item, candidate);
  }
  return [...byItem.values()]
    .sort((a, b) => a.cost - b.cost || a.entry - b.entry)
    .map(({ entry }) => index.entries[entry]);
}
