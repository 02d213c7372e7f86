import { LANGUAGES } from '@/core/domain/language';
import { stoppagesByService } from '@/features/closures/domain/stoppage';
import { frozenBundle } from '@/testing/frozen-bundle';

import { diagramOf } from './diagram';
import { distanceBetween, grown, scaled } from './geometry';
import { networkScene } from './network-scene';
import { nameCollisions } from './testing/collisions';
import { digitsOf, withMinutes } from './with-minutes';
import { withShut } from './with-shut';

const diagram = diagramOf(frozenBundle);
const sceneAt = (scale, language = 'en') =>
  networkScene(diagram, { scale, language, textScale: 1, viewportWidth: 390 });

describe.each(LANGUAGES)('travel times in %s', (language) => {
  const minutes = new Map(diagram.stops.map((s, at) => [s.station.id, at]));

  test.each([2.3, 3.3, 6, 18])(
    'at scale %d move and cover no name',
    (scale) => {
      const plain = sceneAt(scale, language);
      const { labels, dots, minuteMarks } = withMinutes(plain, minutes);
      expect(labels).toBe(plain.labels);
      expect(dots.length + minuteMarks.length).toBe(plain.dots.length);
      expect(minuteMarks.length).toBeGreaterThan(scale < 6 ? 60 : 135);
      const pillEnds = minuteMarks.flatMap(({ x, y, width, height }) =>
        [-1, 1].map((side) => ({
          id: 'minutes',
          x: x + (side * (width - height)) / 2,
          y,
          radius: height / 2,
        })),
      );
      const letters = labels.map((one) => ({
        ...one,
        box: grown(one.box, -1.1),
      }));
      expect(
        nameCollisions({
          labels: letters,
          strokes: [],
          dots: [],
          badges: pillEnds,
        }),
      ).toEqual([]);
    },
  );
});

test('digits run left to right inside their pill, in Persian too', () => {
  const mark = { x: 100, y: 0, width: 22.6, minutes: 203, fontSize: 10 };
  const digits = digitsOf(mark, 'fa');
  expect(digits.map(({ digit }) => digit)).toEqual(['۲', '۰', '۳']);
  expect(digits.map(({ x }) => x)).toEqual(
    digits.map(({ x }) => x).sort((a, b) => a - b),
  );
  expect(digits[0].x).toBeGreaterThan(mark.x - mark.width / 2);
});

describe('what is shut', () => {
  const scene = sceneAt(10);
  const dotOf = (id) => scaled(diagram.stopOf(id), 10);
  const shutAt = (time, closure) =>
    withShut(
      scene,
      diagram,
      {
        closures: closure && [
          { lineIds: [], stationIds: [], from: 600, until: 700, ...closure },
        ],
      },
      time,
    );

  test('a closed station is crossed out from the first minute to the last', () => {
    const closure = { effect: 'closed', stationIds: ['teatr-e-shahr'] };
    expect([599, 600, 699, 700].map((t) => shutAt(t, closure).crosses)).toEqual(
      [
        undefined,
        [dotOf('teatr-e-shahr')],
        [dotOf('teatr-e-shahr')],
        undefined,
      ],
    );
  });

  test('one line’s platforms are crossed on its track, beside the open dot', () => {
    const stationIds = ['teatr-e-shahr'];
    const { crosses } = shutAt(600, {
      effect: 'closed',
      stationIds,
      lineIds: ['4'],
    });
    expect(crosses).toHaveLength(1);
    expect(crosses[0].y).toBe(dotOf('teatr-e-shahr').y);
    expect(distanceBetween(crosses[0], dotOf('teatr-e-shahr'))).toBeCloseTo(11);
  });

  test('a line that a special service cancels is broken from end to end', () => {
    const service = {
      id: 'day',
      effect: 'replaces',
      lineIds: ['7'],
      timetable: [],
      fromDate: '2027-01-09',
      untilDate: '2027-01-09',
    };
    const closures = stoppagesByService(service, '2027-01-09');
    const { gaps, crosses } = withShut(scene, diagram, { closures }, 600);
    expect(
      gaps.map(({ points }) => points.flatMap((p) => p.stationId ?? [])),
    ).toEqual([diagram.trackOf('7').line.stationIds]);
    expect(crosses).toHaveLength(1);
  });

  test('a suspension breaks its stretch, and leaves its two stations open', () => {
    const stationIds = ['shahid-sadr', 'tajrish'];
    const closure = { effect: 'suspended', lineIds: ['1'], stationIds };
    const { gaps, crosses } = shutAt(600, closure);
    expect(gaps.map(({ points }) => points.map((p) => p.stationId))).toEqual([
      ['tajrish', 'gheytariyeh', 'shahid-sadr'],
    ]);
    expect(crosses).toHaveLength(1);
    expect(stationIds.map(dotOf)).not.toContainEqual(crosses[0]);
  });
});
