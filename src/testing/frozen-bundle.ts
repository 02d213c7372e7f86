import frozen from './fixtures/frozen-bundle.json';

/** A copy of the data that stays put, so that new times break no test. */
export const frozenBundle = frozen;
