import { at } from '@/features/routing/domain/testing/small-network';

import { adviseTrip } from '../advise-trip';

export const [SATURDAY, WEDNESDAY, THURSDAY, FRIDAY] = [
  '09',
  '13',
  '14',
  '15',
].map((day) => `2027-01-${day}`);

export const calm = (bundle) => ({
  bundle,
  notices: [],
  avoided: [],
  extraMinutes: 0,
});

/** `trip` is two station ids. Asked days ahead, unless `now` gives a time of that date. */
export function ask(
  bundle,
  trip,
  kind,
  time,
  { date = SATURDAY, now, link, ...disruptions } = {},
) {
  const [fromStationId, toStationId] = trip.split(' ');
  const when = { kind, time: at(time) };
  const clock = now ? { date, time: at(now) } : { date: '2027-01-01', time: 0 };
  return adviseTrip(
    { ...calm(bundle), ...disruptions },
    { fromStationId, toStationId, date, when, ...link },
    { ...clock, isCityTime: true },
  );
}

export const advise = (...question) => ask(...question)._unsafeUnwrap();
export const timed = (depart, arrive) => ({
  depart: at(depart),
  arrive: at(arrive),
});
export const going = (depart, arrive) => ({ journey: timed(depart, arrive) });
