import { screen } from 'expo-router/testing-library';

import { formatsIn } from '@/core/i18n/formats';
import { stringsIn } from '@/core/i18n/strings';
import { memoryStorage } from '@/core/storage/testing/memory-storage';
import { storedFavourites } from '@/features/favourites/testing/stored-favourites';
import { press, restartApp } from '@/testing/actions';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime, renderApp } from '@/testing/render-app';

import { returnToApp } from '../testing/app-state';
import { fakeFeed } from '../testing/fake-feed';
import firstReleaseCache from '../testing/first-release-cache.json';
import {
  CHANGES,
  faultyReleases,
  nextBundle,
  notice,
  release,
} from '../testing/releases';

const CHECK = 'Check for data update';
const OLD_DATE = formatsIn.en.date(frozenBundle.meta.publishedAt);
const FAILED = `Update failed, using data from ${OLD_DATE}`;
const next = nextBundle(frozenBundle);
const faulty = faultyReleases(frozenBundle);
const favourites = storedFavourites([CHANGES.renamed.id, CHANGES.removed.id]);

async function open(url, published, changes = {}) {
  const { services } = await renderApp(url, {
    feed: fakeFeed(published),
    storage: memoryStorage(favourites),
    ...changes,
  });
  await passTime(50);
  return services;
}

it('applies a good update at once, and keeps it through a restart offline', async () => {
  const services = await open('/settings', release(frozenBundle));
  expect(
    screen.getByText(/^Last successful check: 9 January 2027, 08:00/),
  ).toBeVisible();
  await press(CHECK);
  expect(screen.getByText('Your data is up to date')).toBeVisible();
  expect(services.feed.fetchBundle).not.toHaveBeenCalled();

  services.feed.release = release(next);
  await press(CHECK);
  expect(screen.getByText('New data installed')).toBeVisible();
  expect(screen.getByText(`Data updated ${CHANGES.date}`)).toBeVisible();

  services.feed.release = null;
  services.storage.items.delete('query-cache');
  await restartApp('/favourites', services);
  expect(screen.getByText(CHANGES.renamed.nameEn)).toBeVisible();
  expect(screen.getByText('Station removed')).toBeVisible();
});

it.each([...Object.entries(faulty), ['a network error', null]])(
  'keeps the old data and every favourite after %s',
  async (_, published) => {
    const services = await open('/settings', release(frozenBundle));
    services.feed.release = published;
    await press(CHECK);
    const cause = stringsIn(
      'en',
      'settings',
    )(published?.failure ?? 'noConnection');
    expect(screen.getAllByText(FAILED)).toHaveLength(2);
    expect(screen.getByText(cause)).toBeVisible();

    await restartApp('/settings', services);
    expect(screen.getByText(`Data updated ${OLD_DATE}`)).toBeVisible();
    expect(Object.fromEntries(services.storage.items)).toMatchObject(
      favourites,
    );
  },
);

it('does not go back to a lower version', async () => {
  const services = await open('/settings', release(next));
  services.feed.release = release(frozenBundle);
  await press(CHECK);
  expect(screen.getByText('Your data is up to date')).toBeVisible();
  expect(screen.getByText(`Data updated ${CHANGES.date}`)).toBeVisible();
});

it('ignores an older manifest, as a stale cache sends, also after a restart', async () => {
  const issued = (time, notices) =>
    release(frozenBundle, { issuedAt: `2027-01-09T${time}:00+03:30`, notices });
  const services = await open('/settings', issued('07:30', [notice('shut')]));
  services.feed.release = issued('07:00', []);
  await press(CHECK);
  expect(screen.getByText('Your data is up to date')).toBeVisible();
  await restartApp('/settings', services);
  expect(screen.getByText(/Notice shut/)).toBeVisible();

  services.feed.release = issued('07:45', []);
  await press(CHECK);
  expect(screen.queryByText(/Notice shut/)).toBeNull();
});

it('takes up the notices that another tab has stored, though its own check fails', async () => {
  const { feed, storage } = await open('/settings', release(frozenBundle));
  const cache = JSON.parse(storage.items.get('query-cache'));
  const [{ state }] = cache.clientState.queries;
  state.data.notices = [notice('shut')];
  state.dataUpdatedAt += 1;
  storage.items.set('query-cache', JSON.stringify(cache));
  feed.release = null;
  await press(CHECK);
  expect(screen.getByText(/Notice shut/)).toBeVisible();
  expect(storage.items.get('query-cache')).toContain('Notice shut');
});

