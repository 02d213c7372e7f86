import { oncePer } from '@/core/domain/once-per';
import type {
  Bundle,
  Facility,
  Station,
} from '@/features/network/domain/bundle';
import { lineOf } from '@/features/network/domain/lookup';

export interface StationFilter {
  /** Numbers rather than ids, so that a line takes in its branches. */
  readonly lineNumbers: readonly number[];
  readonly facilityCodes: readonly string[];
}

export const NO_FILTER: StationFilter = { lineNumbers: [], facilityCodes: [] };

/** On any of the chosen lines, with all of the chosen facilities. */
export function passesFilter(
  bundle: Bundle,
  station: Station,
  { lineNumbers, facilityCodes }: StationFilter,
): boolean {
  const isOnChosenLine =
    lineNumbers.length === 0 ||
    station.lineIds.some((id) =>
      lineNumbers.includes(lineOf(bundle, id).number),
    );
  return (
    isOnChosenLine &&
    facilityCodes.every((code) => station.facilityCodes.includes(code))
  );
}

export function toggled<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter((other) => other !== item)
    : [...items, item];
}

/** The facilities that some station has, since any other would find nothing. */
export const reportedFacilities = oncePer((bundle: Bundle): Facility[] => {
  const codes = new Set(bundle.stations.flatMap((each) => each.facilityCodes));
  return bundle.facilities.filter(({ code }) => codes.has(code));
});

/** In the bundle's order, so that icons line up from one station to the next. */
export function facilitiesAt(bundle: Bundle, station: Station): Facility[] {
  return bundle.facilities.filter(({ code }) =>
    station.facilityCodes.includes(code),
  );
}
