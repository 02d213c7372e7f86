import { withRecent } from './recent-stations';

it('keeps the six newest stations, each once', () => {
  const stored = { stationIds: [...'abcdef'] };
  expect(withRecent(stored, ['x', 'c']).stationIds).toEqual([...'xcabde']);
});
