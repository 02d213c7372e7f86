import type { Bundle, SpecialService } from '@/features/network/domain/bundle';
import { lineOf } from '@/features/network/domain/lookup';
import type { Leg } from '@/features/routing/domain/router';
import { specialServicesOn } from '@/features/timetable/domain/special-services';

/** The special service that runs a leg's train or, if it has none, its line that day. */
export function specialServiceOf(
  bundle: Bundle,
  leg: Leg,
  date: string,
): SpecialService | undefined {
  if (leg.depart !== null)
    return bundle.specialServices?.find(
      ({ id }) => id === leg.specialServiceId,
    );
  return specialServicesOn(bundle, lineOf(bundle, leg.lineId), date).find(
    ({ effect }) => effect === 'replaces',
  );
}
