import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { memoryStorage } from '@/core/storage/testing/memory-storage';
import { screenPointOf } from '@/features/map/domain/camera';
import { diagramOf } from '@/features/map/domain/diagram';
import { openingView } from '@/features/map/domain/framing';
import { press } from '@/testing/actions';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime, renderApp } from '@/testing/render-app';

export const HIDDEN = { includeHiddenElements: true };
export const sheetTitle = () => screen.queryByRole('heading')?.props.children;

export async function openMap(overrides) {
  const { app } = await renderApp('/', overrides);
  fireEvent(screen.getByTestId('map-screen'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 780 } },
  });
  await passTime(0);
  return app;
}

export async function find(query, suggestion) {
  fireEvent.changeText(screen.getByLabelText('Station or place'), query);
  await press(suggestion);
  await passTime(500);
}

export const tap = async (at) => {
  act(() => fireGestureHandler(getByGestureTestId('map-tap'), [at]));
  await passTime(1000);
};

export function tapStation(id) {
  const diagram = diagramOf(frozenBundle);
  const area = { left: 0, top: 68, right: 390, bottom: 724 };
  return tap(screenPointOf(openingView(diagram, area), diagram.stopOf(id)));
}

/** A device on which the rider avoids a station on the tests' Saturday. */
export const avoiding = (stationId) =>
  memoryStorage({
    [`avoided-stations/${stationId}`]: JSON.stringify({
      format: 1,
      record: { stationId, date: '2027-01-09' },
    }),
  });
