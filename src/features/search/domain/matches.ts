import type { Bundle } from '@/features/network/domain/bundle';

import { isGroup, pointIndex, streetIndex, type Item } from './bundle-index';
import { COST } from './costs';
import { FIT } from './fit';
import { isForAStreet, isPlain, type Reading } from './readings';
import { search, type Match } from './search-engine';

export interface Scope {
  /** Searches as if the other kinds were not there, so it hides no near miss. */
  readonly only?: 'station' | 'place';
  /** Lets a facility's name find the stations that have it. */
  readonly findsFacilities?: boolean;
}

/** Fewer letters start hundreds of streets, none of which would show. */
const MIN_STREET_LETTERS = 3;

function isWanted(item: Item, { only, findsFacilities }: Scope): boolean {
  if (!isGroup(item)) return item.kind === (only ?? item.kind);
  if (item.kind === 'facility' && !findsFacilities) return false;
  const kind = item.kind === 'category' ? 'place' : 'station';
  return kind === (only ?? kind);
}

const isSureMatch = ({ fit }: Match<Item>): boolean => fit !== FIT.similar;

/** Unless a word says that one is meant, a street is sure only as it is spelt. */
function unaskedStreets(
  bundle: Bundle,
  readings: Reading[],
  isPointFound: boolean,
): Match<Item>[] {
  const tried = isPointFound ? readings.filter(isPlain) : readings;
  return search(streetIndex.of(bundle), tried)
    .map((match) =>
      match.isGuess || match.liberty >= COST.extraTitle
        ? { ...match, fit: FIT.similar }
        : match,
    )
    .filter((match) => !isPointFound || isSureMatch(match));
}

/** What is likelier meant is sought first. Once that is found, the rest get no guesses. */
export function matchesOf(
  bundle: Bundle,
  readings: Reading[],
  scope: Scope,
): Match<Item>[] {
  const pointsBy = (tried: Reading[]): Match<Item>[] =>
    search(pointIndex.of(bundle), tried, (item) => isWanted(item, scope));
  const isTooShort = readings[0].words.join('').length < MIN_STREET_LETTERS;
  if (scope.only || isTooShort) return pointsBy(readings);
  if (!isForAStreet(readings)) {
    const points = pointsBy(readings);
    return points.concat(
      unaskedStreets(bundle, readings, points.some(isSureMatch)),
    );
  }
  const streets = search(streetIndex.of(bundle), readings);
  const tried = streets.some(isSureMatch) ? readings.filter(isPlain) : readings;
  return [...streets, ...pointsBy(tried)];
}
