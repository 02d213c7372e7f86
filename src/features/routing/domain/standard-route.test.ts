import { atStation, routerFor } from './router';
import { shuttle, smallNetwork, trains } from './testing/small-network';

function routeOf(bundle, fromStationId, toStationId) {
  const { minutes, journey } = routerFor(bundle).standardRoute({
    from: atStation(fromStationId),
    to: atStation(toStationId),
    day: { dayType: 'SAT_WED' },
    when: { kind: 'leaveAt', time: 480 },
  });
  return { minutes, lines: journey.legs.map(({ lineId }) => lineId).join(' ') };
}

test('the first boarding is free, and a change costs the walk plus 3', () => {
  const bundle = smallNetwork({ red: 'a 5 x', blue: 'x 6 z' });
  expect(routeOf(bundle, 'a', 'x').minutes).toBe(5);
  expect(routeOf(bundle, 'a', 'z').minutes).toBe(5 + 4 + 3 + 6);
});

test('a walk may take longer one way than the other', () => {
  const bundle = smallNetwork({ red: 'a 5 x', blue: 'x 6 z' }, (transfer) =>
    transfer.fromLineId === 'red' ? 1 : 8,
  );
  expect(routeOf(bundle, 'a', 'z').minutes).toBe(15);
  expect(routeOf(bundle, 'z', 'a').minutes).toBe(22);
});

test.each([
  [22, 'direct'],
  [23, 'red blue'],
])('beside a 20-minute change, a direct %i minutes gives %s', (ride, lines) => {
  const bundle = smallNetwork({
    direct: `a ${ride} z`,
    red: 'a 6 x',
    blue: 'x 7 z',
  });
  expect(routeOf(bundle, 'a', 'z').lines).toBe(lines);
});

test('of three routes 2 minutes apart each, the middle one wins', () => {
  const bundle = smallNetwork({
    direct: 'a 24 z',
    red: 'a 7 x',
    blue: 'x 8 z',
    first: 'a 2 p',
    second: 'p 2 q',
    third: 'q 2 z',
  });
  expect(routeOf(bundle, 'a', 'z')).toEqual({ minutes: 22, lines: 'red blue' });
});

test('reaching a station later on the right line beats reaching it first', () => {
  const bundle = smallNetwork({ quick: 'a 2 x', through: 'a 5 x 5 z' });
  expect(routeOf(bundle, 'a', 'z')).toEqual({ minutes: 10, lines: 'through' });
});

test('an edge is the upper median of the ordinary Saturday-to-Wednesday trains', () => {
  const bundle = smallNetwork({
    red: [
      ...shuttle('a 5 z', '08:00 09:00'),
      trains('a 7 z', '10:00 11:00'),
      trains('a 1 z', '12:00 13:00 14:00', { express: true }),
      trains('a 2 z', { THU: '12:00 13:00 14:00' }),
    ],
  });
  expect(routeOf(bundle, 'a', 'z').minutes).toBe(7);
  expect(routeOf(bundle, 'z', 'a').minutes).toBe(5);
});
