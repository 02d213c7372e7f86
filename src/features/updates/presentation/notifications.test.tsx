import { screen } from 'expo-router/testing-library';

import { press, restartApp } from '@/testing/actions';
import { clockAt } from '@/testing/fake-services';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime, renderApp } from '@/testing/render-app';

import { fakeFeed } from '../testing/fake-feed';
import { fakeNotifier } from '../testing/fake-notifier';
import { CHANGES, nextBundle, notice, release } from '../testing/releases';

const CHECK = 'Check for data update';
const next = nextBundle(frozenBundle);
const toggle = (name) => screen.getByRole('switch', { name });
const bodies = ({ notifier }) => notifier.shown.map(({ body }) => body);

async function openSettings(changes = {}) {
  const feed = fakeFeed(release(frozenBundle));
  const { services } = await renderApp('/settings', { feed, ...changes });
  await passTime(50);
  return services;
}

async function publish(services, bundle, notices) {
  services.feed.release = release(bundle, { notices });
  await press(CHECK);
}

it('asks for nothing and sends nothing while the toggles are off', async () => {
  const services = await openSettings();
  await publish(services, next, [notice('a')]);
  expect(toggle('Data updates')).not.toBeChecked();
  expect(toggle('Service notices')).not.toBeChecked();
  expect(screen.getByText('Notice a')).toBeVisible();
  expect(services.notifier.askPermission).not.toHaveBeenCalled();
  expect(bodies(services)).toEqual([]);
});

it('reverts a refused toggle, and links to system settings', async () => {
  const { notifier } = await openSettings({
    notifier: fakeNotifier('refused'),
  });
  await press('Data updates', 'switch');
  expect(screen.getByText(/^Notifications are not allowed/)).toBeVisible();
  await press('Open system settings');
  expect(toggle('Data updates')).not.toBeChecked();
  expect(notifier.openSettings).toHaveBeenCalled();
});

it('notifies once of new data', async () => {
  const services = await openSettings();
  await press('Data updates', 'switch');
  await publish(services, next, [notice('a')]);
  await restartApp('/settings', services);
  expect(bodies(services)).toEqual([`Data updated ${CHANGES.date}`]);
});

it('notifies once of each notice when it learns of it, tomorrow’s too', async () => {
  const services = await openSettings();
  await press('Service notices', 'switch');
  const tomorrow = (time) => ({
    validFrom: `2027-01-10T${time}:00+03:30`,
    validUntil: '2027-01-11T00:00:00+03:30',
  });
  await publish(services, next, [
    notice('now'),
    notice('day', tomorrow('00:00')),
    notice('evening', tomorrow('17:00')),
    notice('over', { validUntil: '2027-01-09T07:00:00+03:30' }),
  ]);
  const shown = () =>
    services.notifier.shown.map(({ title, body }) => `${title}: ${body}`);
  const all = [
    'Service notice: Notice now',
    'From Sunday 10 January: Notice day',
    'From 17:00 on Sunday 10 January: Notice evening',
  ];
  expect(shown()).toEqual(all);
  const clock = clockAt('2027-01-10T18:00:00+03:30');
  await restartApp('/settings', { ...services, clock });
  expect(shown()).toEqual(all);
});

it('notifies of an id that comes back for a later day, but not of one that is extended', async () => {
  const services = await openSettings();
  await press('Service notices', 'switch');
  const validUntil = '2027-02-02T00:00:00+03:30';
  await publish(services, frozenBundle, [notice('a')]);
  await publish(services, frozenBundle, [notice('a', { validUntil })]);
  expect(bodies(services)).toHaveLength(1);
  await publish(services, frozenBundle, [
    notice('a', { validFrom: '2027-02-01T00:00:00+03:30', validUntil }),
  ]);
  expect(bodies(services)).toHaveLength(2);
});

it('sends nothing once permission is taken back, and turns the toggles off', async () => {
  const services = await openSettings();
  await press('Data updates', 'switch');
  await press('Service notices', 'switch');
  services.notifier.answer = 'refused';
  await publish(services, next, [notice('a')]);
  expect(bodies(services)).toEqual([]);
  await restartApp('/settings', services);
  expect(screen.getByText(/^Notifications are not allowed/)).toBeVisible();
  await press('Close');
  expect(toggle('Data updates')).not.toBeChecked();
  expect(toggle('Service notices')).not.toBeChecked();
});

it('shows a notice on the routes it touches, through days offline', async () => {
  const services = await openSettings();
  const validUntil = '2027-03-01T00:00:00+03:30';
  await publish(services, frozenBundle, [
    notice('line', { lineIds: ['1'], validUntil }),
    notice('station', { stationIds: ['qolhak'], validUntil }),
    notice('elsewhere', { lineIds: ['2'], validUntil }),
    notice('over'),
  ]);
  services.feed.release = null;
  for (const day of ['2027-01-16', '2027-02-20']) {
    jest.setSystemTime(Date.now() + 30 * 86_400_000);
    const clock = clockAt(`${day}T08:00:00+03:30`);
    await restartApp('/route?from=tajrish&to=qolhak', { ...services, clock });
    const shown = screen
      .getAllByText(/^Notice /)
      .map(({ props }) => props.children);
    expect(shown).toEqual(['Notice line', 'Notice station']);
  }
});
