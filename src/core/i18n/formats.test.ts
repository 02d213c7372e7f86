import { formatsIn } from './formats';
import { stringsIn } from './strings';

const { en, fa } = formatsIn;

it('writes Solar Hijri dates in Persian and Gregorian ones in English', () => {
  expect(fa.date('2027-01-06')).toBe('۱۶ دی ۱۴۰۵');
  expect(fa.date('2027-03-21')).toBe('۱ فروردین ۱۴۰۶');
  expect(en.date('2027-01-06T00:00:00+03:30')).toBe('6 January 2027');
});

it('writes a time past midnight as a wall clock has it', () => {
  expect(en.time(1450)).toBe('00:10');
  expect(fa.time(485)).toBe('۰۸:۰۵');
});

it('writes durations and distances in the unit that suits them', () => {
  expect([48, 60, 69].map(en.duration)).toEqual(['48 min', '1 h', '1 h 9 min']);
  expect([234, 996].map(en.distance)).toEqual(['230 m', '1 km']);
  expect(fa.distance(5240)).toBe('۵٫۲ کیلومتر');
});

it('leaves inserted text as it is, isolated when in the other script', () => {
  const name = '<b>7 $t(back) {{name}}';
  expect(stringsIn('fa', 'common')('holidayToday', { name })).toBe(
    `امروز تعطیل است: \u2068${name}\u2069`,
  );
});

it('names a day by its weekday, in the calendar of each language', () => {
  expect(formatsIn.en.day('2027-01-09')).toBe('Saturday 9 January');
  expect(formatsIn.fa.day('2027-01-09')).toBe('شنبه ۱۹ دی');
});
