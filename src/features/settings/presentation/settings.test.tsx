import { screen } from 'expo-router/testing-library';

import { memoryStorage } from '@/core/storage/testing/memory-storage';
import { press, restartApp } from '@/testing/actions';
import { passTime, renderApp } from '@/testing/render-app';

it('says that a build with no feed has no update source', async () => {
  await renderApp('/settings');
  expect(screen.getByText('This build has no update source.')).toBeVisible();
  expect(screen.getByText(/^App version 1\.0\.0/)).toBeVisible();
});

it('paints nothing before it knows the chosen language', async () => {
  const { services } = await renderApp('/settings');
  await press('فارسی', 'radio');
  expect(screen.getByText(/^نسخهٔ برنامه ۱\.۰\.۰/)).toBeVisible();

  const { getItem } = services.storage;
  services.storage.getItem = (key) =>
    new Promise((resolve) => setTimeout(() => resolve(getItem(key)), 500));
  await restartApp('/settings', services);
  expect(screen.queryByText(/./)).toBeNull();
  await passTime(500);
  expect(screen.getByText('زبان')).toBeVisible();
});

it('opens on the shipped data when storage never answers', async () => {
  const getAllKeys = () => new Promise(() => {});
  await renderApp('/settings', { storage: { ...memoryStorage(), getAllKeys } });
  await passTime(3000);
  expect(screen.getByText(/^Data updated/)).toBeVisible();
});
