import { frozenBundle } from '@/testing/frozen-bundle';

import { diagramOf } from './diagram';
import { distanceBetween, distanceToSegment } from './geometry';
import { gridPointOfRider } from './rider-position';

const diagram = diagramOf(frozenBundle);
const legs = [{ lineId: '1' }, { lineId: '1-parand' }];
const riderAt = (position) => gridPointOfRider(diagram, legs, position);
const away = (point, id) => distanceBetween(point, diagram.stopOf(id));

test('a rider at a station is on its dot', () => {
  expect(away(riderAt({ stationId: 'qolhak' }), 'qolhak')).toBe(0);
});

test('the share counts from the station left, in either direction', () => {
  const up = { stationId: 'gheytariyeh', nextStationId: 'tajrish' };
  const rider = riderAt({ ...up, share: 0.25 });
  expect(away(rider, 'tajrish')).toBeCloseTo(3 * away(rider, 'gheytariyeh'));
});

test('between stations the rider follows the bends of the track', () => {
  const { line, points } = diagram.trackOf('1-parand');
  const [stationId, nextStationId] = [line.stationIds[0], 'parand'];
  const rider = riderAt({ stationId, nextStationId });
  const gaps = points
    .slice(1)
    .map((to, at) => distanceToSegment(rider, points[at], to));
  expect(Math.min(...gaps)).toBeCloseTo(0);
});
