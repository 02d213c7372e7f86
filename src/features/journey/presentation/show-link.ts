import { router } from 'expo-router';

import { endsOf } from '@/features/advice/domain/end';
import type { Option } from '@/features/advice/domain/options';
import {
  writeTripLink,
  type TripLink,
} from '@/features/advice/domain/trip-link';

/** Changes the open result in place, so that Back still leads out of it. */
export function showLink(link: TripLink): void {
  router.setParams({ ...writeTripLink(link) });
}

/** The link that opens exactly one journey, whenever it is followed. */
export function linkToOption(
  link: TripLink,
  date: string,
  { kind, journey }: Option,
): TripLink {
  return {
    ...endsOf(link),
    date,
    when: { kind: 'leaveAt', time: journey.setOff },
    option: kind,
    conditions: link.conditions,
  };
}
