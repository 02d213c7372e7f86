import { regionAround } from './framing';

const [west, middle, east] = [51, 51.4, 51.5].map((lng) => ({ lat: 35, lng }));

it('centres on a lone station, at street scale', () => {
  expect(regionAround([middle])).toEqual({
    latitude: 35,
    longitude: 51.4,
    latitudeDelta: 0.01,
    longitudeDelta: 0.01,
  });
});

it('holds a whole network with a margin', () => {
  const { longitude, longitudeDelta } = regionAround([west, middle, east]);
  expect(longitude).toBe(51.25);
  expect(longitudeDelta).toBeCloseTo(0.6);
});
