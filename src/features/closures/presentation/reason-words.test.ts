import { parseServiceTime } from '@/core/domain/minutes';
import { frozenBundle as bundle } from '@/testing/frozen-bundle';

import {
  stoppageByRider,
  stoppagesByNotice,
  stoppagesByService,
} from '../domain/stoppage';
import { cancellation, notice } from '../testing/notices';
import { reasonWords } from './reason-words';

const SATURDAY = '2027-01-09';

/** Takes "9 12:00" for noon on 9 January. */
const at = (text) => ({
  date: `2027-01-${text.split(' ')[0].padStart(2, '0')}`,
  time: parseServiceTime(text.split(' ')[1]),
});
const instant = (text) => `${at(text).date}T${text.split(' ')[1]}:00+03:30`;
const wordsAt = (now = '9 12:00', language = 'en') =>
  reasonWords(bundle, language, at(now));
const stoppage = (effect, lineIds, stationIds, fields = {}) =>
  stoppagesByNotice(
    bundle,
    notice('10:00', '16:00', { effect, lineIds, stationIds, ...fields }),
    SATURDAY,
  )[0];

it.each`
  effect         | lineIds            | stationIds                        | sentence
  ${'closed'}    | ${[]}              | ${['tajrish']}                    | ${'Tajrish is closed'}
  ${'closed'}    | ${['1']}           | ${['tajrish', 'unbuilt']}         | ${'Tajrish is closed'}
  ${'closed'}    | ${[]}              | ${['tajrish', 'mellat', 'karaj']} | ${'Tajrish, Mellat and Karaj are closed'}
  ${'closed'}    | ${['1']}           | ${['imam-khomeini']}              | ${'The Line 1 platforms at Imam Khomeini are closed'}
  ${'closed'}    | ${['1', '2']}      | ${['imam-khomeini']}              | ${'Imam Khomeini is closed'}
  ${'closed'}    | ${['3']}           | ${[]}                             | ${'Line 3 is closed'}
  ${'closed'}    | ${[]}              | ${['unbuilt']}                    | ${'Service notice,'}
  ${'suspended'} | ${['3', '7', '9']} | ${[]}                             | ${'Line 3 and Line 7 are suspended'}
  ${'suspended'} | ${['1']}           | ${['shahr-e-rey', 'shoush']}      | ${'Line 1 is suspended between Shoush and Shahr-e Rey'}
  ${'suspended'} | ${['1']}           | ${['tajrish', 'kahrizak']}        | ${'Line 1 is suspended'}
  ${'suspended'} | ${['1']}           | ${['shoush', 'unbuilt']}          | ${'Line 1 is suspended'}
`(
  '$effect on $lineIds at $stationIds: $sentence',
  ({ effect, lineIds, stationIds, sentence }) => {
    expect(
      wordsAt().sentence(stoppage(effect, lineIds, stationIds), SATURDAY),
    ).toBe(`${sentence} until 16:00.`);
  },
);

