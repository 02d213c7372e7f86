import type { Offer, TripAdvice } from './trip-advice';

/** One of the journeys that a rider can look at for a trip. */
export interface TripOption extends Offer {
  readonly kind: 'standard' | 'alternative' | 'first' | 'tomorrow';
}

/** The journeys on offer, the default first. */
export function tripOptions(advice: TripAdvice): TripOption[] {
  const { route, alternative, shortfall, tomorrow } = advice;
  const options: TripOption[] = [{ kind: 'standard', ...route }];
  if (alternative) {
    // Trains that still run come before a route that has none.
    const place = shortfall ? 0 : 1;
    options.splice(place, 0, { kind: 'alternative', ...alternative });
  }
  if (shortfall?.kind === 'nothingArrivesBy' && !alternative) {
    const journey = shortfall.firstJourney;
    options.push({ kind: 'first', journey, laterStart: null });
  }
  if (tomorrow) options.push({ kind: 'tomorrow', ...tomorrow });
  return options;
}
