import frozen from './fixtures/frozen-bundle.json';

/** A copy of the data that stays put, so that new times break no test. */
export const frozenBundle = frozen;

/** A bundle's date as English screens give it, worked out without the app. */
export const dateOf = ({ meta }: { meta: { publishedAt: string } }) =>
  new Date(meta.publishedAt.slice(0, 10)).toLocaleDateString('en-GB', {
    dateStyle: 'long',
    timeZone: 'UTC',
  });

export const DATA_DATE = dateOf(frozenBundle);

/** An ordinary Saturday morning, where every test's clock starts. */
export const SATURDAY_MORNING = '2027-01-09T08:00:00+03:30';
