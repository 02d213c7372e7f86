import { button } from '../../tools/phone-host/query';
import { middleOf, placeOf } from '../../tools/phone-host/views/geometry';
import { expect, test } from './support/test';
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
