import { frozenBundle as bundle } from '@/testing/frozen-bundle';

import { lineStrip, withGaps } from './line-strip';
import { NO_FILTER, passesFilter } from './station-filter';

const idsOf = (stops) => stops.map(({ station }) => station.id);
const withBranch = (stationIds) => ({
  ...bundle,
  lines: bundle.lines.map((line) =>
    line.id === '5-hashtgerd' ? { ...line, stationIds } : line,
  ),
});

it.each([1, 2, 3, 4, 5, 6, 7])('has each station of line %i once', (number) => {
  const filter = { ...NO_FILTER, lineNumbers: [number] };
  const onLine = bundle.stations.filter((station) =>
    passesFilter(bundle, station, filter),
  );
  expect(idsOf(lineStrip(bundle, number)).sort()).toEqual(
    onLine.map(({ id }) => id).sort(),
  );
});

it('puts a branch after its junction, with the main line running past', () => {
  const end = lineStrip(bundle, 1).slice(-6);
  expect(
    end.map(({ station, rail, branch }) => [
      station.id,
      rail.isBelow,
      branch?.hasMainLineBeside,
    ]),
  ).toEqual([
    ['shahed', true, undefined],
    ['shahr-e-aftab', true, true],
    ['imam-khomeini-airport', true, true],
    ['parand', false, true],
    ['haram-e-motahhar', true, undefined],
    ['kahrizak', false, undefined],
  ]);
});

it('leads a branch away from the main line, whichever way it is listed', () => {
  const inward = withBranch(['hashtgerd', 'fakhrizadeh', 'golshahr']);
  const end = lineStrip(inward, 5).slice(-3);
  expect(idsOf(end)).toEqual(['golshahr', 'fakhrizadeh', 'hashtgerd']);
  expect(end[0].isJunction).toBe(true);
  expect(end[1].branch.hasMainLineBeside).toBe(false);
});

it('puts a branch that does not meet the main line last, and whole', () => {
  const end = lineStrip(withBranch(['fakhrizadeh', 'hashtgerd']), 5).slice(-3);
  expect(end.map(({ rail }) => [rail.isAbove, rail.isBelow])).toEqual([
    [true, false],
    [false, true],
    [true, false],
  ]);
});

it('names the other lines at an interchange, and never its own', () => {
  const changes = lineStrip(bundle, 5)
    .filter((stop) => stop.changes.length > 0)
    .map((stop) => [stop.station.id, ...stop.changes.map(({ id }) => id)]);
  expect(changes).toEqual([
    ['sadeghiyeh', '2'],
    ['eram-e-sabz', '4'],
  ]);
});

it.each([1, 2, 3, 4, 5, 6, 7])(
  'marks every station of line %i that the ATM filter hides, where it was',
  (number) => {
    const stops = lineStrip(bundle, number);
    const hasAtm = ({ facilityCodes }) => facilityCodes.includes('atm');
    const rows = withGaps(stops, new Set(bundle.stations.filter(hasAtm)));
    expect(
      rows.flatMap(({ hidden, station, line }) =>
        hidden ? Array(hidden).fill(line.id) : station.id,
      ),
    ).toEqual(
      stops.map(({ station, line }) => (hasAtm(station) ? station : line).id),
    );
  },
);
