/** Data updates and notifications. */
export const STATES = [];
