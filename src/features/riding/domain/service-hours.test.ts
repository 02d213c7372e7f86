import { serviceHoursOf } from './service-hours';

const line = { id: 'red', stationIds: ['a', 'b', 'c'] };
const trains = (stops, SAT_WED, lineId = 'red') => ({
  lineId,
  stationIds: [...stops],
  starts: { SAT_WED, THU: [], FRI_HOL: [] },
});
const timetable = [
  trains('abc', [330, 1320]),
  trains('ac', [320, 540]),
  trains('ab', [300, 1380]),
  trains('cba', [340, 1450]),
  trains('ba', [290]),
  trains('abc', [200], 'blue'),
];

it('counts expresses and trains past midnight, but none that run part of the line', () => {
  expect(serviceHoursOf({ timetable }, line, 'SAT_WED')).toEqual([
    { fromStationId: 'a', first: 320, last: 1320 },
    { fromStationId: 'c', first: 340, last: 1450 },
  ]);
});

it('has no hours on a day without trains', () => {
  expect(serviceHoursOf({ timetable }, line, 'FRI_HOL')).toEqual([]);
});
