import { act, fireEvent, screen } from 'expo-router/testing-library';

import { stationOf } from '@/features/network/domain/lookup';
import { packPaths } from '@/features/network/domain/paths';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime, renderApp } from '@/testing/render-app';

const { lat, lng } = stationOf(frozenBundle, 'tajrish');

/** 330 m south of Tajrish. */
export const PIN = { lat: 35.80165, lng: 51.43349 };
export const SOUTH_ENTRANCE = { lat: 35.80375, lng: 51.4335 };

/** The frozen bundle with two entrances at Tajrish, and a street through the pin. */
export const withStreets = {
  ...frozenBundle,
  entrances: [{ lat: lat + 0.001, lng }, SOUTH_ENTRANCE].map((at) => ({
    stationId: 'tajrish',
    ...at,
  })),
  streetMap: {
    labelFa: '© نقشه‌کش',
    labelEn: '© Mappers',
    asOf: '2021-08-06',
    areas: [],
    roads: [
      {
        name: 'خیابان آزمون',
        nameEn: 'Test Street',
        paths: {
          primary: packPaths([
            [-0.01, 0.01].map((by) => ({ ...PIN, lng: lng + by })),
          ]),
        },
      },
    ],
  },
};

export const AREA = { x: 0, y: 60, width: 390, height: 560 };

export async function layOutGeoMap() {
  const layOut = (testId, layout) =>
    fireEvent(screen.getByTestId(testId), 'layout', {
      nativeEvent: { layout },
    });
  layOut('map-frame', { width: 390, height: 780 });
  // It takes no touches, which the testing library mistakes for taking no events.
  act(() =>
    screen
      .getByTestId('map-area')
      .props.onLayout({ nativeEvent: { layout: AREA } }),
  );
  await passTime(0);
}

export async function openGeoMap(url, overrides) {
  const opened = await renderApp(url, overrides);
  await layOutGeoMap();
  return opened;
}
