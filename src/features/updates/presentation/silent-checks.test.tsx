import { act, screen } from 'expo-router/testing-library';

import { press } from '@/testing/actions';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime, renderApp } from '@/testing/render-app';

import { leaveApp, returnToApp } from '../testing/app-state';
import { fakeFeed } from '../testing/fake-feed';
import { CHANGES, nextBundle, notice, release } from '../testing/releases';

async function open(published = release(frozenBundle), url = '/settings') {
  const { services } = await renderApp(url, { feed: fakeFeed(published) });
  await passTime(50);
  const checks = () => services.feed.fetchManifest.mock.calls.length;
  return { ...services, checks };
}

/** A minute at a time, since React acts only between them. */
async function passMinutes(minutes) {
  for (let minute = 0; minute < minutes; minute++) await passTime(60_000);
}

it('checks every 15 minutes while the app is in front', async () => {
  const { checks } = await open();
  await passMinutes(14);
  expect(checks()).toBe(1);
  await passMinutes(1);
  expect(checks()).toBe(2);
  await passMinutes(15);
  expect(checks()).toBe(3);
});

const TRIP = '/route?from=tajrish&to=baharestan';
const closure = notice('shut', {
  effect: 'closed',
  stationIds: ['baharestan'],
});

it('brings a closure to a trip under way within 3 minutes, and slows when it ends', async () => {
  const { checks, feed } = await open(release(frozenBundle), TRIP);
  await press('Start trip');
  feed.release = release(frozenBundle, { notices: [closure] });
  await passMinutes(2);
  expect(screen.queryByText(/Notice shut/)).toBeNull();
  await passMinutes(1);
  expect(screen.getAllByText(/Notice shut/)[0]).toBeVisible();
  expect(checks()).toBe(2);

  await press('End trip');
  await passMinutes(14);
  expect(checks()).toBe(2);
});

it('brings it at once to a rider who returns to the trip after 3 minutes', async () => {
  const { feed } = await open(release(frozenBundle), TRIP);
  await press('Start trip');
  await leaveApp();
  feed.release = release(frozenBundle, { notices: [closure] });
  await passMinutes(4);
  await returnToApp();
  expect(screen.getAllByText(/Notice shut/)[0]).toBeVisible();
});

it('makes no check in the background, and one on return when that long has passed', async () => {
  const { checks } = await open();
  await leaveApp();
  await passMinutes(14);
  await returnToApp();
  await leaveApp();
  await passMinutes(30);
  expect(checks()).toBe(1);
  await returnToApp();
  expect(checks()).toBe(2);
});

it.each([
  ['slept, and its timers with it', 20],
  ['had its clock put back', -120],
])('checks on return to a phone that %s', async (_, minutes) => {
  const { checks } = await open();
  jest.setSystemTime(Date.now() + minutes * 60_000);
  await returnToApp();
  expect(checks()).toBe(2);
});

it('checks on the next return, or when the signal is back, after a failed check', async () => {
  const { checks, feed, connectivity } = await open(null);
  await returnToApp();
  expect(checks()).toBe(2);

  feed.release = release(nextBundle(frozenBundle));
  await act(async () => [false, true].forEach(connectivity.set));
  await passTime(50);
  expect(screen.getByText(`Data updated ${CHANGES.date}`)).toBeVisible();
});
