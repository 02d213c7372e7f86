import { screen } from 'expo-router/testing-library';

import { shippedBundle } from '@/features/network/data/shipped-bundle';
import { press, typeInto } from '@/testing/actions';
import { renderApp } from '@/testing/render-app';

const VALIASR = /^Valiasr Street, 6 stations, Meydan-e Jahad to Rah Ahan/;
const stations = () =>
  screen
    .queryAllByLabelText(/, Line \d/)
    .map(({ props }) => props.accessibilityLabel.split(', ')[0]);

async function typeTo(text) {
  const rendered = await renderApp('/plan', { shippedBundle });
  await typeInto('To', text);
  return rendered;
}

it('narrows a street to one of its stations', async () => {
  await typeTo('Valiasr street');
  await press(VALIASR);
  expect(stations()).toEqual([
    'Meydan-e Jahad',
    'Meydan-e Valiasr',
    'Teatr-e Shahr',
    'Moniriyeh',
    'Mahdiyeh',
    'Rah Ahan',
  ]);
  await press(/^Moniriyeh, Line 3/);
  expect(screen.getByLabelText('To')).toHaveDisplayValue('Moniriyeh');
});

it('closes a street when it is pressed again, or the text changes', async () => {
  await typeTo('Valiasr street');
  await press(VALIASR);
  await press(VALIASR);
  expect(screen.queryByLabelText('On the map')).toBeNull();
  await press(VALIASR);
  await typeInto('To', 'Valiasr stree');
  expect(screen.queryByLabelText('On the map')).toBeNull();
});

it('opens a street on the map', async () => {
  const { app } = await typeTo('Valiasr street');
  await press(VALIASR);
  await press('On the map');
  expect(app.getPathname()).toBe('/geo-map');
  expect(app.getSearchParams().street).toBe('خیابان ولیعصر');
});

it('names pasted coordinates after their street', async () => {
  await typeTo('35.7045, 51.4058');
  expect(screen.getByText('Pin near Valiasr Street')).toBeVisible();
  await typeInto('To', '32.6539, 51.666');
  expect(screen.getByText(/far from every station/)).toBeVisible();
});
