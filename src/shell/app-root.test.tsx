import { screen } from 'expo-router/testing-library';

import { press } from '@/testing/actions';
import { frozenBundle } from '@/testing/frozen-bundle';
import { renderApp } from '@/testing/render-app';

it('says in Persian that an unknown page does not exist', async () => {
  await renderApp('/nowhere', { deviceLanguage: 'fa' });
  expect(screen.getByText('این صفحه پیدا نشد.')).toBeVisible();
});

it('offers another try when a screen throws, and keeps the tabs', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const bundle = { ...frozenBundle, facilities: null };
  await renderApp('/stations', { shippedBundle: bundle });
  expect(
    screen.getByText('Something went wrong on this screen.'),
  ).toBeVisible();
  expect(screen.getByRole('button', { name: 'Plan' })).toBeVisible();

  bundle.facilities = frozenBundle.facilities;
  await press('Try again');
  expect(screen.getByText('145 stations')).toBeVisible();
  logged.mockRestore();
});
