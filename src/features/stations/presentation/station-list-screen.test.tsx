import { fireEvent, screen } from 'expo-router/testing-library';

import { press } from '@/testing/actions';
import { frozenBundle } from '@/testing/frozen-bundle';
import { renderApp } from '@/testing/render-app';

const total = frozenBundle.stations.length;
const type = (text) =>
  fireEvent.changeText(screen.getByLabelText('Station or street'), text);

it('opens with the count, the date and one screenful of rows', async () => {
  await renderApp('/stations');
  expect(screen.getByText(`${total} stations`)).toBeVisible();
  expect(screen.getByText(/^Data updated /)).toBeVisible();
  expect(screen.getAllByLabelText(/, Line \d/).length).toBe(6);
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
  expect(screen.getByText(/^No station matches/)).toBeVisible();
  await press('Clear search');
  expect(screen.getByText(`${total} stations`)).toBeVisible();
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

it('takes the query along to Places Search', async () => {
  await renderApp('/stations');
  type('برج میلاد');
  await press('Places');
  expect(screen.getByLabelText('Search places')).toHaveDisplayValue(
    'برج میلاد',
  );
});
