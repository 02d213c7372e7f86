import {
  CHANGES,
  nextBundle,
  release,
} from '@/features/updates/testing/releases';
import { frozenBundle, SATURDAY_MORNING } from '@/testing/frozen-bundle';

import shipped from '../../assets/bundle.json';
import { Phone } from '../../tools/phone-host/phone';
import { button } from '../../tools/phone-host/query';
import { BUILDS, SITE } from './support/builds';
import { expect, linkTo, test } from './support/test';
import { words } from './support/words';

const ROUTE = 'route?from=tajrish&to=karaj';

for (const link of [linkTo(`/${ROUTE}`), SITE + ROUTE]) {
  test(`${link} opens at a cold start, with the map behind it`, async ({
    launch,
  }) => {
    const phone = await launch({ link });
    phone.find({ testId: 'ladder' });
    expect(phone.machine.effects.isSplashShown).toBe(false);
    await phone.back();
    phone.find({ label: words.map('networkMap') });

    await phone.openLink(link.replace(ROUTE, 'nowhere'));
    phone.find({ text: words.common('pageNotFound') });
  });
}

test('new data is installed, announced, and kept for a relaunch offline', async ({
  launch,
  feed,
}) => {
  let phone = await launch({ link: linkTo('/settings') });
  await phone.press({ label: words.settings('notifyDataUpdates') });
  feed.publish(release(nextBundle(frozenBundle)));
  await phone.press(button(words.settings('check')));
  phone.find({ text: words.settings('updated') });
  expect(phone.machine.effects.notifications.join()).toContain(CHANGES.date);

  const { id, nameEn } = CHANGES.renamed;
  phone = await launch({ isOffline: true, link: linkTo(`/station/${id}`) });
  phone.find({ text: nameEn });
});

test('the streets are not parsed before the first screen', async () => {
  const platform = test.info().project.name;
  const phone = await Phone.start({
    platform,
    build: BUILDS.app,
    now: SATURDAY_MORNING,
  });
  const { JSON: json } = phone.machine.js.globals;
  const [parse, streets] = [json.parse, JSON.stringify(shipped.streetMap)];
  let areParsed = false;
  json.parse = (text, reviver) => {
    areParsed ||= text === streets;
    return parse(text, reviver);
  };
  while (phone.findAll({ testId: 'map-label' }).length === 0) {
    await phone.machine.loop.pass(1);
  }
  expect(areParsed).toBe(false);
  await phone.openLink(linkTo('/geo-map?station=tajrish'));
  expect(areParsed).toBe(true);
  phone.stop();
});
