/** A browser paints only the tiles it needs, so it can draw further ahead. */
export const OVERSCAN = 600;
/** What is off screen is for panning, so the map opens without it. */
export const OPENING_OVERSCAN = 0;

/** Has the compositor move the map, with no repaint. */
export const movingLayer = { willChange: 'transform' };

export const IS_STILL_FIRST = true;
