import { router } from 'expo-router';

import type { Option } from '@/features/advice/domain/options';
import {
  endsOf,
  writeTripLink,
  type TripEnds,
  type TripLink,
} from '@/features/advice/domain/trip-link';

/** Changes the open result in place, so that Back still leads out of it. */
export function showLink(link: TripLink): void {
  router.setParams({ ...writeTripLink(link) });
}

/** The link that opens exactly one journey, whenever it is followed. */
export function linkToOption(
  ends: TripEnds,
  date: string,
  { kind, journey }: Option,
): TripLink {
  return {
    ...endsOf(ends),
    date,
    when: { kind: 'leaveAt', time: journey.depart },
    option: kind,
  };
}
