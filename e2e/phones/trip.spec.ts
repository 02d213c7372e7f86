import { notice, release } from '@/features/updates/testing/releases';
import { frozenBundle } from '@/testing/frozen-bundle';

import { button, starting, tab } from '../../tools/phone-host/query';
import { SITE } from './support/builds';
import { expect, linkTo, test } from './support/test';
import { words } from './support/words';

const { common, planner, route, underWay } = words;
const MINUTE = 60_000;
const NEAR_TAJRISH = { lat: 35.808, lng: 51.436 };

const instruction = (start) => ({
  testId: 'instruction',
  text: new RegExp(start),
});

test('a trip from door to door is planned, ridden through a relaunch, and ends', async ({
  launch,
}) => {
  let phone = await launch({ position: NEAR_TAJRISH });
  await phone.press(tab(common('planTab')));
  await phone.press(button(planner('nearestStation')));
  await phone.fill(planner('to'), 'Pars Hospital');
  await phone.press(button(starting('Pars Hospital')));
  await phone.press(button(planner('plan')));
  await phone.press(button(route('share')));
  const [shared] = phone.machine.effects.shares;
  expect(shared).toContain(`${SITE}route?`);
  expect(shared).not.toContain(String(NEAR_TAJRISH.lat));

  await phone.press(button(underWay('start')));
  phone.find(instruction('Tajrish'));
  await phone.press({ role: 'switch', label: underWay('buzz') });
  await phone.settle(20 * MINUTE);
  phone.find(instruction('get off at'));

  phone = await launch();
  const { effects } = phone.machine;
  await phone.press(button(/get off at/));
  expect(effects.wakeLocks.size).toBe(1);
  await phone.settle(50 * MINUTE);
  phone.find(instruction(underWay('arrivedAt')));
  expect(effects.vibrations).toBeGreaterThan(0);
  expect(effects.wakeLocks.size).toBe(0);
  if (phone.machine.device.platform === 'ios') {
    expect(effects.announcements.join()).toContain(underWay('arrivedAt'));
  }
});

test('a closure that is published under way changes the way without a tap', async ({
  launch,
  feed,
}) => {
  const phone = await launch({
    link: linkTo('/route?from=tajrish&to=baharestan'),
  });
  await phone.press(button(underWay('start')));
  const closure = notice('works', {
    stationIds: ['imam-khomeini'],
    effect: 'closed',
  });
  feed.publish(release(frozenBundle, { notices: [closure] }));
  await phone.settle(3 * MINUTE);
  phone.find({ text: new RegExp(underWay('changed')) });
});
