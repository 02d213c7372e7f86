import { CHECKS } from '@/testing/acceptance/checks';
import { SATURDAY_MORNING } from '@/testing/frozen-bundle';

import { labelOf, plain } from '../../tools/phone-host/find';
import { textOf } from '../../tools/phone-host/views/view';
import { expect, linkTo, test } from './support/test';

function hostRider(launch, host) {
  let phone;
  return {
    expect,
    async launch({ url, feed, now = SATURDAY_MORNING, ...device } = {}) {
      if (feed) host.publish(feed);
      phone = await launch({ link: url && linkTo(url), now, ...device });
    },
    async restart({ url, feed }) {
      if (feed) host.publish(feed);
      const link = url ? linkTo(url) : phone.machine.device.link;
      phone = await launch({ link });
    },
    press: (label, role = 'button') => phone.press({ role, label }),
    type: (label, text) => phone.fill(label, text),
    async swipeAway(label) {
      const { fingers } = phone;
      const row = await fingers.reach(phone.find({ role: 'button', label }));
      await fingers.drag(row, { x: -140, y: 0 });
      await phone.settle();
    },
    sees: (text) => phone.find({ text }),
    seesDrawn: (text) => phone.find({ text }),
    doesNotSee: (text) => expect(phone.findAll({ text }).length).toBe(0),
    seesLabelled: (label, holding = '') =>
      expect(textOf(phone.find({ label }))).toContain(holding),
    seesInField: (label, text) =>
      expect(textOf(phone.find({ role: 'textbox', label }))).toBe(text),
    seesChosen: (label) =>
      expect(
        phone.find({ role: 'radio', label }).props.accessibilityState.checked,
      ).toBe(true),
    readButtons(label) {
      phone.find({ role: 'button', label });
      return phone.findAll({ role: 'button', label }).map(labelOf).map(plain);
    },
  };
}

for (const [title, check] of Object.entries(CHECKS)) {
  test(title, ({ launch, feed }) => check(hostRider(launch, feed)));
}
