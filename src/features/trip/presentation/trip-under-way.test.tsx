import { screen, within } from 'expo-router/testing-library';

import { memoryStorage } from '@/core/storage/testing/memory-storage';
import { notice } from '@/features/closures/testing/notices';
import { fakeFeed } from '@/features/updates/testing/fake-feed';
import { release } from '@/features/updates/testing/releases';
import { press, restartApp } from '@/testing/actions';
import { clockAt } from '@/testing/fake-services';
import secondRelease from '@/testing/fixtures/second-release-records.json';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime, renderApp } from '@/testing/render-app';

const FROM_KARAJ = '/route?from=karaj&to=meydan-e-valiasr';
const TO_BAHARESTAN = '/route?from=tajrish&to=baharestan';
const at = (time) => clockAt(`2027-01-09T${time}:00+03:30`);
const sees = (text) => expect(screen.getByText(text)).toBeVisible();
const isTold = (text) =>
  expect(screen.getByTestId('instruction')).toHaveTextContent(text);

/** Starts a trip, and opens the app again later. */
async function underWay(url, start, now, overrides) {
  const { services } = await renderApp(url, { clock: at(start), ...overrides });
  await press('Start trip');
  return restartApp(url, { ...services, clock: at(now) });
}

it('opens on now, and tells someone where and when the rider arrives', async () => {
  const { services } = await underWay(FROM_KARAJ, '06:40', '07:37');
  isTold(
    /In 3 stops, get off at07:44Teatr-e Shahr.*then line 3 towards Ghaem, 07:52/,
  );
  const ladder = within(screen.getByTestId('ladder'));
  expect(ladder.getByText(/^Shademan +now, by the timetable/)).toBeVisible();
  expect(ladder.queryByText(/Eram-e Sabz/)).toBeNull();
  await press('Tell someone');
  expect(services.shareText).toHaveBeenCalledWith(
    'Arrive 07:56 at Meydan-e Valiasr',
  );
});

it('takes the rider’s word for where they are, and can take it back', async () => {
  await underWay(FROM_KARAJ, '06:40', '07:26');
  await press('Not where I am');
  await press('Eram-e Sabz');
  await press('On the platform of line 4');
  isTold(/Board line 4 at07:28Eram-e Sabz/);
  await press('Undo');
  isTold(/get off at07:44Teatr-e Shahr/);
});

it('joins the last train, though the result has none left', async () => {
  await renderApp(FROM_KARAJ, { clock: at('21:15') });
  sees('No more trains today');
  await press('Already on the way?');
  await press('Vardavard');
  await press(/^On the train: line 5/);
  sees('Arrive 22:23 at Meydan-e Valiasr');
});

it('says everywhere that a rider who missed the last train is stranded', async () => {
  const { services } = await underWay(
    '/route?from=tajrish&to=karaj',
    '20:48',
    '20:49',
  );
  await press('Missed it');
  isTold(/No train gets you to KarajNo more trains today/);
  sees(/^The nearest that you can get is /);
  await restartApp('/', { ...services, clock: at('23:30') });
  sees('No train gets you to Karaj');
  expect(screen.queryByText(/arrived/)).toBeNull();
});

it('finds the way on by itself, within 3 minutes of a closure being published', async () => {
  const feed = fakeFeed(release(frozenBundle));
  const { services } = await underWay(TO_BAHARESTAN, '08:00', '08:17', {
    feed,
  });
  await passTime(2000);
  const closed = notice('08:20', '14:00', {
    effect: 'closed',
    stationIds: ['imam-khomeini'],
  });
  feed.release = release(frozenBundle, { notices: [closed] });
  await passTime(3 * 60_000);
  isTold(/get off at.*Darvazeh Dowlat.*Arrive 08:50/);
  sees(/^Imam Khomeini is closed until 14:00/);

  await restartApp('/', { ...services, feed: null, clock: at('08:25') });
  sees(/get off at Darvazeh Dowlat/);
});

it('leaves no trace of a trip that was only viewed or was ended, and can undo an end or a replacement', async () => {
  const { services } = await renderApp(FROM_KARAJ, { clock: at('06:48') });
  await passTime(50);
  expect(await services.storage.getAllKeys()).not.toContainEqual(
    expect.stringMatching(/trip/),
  );
  await press('Start trip');
  await press('End trip');
  sees('Start trip');
  await press('Undo');
  isTold(/Board line 5/);

  await restartApp(TO_BAHARESTAN, services);
  await press('Start trip');
  isTold(/Board line 1/);
  await press('Undo');
  isTold(/Board line 5/);
});

describe('what 1.1.0 stored', () => {
  const KEY = 'trip-under-way/current';
  const openHome = (edit) => {
    const stored = JSON.parse(secondRelease[KEY]);
    edit(stored.record.legs[1]);
    const storage = memoryStorage({
      ...secondRelease,
      [KEY]: JSON.stringify(stored),
    });
    return renderApp('/', { storage, clock: at('07:37') });
  };

  it('goes on, to the door', async () => {
    await openHome(() => {});
    await press(/^In 3 stops, get off at Teatr-e Shahr/);
    sees('Arrive 08:04 at Firouzgar Hospital');
  });

  it.each([
    ['an unknown station', (leg) => (leg.stationIds[2] = 'atlantis')],
    ['an unknown end', (leg) => (leg.toStationId = 'atlantis')],
    ['no stops', (leg) => Object.assign(leg, { stationIds: [], offsets: [] })],
  ])('is skipped if a leg has %s', async (_, edit) => {
    await openHome(edit);
    await passTime(50);
    expect(screen.queryByText(/get off/)).toBeNull();
    expect(screen.getByTestId('rider-card')).toHaveTextContent(
      /Baharestan|Work/,
    );
  });
});
