import { screen } from 'expo-router/testing-library';

import { renderApp } from '@/testing/render-app';

it('says in Persian that an unknown page does not exist', async () => {
  await renderApp('/nowhere', { deviceLanguage: 'fa' });
  expect(screen.getByText('این صفحه وجود ندارد.')).toBeVisible();
});
