import type { ViewStyle } from 'react-native';

/** How far past the screen the map is drawn. Android pays for it in bitmap. */
export const OVERSCAN = 210;
/** Drawing twice would cost more than this margin does. */
export const OPENING_OVERSCAN: number = OVERSCAN;

export const movingLayer: ViewStyle = {};

/** Going live would make each of the map's native views a second time. */
export const IS_STILL_FIRST: boolean = false;
