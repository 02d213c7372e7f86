import { useRecords } from '@/core/storage/use-records';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useSetting } from '@/features/preferences/presentation/use-settings';
import { useKnownNotices } from '@/features/updates/presentation/use-known-notices';

import { avoidedStationKind } from '../domain/avoided';
import {
  conditionsOn,
  disruptionsOf,
  type DayConditions,
  type Disruptions,
} from '../domain/conditions-on';

/** The same object for every caller, until one of its parts changes. */
export function useDisruptions(): Disruptions {
  const bundle = useBundle();
  const notices = useKnownNotices();
  const avoided = useRecords(avoidedStationKind).items;
  const extraMinutes = useSetting('extraMinutes');
  return disruptionsOf(bundle, notices, avoided, extraMinutes);
}

export function useConditions(date: string): DayConditions {
  return conditionsOn(useDisruptions(), date);
}
