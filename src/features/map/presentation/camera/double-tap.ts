export const DOUBLE_TAP = { ms: 280, distance: 40, zoom: 2 };
