import { fireEvent, screen } from 'expo-router/testing-library';

import { memoryStorage } from '@/core/storage/testing/memory-storage';
import { press, restartApp } from '@/testing/actions';
import { clockAt } from '@/testing/fake-services';
import firstRelease from '@/testing/fixtures/first-release-records.json';
import { passTime, renderApp } from '@/testing/render-app';

it('says that a build with no feed has no update source', async () => {
  await renderApp('/settings');
  expect(screen.getByText('This build has no update source.')).toBeVisible();
  expect(screen.queryByText(/notices arrive/)).toBeNull();
  expect(screen.getByText(/^App version 1\.0\.0/)).toBeVisible();
});

it('keeps the city’s time through a restart, until Settings undoes it', async () => {
  const clock = clockAt('2027-01-09T08:52:00+00:00');
  const { services } = await renderApp('/timetable/tajrish', { clock });
  expect(screen.getByText('It is 12:22 in Tehran.')).toBeVisible();
  expect(screen.queryByText(/^(in \d|now$)/)).toBeNull();
  await press('Use Tehran time');

  await restartApp('/timetable/tajrish', services);
  expect(screen.getByText('Using Tehran time: 12:22.')).toBeVisible();
  expect(screen.getByText(/^(in \d+ min|now)$/)).toBeVisible();
  await restartApp('/settings', services);
  await press('Use Tehran time', 'switch');
  await restartApp('/timetable/tajrish', services);
  expect(screen.getByText('It is 12:22 in Tehran.')).toBeVisible();
});

it('counts each quick tap on extra minutes, beside the first release’s settings', async () => {
  const storage = memoryStorage({
    'settings/current': firstRelease['settings/current'],
  });
  await renderApp('/settings', { storage });
  await press('یک دقیقه کمتر');
  const more = screen.getByLabelText('یک دقیقه بیشتر');
  [more, more, more].forEach((button) => fireEvent.press(button));
  await passTime(50);
  expect(screen.getByText('۳ دقیقه')).toBeVisible();
  expect(
    JSON.parse(storage.items.get('settings/current')).record,
  ).toMatchObject({
    language: 'fa',
    lastCheckAt: '2027-01-08T04:30:00.000Z',
    extraMinutes: 3,
  });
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
