import { frozenBundle } from '@/testing/frozen-bundle';

import { answerLines } from './answer-lines';

async function answersTo(...chunks) {
  const answers = [];
  for await (const line of answerLines(
    { bundle: frozenBundle, notices: [] },
    chunks,
  )) {
    answers.push(JSON.parse(line));
  }
  return answers;
}
const ask = async (request) => (await answersTo(JSON.stringify(request)))[0];

const trip = { from: 'tajrish', to: 'baharestan', day: 'SAT_WED' };

test('plan gives the standard route with its legs', async () => {
  expect(await ask({ plan: { ...trip, at: '08:00' } })).toMatchObject({
    minutes: 48,
    transfers: 1,
    stops: 17,
    arrive: '08:49',
    legs: [
      { line: '1', from: 'tajrish', towards: 'kahrizak', depart: '08:00' },
      { line: '2', to: 'baharestan', towards: 'farhangsara', express: false },
    ],
  });
});

test('with no train left, plan keeps its legs and earliest has none', async () => {
  const late = { ...trip, at: '23:55' };
  const untimed = { depart: null, arrive: null };
  expect(await ask({ plan: late })).toMatchObject({
    arrive: null,
    legs: [untimed, untimed],
  });
  expect(await ask({ earliest: late })).toMatchObject({
    arrive: null,
    legs: [],
  });
});

test('earliest may beat the standard route', async () => {
  const earliest = {
    from: 'golshahr',
    to: 'chitgar',
    day: 'SAT_WED',
    at: '05:35',
  };
  expect((await ask({ earliest })).arrive).toBe('06:34');
});

test.each([
  [undefined, '21:30'],
  ['08:49', '08:00'],
  ['04:00', null],
])('latest by %s leaves at %s', async (by, leave) => {
  expect(await ask({ latest: { ...trip, by } })).toEqual({ leave });
});

test('a date picks its day type', async () => {
  const onFriday = await ask({
    plan: { ...trip, day: 'FRI_HOL', at: '08:00' },
  });
  const dated = { ...trip, day: undefined, date: '2027-01-08', at: '08:00' };
  expect(await ask({ plan: dated })).toEqual(onFriday);
  expect(onFriday.arrive).not.toBe('08:49');
});

test('plan adds the extra minutes, and goes round an avoided change', async () => {
  const plan = { ...trip, at: '08:00' };
  expect((await ask({ plan: { ...plan, extraMinutes: 5 } })).minutes).toBe(53);
  const { legs, arrive } = await ask({
    plan: { ...plan, avoid: ['imam-khomeini'] },
  });
  expect(legs.map(({ to }) => to)).toEqual([
    'darvazeh-dolat',
    'darvazeh-shemiran',
    'baharestan',
  ]);
  expect(arrive).not.toBeNull();
});

test('station, nearest and search find a station', async () => {
  const { id, nameEn, lat, lng } = await ask({ station: 'tajrish' });
  expect(await ask({ nearest: { lat, lng } })).toEqual({
    station: id,
    metres: 0,
  });
  expect((await ask({ search: nameEn })).stations[0]).toBe('tajrish');
});

test.each([
  ['{', /^Not JSON/],
  ['', /^Not JSON/],
  ['null', /one of: plan/],
  ['{"constructor":1}', /one of: plan/],
  ['{"search":"a","station":"b"}', /one of: plan/],
  ['{"station":"atlantis"}', /no station "atlantis"/],
  ['{"nearest":{"lat":91,"lng":0}}', /^nearest\.lat/],
  [JSON.stringify({ plan: { ...trip, at: '8:60' } }), /^plan\.at: .*HH:MM/],
  [
    JSON.stringify({ plan: { ...trip, day: 'MON', at: '08:00' } }),
    /^plan\.day/,
  ],
  [JSON.stringify({ latest: { ...trip, at: '08:00' } }), /"at"/],
  [JSON.stringify({ latest: { ...trip, to: 'tajrish' } }), /are the same/],
  [
    JSON.stringify({ latest: { ...trip, day: undefined } }),
    /one of day and date/,
  ],
  [
    JSON.stringify({ latest: { ...trip, date: '2027-01-08' } }),
    /one of day and date/,
  ],
  [
    JSON.stringify({ latest: { ...trip, date: '2027-02-30' } }),
    /^latest\.date/,
  ],
  [
    JSON.stringify({ latest: { ...trip, avoid: ['atlantis'] } }),
    /no station "atlantis"/,
  ],
  [
    JSON.stringify({ latest: { ...trip, extraMinutes: -1 } }),
    /^latest\.extraMinutes/,
  ],
])(
  '%s is an error, and the next line is still answered',
  async (line, cause) => {
    const [wrong, next] = await answersTo(`${line}\n{"station":"tajrish"}\n`);
    expect(wrong).toEqual({ error: expect.stringMatching(cause) });
    expect(next.id).toBe('tajrish');
  },
);

test('lines may span chunks, end in CRLF, or be too long to keep', async () => {
  const long = 'x'.repeat(6000);
  expect(
    await answersTo(
      '{"stat',
      `ion":"karaj"}\r\n${long}`,
      long,
      `${long}\n{"station":"saadi"}`,
    ),
  ).toMatchObject([
    { id: 'karaj' },
    { error: 'The line is over 10000 characters long' },
    { id: 'saadi' },
  ]);
});
