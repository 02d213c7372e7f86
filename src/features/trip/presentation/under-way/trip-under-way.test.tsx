import { screen } from 'expo-router/testing-library';

import { notice } from '@/features/closures/testing/notices';
import { fakeFeed } from '@/features/updates/testing/fake-feed';
import { release } from '@/features/updates/testing/releases';
import { press, restartApp } from '@/testing/actions';
import { clockAt } from '@/testing/fake-services';
import { frozenBundle } from '@/testing/frozen-bundle';
import { passTime, renderApp } from '@/testing/render-app';

const URL = '/route?from=karaj&to=meydan-e-valiasr';
const at = (time) => clockAt(`2027-01-09T${time}:00+03:30`);
const sees = (text) => expect(screen.getByText(text)).toBeVisible();

it('asks a rider whose train has left whether they are on it, after a restart too', async () => {
  const { services } = await renderApp(URL, { clock: at('06:40') });
  await passTime(50);
  await restartApp(URL, { ...services, clock: at('07:16') });
  sees('On the 06:49?');
  await press('Yes');
  sees('Arrive 07:56 at Meydan-e Valiasr');
});

it('asks no more after a no', async () => {
  await renderApp(URL, { clock: at('06:48') });
  await passTime(2 * 60_000);
  await press('No');
  expect(screen.queryByText(/^On the/)).toBeNull();
  sees('Start trip');
});

it('takes the rider’s word for where they are, and plans again from there', async () => {
  await renderApp('/route?from=tajrish&to=baharestan');
  await press('Start trip');
  await passTime(10 * 60_000);
  await press(/^Gheytariyeh, /);
  await press('I am here now');
  sees(/^14 stops, then get off at Imam Khomeini, 08:4\d$/);
  await press(/Gheytariyeh, 08:10/);
  await press('Re-plan from here');
  sees('Gheytariyeh to Baharestan');
});

it('says at once that the change has closed, and ends when the rider says', async () => {
  const feed = fakeFeed(release(frozenBundle));
  const { services } = await renderApp('/route?from=tajrish&to=baharestan', {
    feed,
  });
  await press('Start trip');
  const closed = notice('08:00', '12:00', {
    effect: 'closed',
    stationIds: ['imam-khomeini'],
  });
  feed.release = release(frozenBundle, { notices: [closed] });
  await restartApp('/route?from=tajrish&to=baharestan', services);
  await passTime(2000);
  sees('A closure is on your way');
  sees('Change at Imam Khomeini');
  await press('End trip');
  sees('A closure has changed this journey');
  sees('Change at Darvazeh Dowlat');
});
