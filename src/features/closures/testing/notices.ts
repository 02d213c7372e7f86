/** A notice between two times of the tests' Saturday, in the city. */
export const notice = (from, until, fields = {}) => ({
  id: 'works',
  textFa: 'عملیات تعمیر',
  textEn: 'Engineering works',
  validFrom: `2027-01-09T${from}:00+03:30`,
  validUntil: `2027-01-09T${until}:00+03:30`,
  lineIds: [],
  stationIds: [],
  ...fields,
});