it('stores the manifest as it came, and reads an unknown effect as text', async () => {
  const notices = [notice('slow', { effect: 'slowed', byMinutes: 5 })];
  const sent = release(frozenBundle, { notices, fares: 7 });
  const { storage } = await open('/settings', sent);
  const { clientState } = JSON.parse(storage.items.get('query-cache'));
  expect(clientState.queries[0].state.data).toEqual(sent.manifest);
  expect(screen.getByText(/Notice slow/)).toBeVisible();
});

it('downloads a bundle that it must refuse only once, unless the rider asks', async () => {
  const { feed } = await open('/settings', faulty['a newer format']);
  await returnToApp();
  expect(feed.fetchManifest).toHaveBeenCalledTimes(2);
  expect(feed.fetchBundle).toHaveBeenCalledTimes(1);
  expect(screen.getByText(/needs a newer version/)).toBeVisible();
  await press(CHECK);
  expect(feed.fetchBundle).toHaveBeenCalledTimes(2);
});

it("asks the feed although the device's clock was put back", async () => {
  const services = await open('/settings', release(frozenBundle));
  jest.setSystemTime(Date.now() - 86_400_000);
  services.feed.release = release(next);
  await press(CHECK);
  expect(screen.getByText(`Data updated ${CHANGES.date}`)).toBeVisible();
});

it('does not show data that it could not store', async () => {
  const services = await open('/settings', null);
  services.feed.release = release(next);
  jest
    .spyOn(services.bundleFiles, 'write')
    .mockRejectedValue(new Error('Full'));
  await press(CHECK);
  expect(screen.getByText(/could not be stored/)).toBeVisible();
  expect(screen.getByText(`Data updated ${OLD_DATE}`)).toBeVisible();
});

it('reports a bad bundle at launch, but no connection only in Settings', async () => {
  const services = await open('/favourites', faulty['a bad checksum']);
  expect(screen.getByText(FAILED)).toBeVisible();
  services.feed.release = null;
  await restartApp('/favourites', services);
  expect(screen.queryByText(FAILED)).toBeNull();
  await press('Settings', 'tab');
  expect(screen.getByText(FAILED)).toBeVisible();
});

it('shows the screen and its progress during the one update that runs', async () => {
  const feed = fakeFeed(release(next));
  feed.fetchBundle.mockReturnValue(new Promise(() => {}));
  await open('/settings', null, { feed });
  await press('Downloading new data…');
  await returnToApp();
  expect(feed.fetchManifest).toHaveBeenCalledTimes(1);
});

it('shows one banner for a fault that lasts, in the language now chosen, until it ends', async () => {
  const { feed } = await open('/settings', faulty['a bad checksum']);
  await press('فارسی', 'radio');
  expect(screen.queryByText(FAILED)).toBeNull();
  expect(screen.getAllByText(/^به‌روزرسانی ناموفق بود/)).toHaveLength(2);
  await press('English', 'radio');
  await press('Close');
  await returnToApp();
  expect(screen.getAllByText(FAILED)).toHaveLength(1);

  await press(CHECK);
  feed.release = release(next);
  await returnToApp();
  expect(screen.queryByText(/^Update failed/)).toBeNull();
});

it('fetches once more a version that the first release stored without its new fields', async () => {
  const { specialServices, ...known } = { ...next, specialServices: [] };
  const services = await open('/settings', release(known));
  const { items } = services.storage;
  items.set(
    'download/current',
    items.get('download/current').replace(',"isAsSent":true', ''),
  );
  services.feed.release = release({ ...known, specialServices });
  await restartApp('/settings', services);
  await press(CHECK);
  expect(services.feed.fetchBundle).toHaveBeenCalledTimes(2);
  expect(await services.bundleFiles.read(next.meta.version)).toContain(
    'specialServices',
  );
});

it('shows the notices that the first release cached, offline and with no validator', async () => {
  await open('/station/tajrish', null, {
    storage: memoryStorage({
      'query-cache': JSON.stringify(firstReleaseCache),
    }),
    loadFeedReader: () => Promise.reject(new Error('Offline')),
  });
  expect(screen.getByText('Notice works')).toBeVisible();
});

it.each([
  '{',
  'null',
  '{"timestamp":1,"buster":"1","clientState":{"queries":[{"queryKey":["manifest"],"queryHash":"[\\"manifest\\"]","state":{"data":{"notices":7},"dataUpdatedAt":1}}]}}',
])('updates although the cache holds %s', async (cache) => {
  const storage = memoryStorage({ 'query-cache': cache });
  const services = await open('/settings', null, { storage });
  services.feed.release = release(next);
  await press(CHECK);
  expect(screen.getByText(`Data updated ${CHANGES.date}`)).toBeVisible();
});
