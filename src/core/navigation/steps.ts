import type { useNavigationContainerRef } from 'expo-router';

import { arrangementOf, isOvergrown, type Arrangement } from './arrangement';
import { endingAt, followed, type Trail, type Visit } from './trail';

export type Navigation = ReturnType<typeof useNavigationContainerRef>;

/** Something open over a screen: a sheet, a dialog or a list. */
export interface Layer {
  close(): void;
}

/** All that Back can undo: the open layers, and under them the visits. */
export interface Steps {
  trail(): Trail;
  layers(): readonly Layer[];
  /** Gives the function that takes it off again. */
  addLayer(layer: Layer): () => void;
  /** Undoes one step. False when there is none, and the app may be left. */
  undo(): boolean;
  returnTo(visit: Visit): void;
  /** Follows the navigators, and reports each change, until it is told to stop. */
  follow(onChange: () => void, firstDepth?: number): () => void;
}

export function createSteps(navigation: Navigation): Steps {
  let trail: Trail = [];
  let layers: readonly Layer[] = [];
  let report = (): void => {};

  function arrange(arrangement: Arrangement): void {
    navigation.resetRoot(arrangement);
  }

  function returnTo(visit: Visit): void {
    trail = endingAt(trail, visit);
    arrange(visit.arrangement);
  }

  return {
    trail: () => trail,
    layers: () => layers,
    returnTo,

    addLayer(layer) {
      layers = [...layers, layer];
      report();
      return () => {
        layers = layers.filter((other) => other !== layer);
        report();
      };
    },

    undo() {
      const layer = layers.at(-1);
      const previous = trail.at(-2);
      if (layer) layer.close();
      else if (previous) returnTo(previous);
      // A screen opened from a link has the map behind it, though never visited.
      else if (navigation.canGoBack()) navigation.goBack();
      else return false;
      return true;
    },

    follow(onChange, firstDepth = 0) {
      report = onChange;
      let action = '';
      function record(): void {
        const state = navigation.getRootState();
        const arrangement = arrangementOf(state);
        trail =
          trail.length === 0
            ? [{ depth: firstDepth, arrangement }]
            : followed(trail, arrangement, action);
        if (isOvergrown(state)) arrange(arrangement);
        report();
      }
      record();
      const stops = [
        navigation.addListener('state', record),
        navigation.addListener('__unsafe_action__', ({ data }) => {
          action = data.action.type;
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
