import type { Bundle } from '@/features/network/domain/bundle';
import { positionIn } from '@/features/network/domain/coordinates';
import { metresToStreet } from '@/features/network/domain/streets';

import { isGroup } from './bundle-index';
import { FIT } from './fit';
import { wordsOf } from './fold-text';
import { foundPin, subjectOf } from './found';
import { membersOf, type Group } from './groups';
import { matchesOf, type Scope } from './matches';
import {
  asSimilar,
  byRank,
  NO_CLAIM,
  rankedOf,
  unmatched,
  type Ranked,
  type ResultMatch,
} from './order';
import { isForAStreet, readingsOf } from './readings';
import { weighStreets } from './weigh-streets';

/** Longer than any name or address that a rider would type or paste. */
export const MAX_QUERY_LENGTH = 200;
/** Further than this from every station, a point is in another city. */
const FURTHEST_PIN_METRES = 100_000;
/** About as far as a town reaches from the station of its name. */
const TOWN_METRES = 10_000;

const isSure = ({ found }: Ranked): boolean => !found.isSimilar;

/** A group's members follow the whole names. What only holds its name is then similar. */
function withMembers(bundle: Bundle, ranked: Ranked[], group: Group): Ranked[] {
  const members = new Set<unknown>(group.members);
  const others = ranked.filter(({ found }) => !members.has(subjectOf(found)));
  return [
    ...others.filter(({ claim }) => claim < NO_CLAIM),
    ...membersOf(bundle, group).map((found) => unmatched(found, FIT.part)),
    ...others.filter(({ claim }) => claim === NO_CLAIM).map(asSimilar),
  ];
}

function rankNames(bundle: Bundle, text: string, scope: Scope = {}): Ranked[] {
  const readings = readingsOf(text.trim());
  const asksForStreet = isForAStreet(readings);
  const matches = matchesOf(bundle, readings, scope);
  const rows = matches
    .filter((match): match is ResultMatch => !isGroup(match.entry.item))
    .map((match) => rankedOf(match, asksForStreet))
    .sort(byRank);
  const ranked = weighStreets(bundle, rows);
  const group = matches.map(({ entry }) => entry.item).find(isGroup);
  return group ? withMembers(bundle, ranked, group) : ranked;
}

/** Every town has its Taleghani, so a first or last word may say which: "Karaj". */
function streetsInTown(bundle: Bundle, words: string[]): Ranked[] {
  if (words.length < 3 || !isForAStreet([{ words, floor: 0 }])) return [];
  return [
    { town: words.slice(-1), street: words.slice(0, -1) },
    { town: words.slice(0, 1), street: words.slice(1) },
  ].flatMap(({ town, street }) => {
    const [named] = rankNames(bundle, town.join());
    if (!named || named.claim === NO_CLAIM || named.found.kind === 'street')
      return [];
    const centre = named.found.place ?? named.found.station;
    return rankNames(bundle, street.join(' ')).filter(
      ({ found, fit }) =>
        found.kind === 'street' &&
        fit <= FIT.most &&
        metresToStreet(centre, found.street) <= TOWN_METRES,
    );
  });
}

/** Everything that the text may mean, best first. */
export function rank(
  bundle: Bundle,
  text: string,
  scope: Scope = {},
): Ranked[] {
  const position = positionIn(bundle, text);
  if (position) {
    const pin = foundPin(bundle, position);
    const isInReach = Number(pin.metres) <= FURTHEST_PIN_METRES;
    return isInReach && !scope.only ? [unmatched(pin, FIT.spelt)] : [];
  }
  if (text.trim().length > MAX_QUERY_LENGTH) return [];

  const ranked = rankNames(bundle, text, scope);
  const isStreetInDoubt =
    !ranked.some(isSure) && ranked.some(({ found }) => found.kind === 'street');
  if (!isStreetInDoubt) return ranked;
  const inTown = streetsInTown(bundle, wordsOf(text));
  const streets = new Set(inTown.map(({ found }) => subjectOf(found)));
  return [
    ...inTown,
    ...ranked.filter(({ found }) => !streets.has(subjectOf(found))),
  ];
}
