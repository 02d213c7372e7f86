import { stringsIn } from '@/core/i18n/strings';
import {
  CHANGES,
  nextBundle,
  release,
} from '@/features/updates/testing/releases';
import { frozenBundle } from '@/testing/frozen-bundle';

import { middleOf, placeOf } from '../../tools/phone-host/views/geometry';
import { expect, linkTo, test } from './support/test';

const [common, map, settings] = ['common', 'map', 'settings'].map((name) =>
  stringsIn('en', name),
);
const button = (label) => ({ role: 'button', label });
const name = (text) => ({ testId: 'map-label', text });

test('the map follows a pinch and a pan, and names more as it grows', async ({
  launch,
}) => {
  const phone = await launch();
  const placeOfHub = () => middleOf(placeOf(phone.find(name(/Beheshti$/))));
  expect(phone.findAll(name('Mosalla')).length).toBe(0);

  await phone.fingers.pinch(placeOfHub(), 3);
  await phone.settle();
  phone.find(name('Mosalla'));

  const before = placeOfHub();
  await phone.fingers.drag(before, { x: -40, y: -60 });
  await phone.settle();
  expect(placeOfHub().x).toBeLessThan(before.x - 30);
  expect(placeOfHub().y).toBeLessThan(before.y - 50);

  await phone.press(name('Mosalla'));
  phone.find(button(common('fromHere')));
});

test('a link opens its screen at a cold start, with the map behind it', async ({
  launch,
}) => {
  const phone = await launch({ link: linkTo('/route?from=tajrish&to=karaj') });
  phone.find({ testId: 'ladder' });
  expect(phone.machine.effects.isSplashShown).toBe(false);
  await phone.back();
  phone.find({ label: map('networkMap') });

  await phone.openLink(linkTo('/nowhere'));
  phone.find({ text: common('pageNotFound') });
});

test('new data is installed, announced, and kept for a relaunch offline', async ({
  launch,
  feed,
}) => {
  let phone = await launch({ link: linkTo('/settings') });
  await phone.press({ label: settings('notifyDataUpdates') });
  feed.publish(release(nextBundle(frozenBundle)));
  await phone.press(button(settings('check')));
  phone.find({ text: settings('updated') });

  const { id, nameEn } = CHANGES.renamed;
  phone = await launch({ isOffline: true, link: linkTo(`/station/${id}`) });
  phone.find({ text: nameEn });
});
