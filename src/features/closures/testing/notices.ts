import { notice as allDay } from '../../updates/testing/releases';

/** A notice between two times of the tests' Saturday, as the app reads it. */
export const notice = (from, until, fields = {}) =>
  allDay('works', {
    textEn: 'Engineering works',
    validFrom: `2027-01-09T${from}:00+03:30`,
    validUntil: `2027-01-09T${until}:00+03:30`,
    lineIds: [],
    stationIds: [],
    ...fields,
  });

/** A special service that cancels some lines, by default on that Saturday. */
export const cancellation = (lineIds, fields = {}) => ({
  id: 'renewal',
  labelEn: 'Track renewal',
  labelFa: 'نوسازی ریل',
  fromDate: '2027-01-09',
  untilDate: '2027-01-09',
  effect: 'replaces',
  lineIds,
  timetable: [],
  ...fields,
});
