import { oncePer } from '@/core/domain/once-per';

import { COST, GUESS_MARGIN } from './costs';
import { coverQuery, isLoose, type Cover } from './cover-query';
import { OF_ONE_KIND, UNMET } from './extra-words';
import { FIT, fitOf, type Fit } from './fit';
import { wordsOf } from './fold-text';
import { pricerFor } from './price-cover';
import type { Reading } from './readings';
import type { Staged, TextIndex, TextKind } from './text-index';
import { stagedTextIndex } from './text-index';

/** One of the texts by which an item can be found. */
export interface Entry<Item> {
  readonly item: Item;
  readonly kind: TextKind;
  readonly text: string;
  /** The word "station" may be added to it. */
  readonly isStop: boolean;
  /** The bits of `OF_ONE_KIND` for other words that may be added to it. */
  readonly suits: number;
  /** A part of it finds nothing. */
  readonly isWholeOnly: boolean;
}

export interface SearchIndex<Item> {
  readonly entries: Entry<Item>[];
  /** For each entry, its item's place among the items. */
  readonly itemOf: number[];
  readonly texts: TextIndex;
  readonly impliedWords: string[];
}

/** How well an entry fits a query. */
export interface Match<Item> {
  readonly entry: Entry<Item>;
  /** The entry's place in the index. */
  readonly at: number;
  readonly cost: number;
  /** The part of the cost that is for how the typed words were taken. */
  readonly liberty: number;
  readonly isGuess: boolean;
  readonly fit: Fit;
}

const MAX_QUERY_WORDS = 24;

/** An item's entries must be adjacent. Earlier items win ties. */
export function stagedSearchIndex<Source extends object, Item>(
  listEntries: (source: Source) => Entry<Item>[],
  impliedNamesOf: (source: Source) => string[],
): Staged<Source, SearchIndex<Item>> {
  const entriesOf = oncePer(listEntries);
  const texts = stagedTextIndex((source: Source) =>
    entriesOf(source).map(({ text }) => text),
  );
  const of = oncePer((source: Source) => {
    const entries = entriesOf(source);
    let item = -1;
    return {
      entries,
      itemOf: entries.map((entry, at) =>
        entry.item === entries[at - 1]?.item ? item : ++item,
      ),
      texts: texts.of(source),
      impliedWords: impliedNamesOf(source).map((name) =>
        wordsOf(name).join(''),
      ),
    };
  });
  return { of, stages: [entriesOf, ...texts.stages, of] };
}

/** An added word that does not suit the entry is one that it lacks. */
function heldTo(entry: Entry<unknown>, cover: Cover): Cover {
  if (!(cover.unmet & OF_ONE_KIND & ~entry.suits)) return cover;
  return { ...cover, isGuess: true, unmet: cover.unmet | UNMET.word };
}

function matchesFor<Item>(
  { texts, entries, itemOf, impliedWords }: SearchIndex<Item>,
  reading: Reading,
  isWanted?: (item: Item) => boolean,
): Match<Item>[] {
  const { words, forgivesSlips = false, ignoresAnyWord = false } = reading;
  if (words.join('') === '' || words.length > MAX_QUERY_WORDS) return [];

  const priceOf = pricerFor(texts, reading);
  const groupOf = reading.isScattered ? itemOf : undefined;
  const admits = isWanted && ((at: number) => isWanted(entries[at].item));
  const options = {
    forgivesSlips,
    ignoresAnyWord,
    impliedWords,
    groupOf,
    admits,
  };
  const matches: Match<Item>[] = [];
  for (const covered of coverQuery(texts, words, options)) {
    const at = covered.phrase;
    const entry = entries[at];
    const cover = heldTo(entry, covered);
    const cost = priceOf(cover, entry.kind);
    if (cost === Infinity) continue;
    const liberty = cover.cost + (reading.isRetyped ? COST.otherKeyboard : 0);
    const fit = fitOf(texts, reading, cover, entry);
    if (entry.isWholeOnly && fit > FIT.guessed) continue;
    matches.push({ entry, at, cost, liberty, isGuess: isLoose(cover), fit });
  }
  return matches;
}

/** For each wanted item that fits, its best match. They come in no order. */
export function search<Item>(
  index: SearchIndex<Item>,
  readings: readonly Reading[],
  isWanted?: (item: Item) => boolean,
): Match<Item>[] {
  const matches: Match<Item>[] = [];
  let best = { cost: Infinity, liberty: 0 };
  let bestSure = best;
  for (const reading of readings) {
    if (bestSure.cost < reading.floor) continue;
    for (const match of matchesFor(index, reading, isWanted)) {
      matches.push(match);
      if (match.cost < best.cost) best = match;
      if (match.fit !== FIT.similar && match.cost < bestSure.cost)
        bestSure = match;
    }
  }

  const byItem = new Map<Item, Match<Item>>();
  for (const match of matches) {
    const { entry, fit, cost, liberty, isGuess } = match;
    const bar = fit === FIT.similar ? best : bestSure;
    // A guess that is good enough for the best name is so for a longer one.
    const isWorse = liberty > bar.liberty && cost > bar.cost + GUESS_MARGIN;
    if (isGuess && isWorse) continue;
    const rival = byItem.get(entry.item);
    if (!rival || (fit - rival.fit || cost - rival.cost) < 0)
      byItem.set(entry.item, match);
  }
  return [...byItem.values()];
}
