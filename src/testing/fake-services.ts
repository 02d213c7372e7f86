import { errAsync, okAsync } from 'neverthrow';

/** A clock that starts at an ISO time, in its zone, and follows jest's timers. */
export function clockAt(iso) {
  const [, sign, hours, minutes] = /([+-])(\d\d):(\d\d)$/.exec(iso);
  const ahead = Date.parse(iso) - Date.now();
  return {
    now: () => Date.now() + ahead,
    utcOffsetMinutes: () => Number(`${sign}1`) * (hours * 60 + Number(minutes)),
  };
}

export const fixedLocation = (position) => ({
  askPermission: () => okAsync(),
  readPosition: () => okAsync(position),
});

export const deniedLocation = {
  askPermission: () => errAsync('denied'),
  readPosition: () => errAsync('denied'),
};

/** An ordinary Saturday morning on an English phone. */
export const fakeServices = (overrides = {}) => ({
  clock: clockAt('2027-01-09T08:00:00+03:30'),
  deviceLanguage: 'en',
  location: deniedLocation,
  shareText: jest.fn(() => okAsync('offered')),
  ...overrides,
});
