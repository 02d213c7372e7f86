import { frozenBundle } from '@/testing/frozen-bundle';

import {
  BLANK_FORM,
  filled,
  picked,
  settled,
  swapped,
  tripIn,
  typed,
} from './trip-form';

const TAJRISH = { stationId: 'tajrish' };
const typedIn = (from, to) => typed(typed(BLANK_FORM, 'from', from), 'to', to);
const planned = (form) => settled(frozenBundle, form, ['from', 'to']);

it('moves on from From to an empty To, and closes after To', () => {
  expect(picked(BLANK_FORM, 'from', TAJRISH).openSide).toBe('to');
  expect(picked(BLANK_FORM, 'to', TAJRISH).openSide).toBeNull();
});

it('asks about From first, and then about To', () => {
  const form = planned(typedIn('Shahid', 'airport'));
  expect(form).toMatchObject({ openSide: 'from', from: { isAsking: true } });
  expect(picked(form, 'from', TAJRISH)).toMatchObject({
    openSide: 'to',
    to: { text: 'airport', isAsking: true },
  });
});

it('leaves To open when a late location fills From', () => {
  expect(filled(typed(BLANK_FORM, 'to', 'Kar'), 'from', TAJRISH).openSide).toBe(
    'to',
  );
});

it('swaps typed text and places too', () => {
  const trip = tripIn(
    frozenBundle,
    planned(swapped(typedIn('Tajrish', 'Pars Hospital'))),
  );
  expect(trip).toEqual({
    fromStationId: 'bustan-e-laleh',
    fromPlaceId: expect.any(String),
    toStationId: 'tajrish',
  });
});

it('asks again for a station that an update has removed', () => {
  const form = planned(
    filled(typedIn('', 'Karaj'), 'from', { stationId: 'gone' }),
  );
  expect(form.openSide).toBe('from');
  expect(tripIn(frozenBundle, form)).toBeNull();
});
