import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { shippedBundle } from '@/features/network/data/shipped-bundle';
import { press, typeInto } from '@/testing/actions';
import firstRelease from '@/testing/fixtures/first-release-bundle.json';
import { renderApp } from '@/testing/render-app';

const type = (text) => typeInto('Search places', text);

it('opens on the sights, and offers all 16 categories', async () => {
  await renderApp('/places');
  expect(screen.getAllByRole('radio').length).toBe(18);
  expect(screen.getByRole('radio', { name: 'Sights' })).toBeChecked();
  expect(screen.getByText('Azadi Tower')).toBeVisible();
  expect(screen.getByText('برج آزادی')).toBeVisible();
});

it('searches every category until one is chosen', async () => {
  const { app } = await renderApp('/places');
  await type('Ebn-e Sina Hospital');
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  expect(screen.getByText('Medical, 590 m from Sadeghiyeh')).toBeVisible();
  await press('Open station');
  expect(app.getPathname()).toBe('/station/sadeghiyeh');
});

it('routes to Golestan Palace, and keeps its name', async () => {
  await renderApp('/places?q=Golestan palace');
  await press('Route to here');
  expect(screen.getByLabelText('To')).toHaveDisplayValue(/Panzdah-e Khordad/);
  expect(screen.getByText(/Golestan Palace/)).toBeVisible();
});

it("opens a place in the phone's maps app", async () => {
  await renderApp('/places?q=Golestan palace');
  await press('Open in maps app');
  expect(Linking.openURL.mock.lastCall[0]).toContain('35.67972,51.42028');
});

it('says that results are only similar to a place it lacks', async () => {
  await renderApp('/places?q=Golestan bowling');
  expect(screen.getByText('0 places')).toBeVisible();
  expect(screen.getByRole('heading', { name: /Similar/ })).toBeVisible();
});

it('offers every category when the chosen one has no match', async () => {
  await renderApp('/places');
  await press('Military', 'radio');
  await type('Tochal');
  expect(screen.getByText('Nothing in this category matches.')).toBeVisible();
  await press('Show all categories');
  expect(screen.getByText('Tochal Cable Car')).toBeVisible();
});

it('shows Persian names alone when the data has no English ones', async () => {
  await renderApp('/places', { shippedBundle: firstRelease });
  expect(screen.getByText('881 places')).toBeVisible();
  expect(screen.queryByLabelText('Sights')).toBeNull();
  await type('Milad hospital');
  expect(screen.getAllByText('بیمارستان میلاد').length).toBe(1);
});

it.each(['medical', 'درمانی'])('lists the category "%s"', async (text) => {
  await renderApp('/places');
  await type(text);
  expect(screen.getByText('134 places')).toBeVisible();
});

it('routes to an airport that is only a station', async () => {
  await renderApp('/places?q=فرودگاه امام');
  await press('Route to here');
  expect(screen.getByLabelText('To')).toHaveDisplayValue(/Khomeini Airport/);
});

it("offers a street's stations", async () => {
  await renderApp('/places?q=Valiasr street', { shippedBundle });
  await press('Its stations');
  await press('Route to here');
  expect(screen.getByLabelText('To')).toHaveDisplayValue(/Meydan-e Jahad/);
});

it('opens as usual at the id of a place that the data has lost', async () => {
  await renderApp('/places?id=gone');
  expect(screen.getByText('Azadi Tower')).toBeVisible();
});
