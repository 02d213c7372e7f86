import { COST } from './costs';
import { FIT, type Fit } from './fit';
import type { Result } from './found';
import type { Match } from './search-engine';

export interface Ranked {
  readonly found: Result;
  readonly fit: Fit;
  /** When the text is a whole name or alias, its claim to it: the lowest wins. */
  readonly claim: number;
  /** Results go by tier, then by price, then by their place in the index. */
  readonly tier: number;
  readonly price: number;
  readonly at: number;
}

export const NO_CLAIM = 8;

/** Whole names take their claim as their tier, and stations' own go below 0. */
export const TIER = {
  askedStreet: -0.5,
  part: NO_CLAIM,
  similar: NO_CLAIM + 1,
};

export const byRank = (a: Ranked, b: Ranked): number =>
  a.tier - b.tier || a.price - b.price || a.at - b.at;

export type ResultMatch = Match<Result>;

/** The very letters beat another spelling, then a name an alias, then a station a place. */
function claimOf({ fit, entry }: ResultMatch): number {
  if (fit > FIT.said || entry.item.kind === 'street') return NO_CLAIM;
  return fit * 4 + (entry.kind === 'alias' ? 2 : 0) + (entry.isStop ? 0 : 1);
}

/** Stations' own names come first, with or without their titles. */
function tierOf(match: ResultMatch, asksForStreet: boolean): number {
  const { fit, entry } = match;
  if (fit === FIT.similar) return TIER.similar;
  if (entry.item.kind === 'street' || entry.kind === 'address')
    return asksForStreet ? TIER.askedStreet : TIER.part;
  const isStationName =
    entry.isStop && entry.kind === 'name' && fit <= FIT.short;
  return isStationName ? fit - FIT.guessed : claimOf(match);
}

function priceOf(
  { fit, cost, entry: { item } }: ResultMatch,
  asksForStreet: boolean,
): number {
  if (item.kind === 'station') return cost;
  if (item.kind === 'street') {
    const size = COST.roadClass[item.street.roadClass];
    return cost + size + (asksForStreet ? 0 : COST.unaskedStreet);
  }
  const handicap =
    fit === FIT.similar || fit === FIT.guessed ? COST.guessedPlace : COST.place;
  return cost + handicap + (item.place?.kind ? 0 : COST.minorPlace);
}

function foundBy({ entry: { item, kind, text }, fit }: ResultMatch): Result {
  if (kind === 'name' && fit !== FIT.similar) return item;
  const named = item.kind === 'street' ? item.street : item.place;
  const isNameCutShort = [named?.name, named?.nameEn].some((name) =>
    name?.startsWith(`${text} (`),
  );
  return {
    ...item,
    isSimilar: fit === FIT.similar,
    ...(kind === 'alias' && !isNameCutShort && { alias: text }),
    ...(kind === 'address' && { isByAddress: true }),
  };
}

export function rankedOf(match: ResultMatch, asksForStreet: boolean): Ranked {
  return {
    found: foundBy(match),
    fit: match.fit,
    claim: claimOf(match),
    tier: tierOf(match, asksForStreet),
    price: priceOf(match, asksForStreet),
    at: match.at,
  };
}

export function asSimilar(row: Ranked): Ranked {
  const found = { ...row.found, isSimilar: true };
  return {
    ...row,
    found,
    fit: FIT.similar,
    claim: NO_CLAIM,
    tier: TIER.similar,
  };
}

/** For a result that no text of its own has found. */
export function unmatched(found: Result, fit: Fit): Ranked {
  return { found, fit, claim: NO_CLAIM, tier: TIER.part, price: 0, at: 0 };
}
