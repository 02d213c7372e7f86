/** Settings, and the pages that it leads to. */
export const STATES = [];
