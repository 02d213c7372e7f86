import { fireEvent, screen } from 'expo-router/testing-library';

import { press } from '@/testing/actions';
import { renderApp } from '@/testing/render-app';

jest.mock('@/testing/frozen-bundle', () => {
  const near = { lat: 35.8, lng: 51.43, nearestStationId: 'tajrish' };
  const places = [
    { id: 'a', name: 'بیمارستان شهدا', category: 'medical', distanceM: 240 },
    { id: 'b', name: 'بازار تجریش', category: 'commercial', distanceM: 1500 },
  ].map((place) => ({ ...place, ...near }));
  return {
    frozenBundle: {
      ...require('@/testing/fixtures/frozen-bundle.json'),
      places,
    },
  };
});

const type = (text) =>
  fireEvent.changeText(screen.getByLabelText('Search places'), text);

it('offers all 16 categories, and all of them at once', async () => {
  await renderApp('/places');
  expect(screen.getAllByRole('radio').length).toBe(17);
  expect(screen.getByText('2 places')).toBeVisible();
});

it("gives a place's category, station and distance", async () => {
  const { app } = await renderApp('/places');
  await press('Medical', 'radio');
  expect(screen.getByText('1 place')).toBeVisible();
  expect(screen.getByText('Medical, 240 m from Tajrish station')).toBeVisible();
  await press('Open station');
  expect(app.getPathname()).toBe('/station/tajrish');
});

it('offers every category when the chosen one has no match', async () => {
  await renderApp('/places');
  await press('Medical', 'radio');
  type('بازار');
  expect(screen.getByText('Nothing in this category matches.')).toBeVisible();
  await press('Show all categories');
  expect(screen.getByText('بازار تجریش')).toBeVisible();
});

it("groups a station's places under their categories", async () => {
  await renderApp('/station/tajrish');
  await press('Nearby places', 'tab');
  expect(screen.getByRole('heading', { name: 'Commercial' })).toBeVisible();
  expect(screen.getByText('1.5 km')).toBeVisible();
});
