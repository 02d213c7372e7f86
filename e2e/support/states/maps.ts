/** The street map and the schematic. */
export const STATES = [];