it.each([
  ['9 10:00', '9 16:00', 'until 16:00', 'تا ۱۶:۰۰'],
  ['9 00:00', '10 00:00', 'today', 'امروز'],
  ['8 10:00', '9 23:59', 'today', 'امروز'],
  ['9 10:00', '10 00:00', 'for the rest of today', 'تا پایان امروز'],
  [
    '9 10:00',
    '12 00:00',
    'until the end of Monday 11 January',
    'تا پایان دوشنبه ۲۱ دی',
  ],
  [
    '9 10:00',
    '11 09:00',
    'until 09:00 on Monday 11 January',
    'تا دوشنبه ۲۱ دی ساعت ۰۹:۰۰',
  ],
  ['9 17:00', '9 23:00', 'from 17:00 until 23:00', 'از ۱۷:۰۰ تا ۲۳:۰۰'],
  ['9 17:00', '10 00:00', 'today from 17:00', 'امروز از ۱۷:۰۰'],
  ['11 00:00', '12 00:00', 'on Monday 11 January', 'دوشنبه ۲۱ دی'],
  [
    '11 00:00',
    '11 09:00',
    'on Monday 11 January until 09:00',
    'دوشنبه ۲۱ دی تا ۰۹:۰۰',
  ],
  [
    '11 00:00',
    '11 03:00',
    'on Monday 11 January from 00:00 until 03:00',
    'دوشنبه ۲۱ دی از ۰۰:۰۰ تا ۰۳:۰۰',
  ],
  [
    '9 17:00',
    '11 09:00',
    'from 17:00 until 09:00 on Monday 11 January',
    'از ۱۷:۰۰ تا دوشنبه ۲۱ دی ساعت ۰۹:۰۰',
  ],
  [
    '11 00:00',
    '15 00:00',
    'from Monday 11 January until the end of Thursday 14 January',
    'از دوشنبه ۲۱ دی تا پایان پنجشنبه ۲۴ دی',
  ],
])('at Saturday noon, %s to %s is "%s"', (from, until, en, fa) => {
  const closed = stoppage('closed', [], ['tajrish'], {
    validFrom: instant(from),
    validUntil: instant(until),
  });
  expect(wordsAt().headline(closed, SATURDAY)).toBe(`Closed ${en}`);
  expect(wordsAt('9 12:00', 'fa').sentence(closed, SATURDAY)).toBe(
    `ایستگاه تجریش ${fa} بسته است.`,
  );
});

it('gives the year of a distant day', () => {
  const validUntil = '2028-01-10T00:00:00+03:30';
  const closed = stoppage('closed', [], ['tajrish'], { validUntil });
  expect(wordsAt().headline(closed, SATURDAY)).toBe(
    'Closed until the end of 9 January 2028',
  );
});

it('tells of one that is over in the past tense', () => {
  expect(
    wordsAt('9 17:00').sentence(stoppage('suspended', ['5'], []), SATURDAY),
  ).toBe('Line 5 was suspended from 10:00 until 16:00.');
});

it.each([
  ['7 12:00', 'on Saturday 9 January'],
  ['9 00:10', 'today'],
  ['9 12:00', 'today'],
])('at %s, a cancelled Saturday is "%s"', (now, period) => {
  const { date } = at(now);
  const [cancelled] = stoppagesByService(cancellation(['7']), date);
  const words = wordsAt(now);
  expect(words.headline(cancelled, date)).toBe(`Trains cancelled ${period}`);
  expect(words.sentence(cancelled, date)).toBe(
    `Line 7 trains are cancelled ${period}.`,
  );
  expect(words.detail(cancelled)).toBe('Track renewal.');
});

it('does not call a station closed that the rider avoids', () => {
  const station = { stationId: 'mellat', date: SATURDAY };
  const avoided = stoppageByRider(station, SATURDAY);
  const words = wordsAt();
  expect(words.headline(avoided, SATURDAY)).toBe('No way there without Mellat');
  expect(words.sentence(avoided, SATURDAY)).toBe('Avoiding Mellat today.');
  expect(wordsAt('10 00:10').sentence(avoided, SATURDAY)).toBe(
    'Avoiding Mellat tonight.',
  );
  expect(words.detail(avoided)).toBeUndefined();
});

it.each([
  ['Works ', 'Works.'],
  ['Use the bus.', 'Use the bus.'],
  ['Ask for “shuttle 2!”', 'Ask for “shuttle 2!”'],
])('ends the notice "%s" once', (textEn, ended) => {
  expect(wordsAt().detail(stoppage('closed', ['1'], [], { textEn }))).toBe(
    ended,
  );
});

it('speaks of trains that still run only where some do', () => {
  const caveat = (...ends) =>
    wordsAt().caveat(stoppage('suspended', ['1'], ends));
  expect(caveat('shoush', 'kahrizak')).toMatch(/^Trains that still run/);
  expect(caveat()).toBeUndefined();
  expect(caveat('tajrish', 'kahrizak')).toBeUndefined();
});
