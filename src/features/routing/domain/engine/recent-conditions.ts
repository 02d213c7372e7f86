import type { Conditions, TravelDay } from '../request';

/** A result asks about today and tomorrow, with closures and without. */
const KEPT = 6;

const NONE: readonly never[] = [];

const nameOf = (day: TravelDay): string =>
  'date' in day ? day.date : day.dayType;

function isSameList<Item>(a: readonly Item[], b: readonly Item[]): boolean {
  if (a === b) return true;
  return a.length === b.length && a.every((item, i) => item === b[i]);
}

/** Keeps what was built for the last few conditions: a result asks many times. */
export function rememberingRecent<Value>(
  build: (conditions: Required<Conditions>) => Value,
): (conditions: Conditions) => Value {
  const recent: { name: string; given: Required<Conditions>; value: Value }[] =
    [];
  return ({ day, closures = NONE, extraMinutes = 0 }) => {
    const name = nameOf(day);
    for (let i = 0; i < recent.length; i++) {
      const { given } = recent[i];
      if (
        recent[i].name === name &&
        given.extraMinutes === extraMinutes &&
        isSameList(given.closures, closures)
      ) {
        return recent[i].value;
      }
    }
    const given = { day, closures, extraMinutes };
    const value = build(given);
    if (recent.unshift({ name, given, value }) > KEPT) recent.pop();
    return value;
  };
}
