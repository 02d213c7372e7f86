import type { ViewStyle } from 'react-native';

/** How far past the screen the map is drawn. Android pays for it in bitmap. */
export const OVERSCAN = 210;

export const movingLayer: ViewStyle = {};
