import { frozenBundle } from '@/testing/frozen-bundle';

import { positionIn } from './coordinates';

test.each([
  '35.7,51.425',
  ' 35.7 ,  51.425\n',
  '35.7 51.425',
  '(35.7, 51.425)',
  '51.425, 35.7',
  '35,7; 51,425',
  '35,7 51,425',
  '\u200f۳۵٫۷، ۵۱٫۴۲۵',
  '۳۵/۷ ۵۱/۴۲۵',
  '35.7° N, 51.425° E',
  `35°42'00.0"N 51°25'30.0"E`,
  '35° 42′ 0″ N, 51° 25.5′ E',
  'geo:35.7,51.425?z=17',
  'geo:0.0,0.0?q=35.7,51.425(Home)',
  'https://www.google.com/maps/@35.7,51.425,17z',
  'https://www.google.com/maps/place/X/@35.1,51.1,9z/data=!8m2!3d35.7!4d51.425',
  'https://www.google.com/maps/search/?api=1&query=35.7%2C51.425',
  'Meet here: https://maps.apple.com/?ll=35.7,51.425&q=Pin',
  'https://www.openstreetmap.org/?mlat=35.7&mlon=51.425#map=9/35.1/51.1',
  'https://www.openstreetmap.org/#map=17/35.7/51.425',
  'https://example.org/location?latitude=35.7&longitude=51.425&zoom=16',
])('%j is a position', (text) => {
  const { lat, lng } = positionIn(frozenBundle, text);
  expect(lat).toBeCloseTo(35.7, 6);
  expect(lng).toBeCloseTo(51.425, 6);
});

test('west and south are negative', () => {
  expect(positionIn(frozenBundle, '33.5 S, 120.25 W')).toEqual({
    lat: -33.5,
    lng: -120.25,
  });
});

test.each([
  '',
  'Tajrish',
  '15 17',
  '35.7',
  'ترمینال ۱ و ۲',
  '135.7, 151.4',
  '35.7, 51.4, 12.5',
  'https://maps.app.goo.gl/a1b2c3',
  `35.7,${' '.repeat(3000)}51.4`,
])('%j is none', (text) => {
  expect(positionIn(frozenBundle, text)).toBeUndefined();
});
