import { join } from 'node:path';

import { frozenBundle } from '@/testing/frozen-bundle';

import { readNotices } from '../feed/read-notices';
import cases from './fixtures/closures.json';
import aboard from './fixtures/onward.json';
import { QUESTIONS } from './questions';

// Made-up notices, and soonest arrivals under them by a separate program.
const notices = readNotices(join(__dirname, 'fixtures'), frozenBundle);
const source = { bundle: frozenBundle, notices };

test.each(cases)(
  '$earliest.from to $earliest.to on $earliest.date at $earliest.at',
  ({ earliest, arrive, withoutNotices }) => {
    const arrival = (source, body) => QUESTIONS.earliest(source, body).arrive;
    expect(arrival(source, earliest)).toBe(arrive);
    expect(arrival({ ...source, notices: [] }, earliest)).toBe(withoutNotices);
  },
);

test.each(aboard)(
  'aboard line $onward.aboard.line on $onward.date at $onward.at, on to $onward.to',
  ({ onward, arrive }) => {
    const answer = QUESTIONS.onward(source, onward);
    expect(answer.arrive).toBe(arrive);
    const { line, from, depart } = onward.aboard;
    expect(answer.legs.slice(0, 1)).toMatchObject(
      arrive ? [{ line, from, depart }] : [],
    );
  },
);

test.each([
  [{ depart: '08:01' }, /No train of line 1 leaves "tajrish" at 08:01/],
  [{ to: 'baharestan' }, /No train of line 1/],
  [{ line: '9' }, /no line "9"/],
  [{ depart: '08:10' }, /does not leave until 08:10/],
])('onward refuses a train with %j', (fields, cause) => {
  const train = {
    line: '1',
    from: 'tajrish',
    to: 'saadi',
    depart: '08:00',
    ...fields,
  };
  const body = { to: 'mellat', date: '2027-01-09', at: '08:05', aboard: train };
  expect(() => QUESTIONS.onward(source, body)).toThrow(cause);
});
