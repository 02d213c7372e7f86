import { at } from '@/features/routing/domain/testing/small-network';

import { adviseTrip } from '../advise-trip';
import { stationEnd } from '../end';

export const [SATURDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY] = [
  '09',
  '12',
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

/** A station's id, a place's after "@", or "here" for the rider. */
export function endFor(text) {
  if (text === 'here') return { kind: 'rider', stationId: '' };
  return text.startsWith('@')
    ? { kind: 'place', stationId: '', placeId: text.slice(1) }
    : stationEnd(text);
}

/** `trip` is two ends. Asked days ahead, unless `now` gives a time of that date. */
export function ask(
  bundle,
  trip,
  kind,
  time,
  { date = SATURDAY, now, link, fix, ...disruptions } = {},
) {
  const [from, to] = trip.split(' ').map(endFor);
  const when = { kind, time: at(time) };
  const clock = now ? { date, time: at(now) } : { date: '2027-01-01', time: 0 };
  return adviseTrip(
    { ...calm(bundle), ...disruptions },
    { from, to, date, when, ...link },
    { ...clock, isCityTime: true },
    fix,
  );
}

export const advise = (...question) => ask(...question)._unsafeUnwrap();
export const journeyOf = (...question) => advise(...question).shown.journey;
export const timed = (depart, arrive) => ({
  depart: at(depart),
  arrive: at(arrive),
});
export const going = (depart, arrive) => ({ journey: timed(depart, arrive) });
