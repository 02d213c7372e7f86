import { fireEvent, screen } from 'expo-router/testing-library';

import { shippedBundle } from '@/features/network/data/shipped-bundle';
import { press } from '@/testing/actions';
import { frozenBundle } from '@/testing/frozen-bundle';
import { renderApp } from '@/testing/render-app';

const total = frozenBundle.stations.length;
const type = (text) =>
  fireEvent.changeText(screen.getByLabelText('Station or street'), text);
const names = () =>
  screen
    .getAllByLabelText(/, Line \d/)
    .map(({ props }) => props.accessibilityLabel.split(', ')[0]);

it('opens with the count, the date and one screenful of rows', async () => {
  await renderApp('/stations');
  expect(screen.getByText(`${total} stations`)).toBeVisible();
  expect(screen.getByText(/^Data updated /)).toBeVisible();
  expect(screen.getAllByLabelText(/, Line \d/).length).toBeLessThan(12);
});

it("reads out a row's name, lines, address and facilities", async () => {
  const { app } = await renderApp('/stations');
  type('Eram-e Sabz');
  await press(
    'Eram-e Sabz, Line 4, Line 5, Eram-e Sabz (approximate address), ' +
      'Restroom, Lift, ATM, Food outlet, Café, Shop',
  );
  expect(app.getPathname()).toBe('/station/eram-e-sabz');
});

it('has no chip for a facility that no station reports', async () => {
  await renderApp('/stations');
  expect(screen.getByRole('checkbox', { name: 'Lift' })).toBeVisible();
  expect(screen.queryByLabelText('Bank Melli ATM')).toBeNull();
});

it('offers to clear a search that finds nothing', async () => {
  await renderApp('/stations');
  type('zzqqxx');
  expect(screen.getByText(/^No station or place matches/)).toBeVisible();
  await press('Clear search');
  expect(screen.getByText(`${total} stations`)).toBeVisible();
  expect(screen.queryByDisplayValue('zzqqxx')).toBeNull();
});

it('blames the filters when they hide a match, and keeps the query', async () => {
  await renderApp('/stations');
  type('Kahrizak');
  await press('Line 3', 'checkbox');
  expect(screen.getByText(/^The filters hide/)).toBeVisible();
  await press('Clear filters');
  expect(screen.getByLabelText(/^Kahrizak, Line 1/)).toBeVisible();
  expect(screen.getByDisplayValue('Kahrizak')).toBeVisible();
});

it('says why a place brings up its station', async () => {
  await renderApp('/stations');
  type('Darband');
  expect(screen.getByText('Nearest to Darband, 1.1 km away')).toBeVisible();
  expect(screen.getByLabelText(/^Tajrish, Nearest to Darband/)).toBeVisible();
});

it('lists what is only similar under a heading, and does not count it', async () => {
  await renderApp('/stations');
  type('Tajrish bowling');
  expect(screen.getByRole('heading', { name: /Similar/ })).toBeVisible();
  expect(screen.getByText(`0 of ${total} stations`)).toBeVisible();
});

it('offers running order for one line, and starts alphabetical', async () => {
  await renderApp('/stations');
  expect(screen.queryByLabelText('Along the line')).toBeNull();
  await press('Line 4', 'checkbox');
  expect(names().slice(0, 2)).toEqual(['Allameh Jafari', 'Bimeh']);

  await press('Along the line', 'radio');
  expect(names().slice(3, 7)).toEqual([
    'Bimeh',
    'Mehrabad Airport 1 & 2',
    'Mehrabad Airport 4 & 6',
    'Meydan-e Azadi',
  ]);
  expect(screen.getByText('Change for Line 5')).toBeVisible();
  expect(screen.getByText('Change trains at Bimeh')).toBeVisible();

  await press('Line 2', 'checkbox');
  expect(screen.queryByLabelText('Along the line')).toBeNull();
  expect(screen.queryByText(/^Change /)).toBeNull();
});

it('takes the query along to Places Search', async () => {
  await renderApp('/stations');
  type('برج میلاد');
  await press('Places');
  expect(screen.getByLabelText('Search places')).toHaveDisplayValue(
    'برج میلاد',
  );
});

it.each([
  ['Resalat Expressway', ['Mosalla', 'Sarsabz']],
  ['Valiasr street', ['Meydan-e Jahad', 'Meydan-e Valiasr']],
])('leads with the stations on %s', async (text, first) => {
  const { app } = await renderApp('/stations', { shippedBundle });
  type(text);
  expect(names().slice(0, 2)).toEqual(first);
  expect(screen.queryByText(/^No exact match/)).toBeNull();
  await press('Show the street on the map');
  expect(app.getPathname()).toBe('/geo-map');
});

it('says that a station is on the street, unless its address does', async () => {
  await renderApp('/stations', { shippedBundle });
  type('Valiasr street');
  expect(screen.getByLabelText(/^Teatr-e Shahr, On Valiasr St/)).toBeVisible();
  expect(screen.getByLabelText(/^Meydan-e Jahad, Line 3/)).toBeVisible();
});

it('lists a line that is typed', async () => {
  await renderApp('/stations');
  type('Line 3');
  expect(screen.getByText(`25 of ${total} stations`)).toBeVisible();
  expect(names()[0]).toBe('Azadegan');
});

it('marks the gaps that a filter leaves along a line', async () => {
  await renderApp('/stations');
  await press('Line 4', 'checkbox');
  await press('Along the line', 'radio');
  expect(screen.queryByText(/not shown$/)).toBeNull();
  await press('ATM', 'checkbox');
  expect(screen.getAllByText(/^\d+ stations? not shown$/)[0]).toBeVisible();
});
