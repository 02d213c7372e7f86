import { SCREEN } from '../../tools/phone-host/device';
import { button } from '../../tools/phone-host/query';
import { middleOf, placeOf } from '../../tools/phone-host/views/geometry';
import { expect, linkTo, test } from './support/test';
import { words } from './support/words';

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
  phone.find(button(words.common('fromHere')));
});

test('a point that is held on the street map becomes a destination', async ({
  launch,
}) => {
  const phone = await launch({
    link: linkTo('/geo-map?station=meydan-e-valiasr'),
  });
  phone.find({ testId: 'map-street' });
  await phone.fingers.drag(middleOf(SCREEN), { x: 30, y: 40 });
  await phone.settle();
  await phone.fingers.longPress({ x: 120, y: 300 });
  await phone.settle();
  await phone.press(button(words.common('toHere')));
  phone.find({ role: 'textbox', label: words.planner('to'), text: /\S/ });
});
