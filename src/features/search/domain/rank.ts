import type { Bundle } from '@/features/network/domain/bundle';

import { indexOf } from './bundle-index';
import { COST } from './costs';
import { FIT } from './fit';
import type { Found, FoundKind } from './found';
import { search, type Match } from './search-engine';

export interface Ranked {
  readonly found: Found;
  /** When the text is a whole name or alias, its claim to it: the lowest wins. */
  readonly claim: number;
}

export const NO_CLAIM = 8;

/** The very letters beat another spelling, then a name an alias, then a station a place. */
function claimOf({ fit, entry }: Match<Found>): number {
  if (fit > FIT.said) return NO_CLAIM;
  return fit * 4 + (entry.kind === 'alias' ? 2 : 0) + (entry.isStop ? 0 : 1);
}

/** Stations' own names come first, with or without their titles. */
function tierOf(match: Match<Found>): number {
  const { fit, entry } = match;
  if (fit === FIT.similar) return NO_CLAIM + 1;
  const isStationName =
    entry.isStop && entry.kind === 'name' && fit <= FIT.short;
  return isStationName ? fit - FIT.guessed : claimOf(match);
}

function priceOf({ fit, cost, entry }: Match<Found>): number {
  if (entry.isStop) return cost;
  const handicap =
    fit === FIT.similar || fit === FIT.guessed ? COST.guessedPlace : COST.place;
  return cost + handicap + (entry.item.place?.kind ? 0 : COST.minorPlace);
}

function foundBy({ entry: { item, kind, text }, fit }: Match<Found>): Found {
  if (kind === 'name' && fit !== FIT.similar) return item;
  return {
    ...item,
    isSimilar: fit === FIT.similar,
    ...(kind === 'alias' && { alias: text }),
    ...(kind === 'address' && { isByAddress: true }),
  };
}

/** Everything that the text may mean, best first. */
export function rank(bundle: Bundle, text: string, only?: FoundKind): Ranked[] {
  return search(indexOf(bundle), text, ({ kind }) => kind === (only ?? kind))
    .map((match) => ({
      found: foundBy(match),
      claim: claimOf(match),
      tier: tierOf(match),
      price: priceOf(match),
      at: match.at,
    }))
    .sort((a, b) => a.tier - b.tier || a.price - b.price || a.at - b.at);
}
