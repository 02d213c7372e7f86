import type { ViewStyle } from 'react-native';

/** How far past the screen the map is drawn. Android pays for it in bitmap. */
export const OVERSCAN = 210;

export const movingLayer: ViewStyle = {};

/** Going live would make each of the map's native views a second time. */
export const IS_STILL_FIRST: boolean = false;
