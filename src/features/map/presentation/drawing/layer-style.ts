import { StyleSheet } from 'react-native';

import { movingLayer } from './moving-layer';

/** Holds a drawing, and moves it from its top left corner. */
export const { layerStyle } = StyleSheet.create({
  layerStyle: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    ...movingLayer,
    transformOrigin: 'left top',
    pointerEvents: 'none',
  },
});
