import { join } from 'node:path';

import { frozenBundle } from '@/testing/frozen-bundle';

import { readNotices } from '../feed/read-notices';
import cases from './fixtures/closures.json';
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
