import { press, says } from './steps';

const refuseNotifications = (page) => page.context().grantPermissions([]);

/** Data updates and notifications. */
export const STATES = [
  {
    name: 'refused notifications',
    url: '/settings',
    steps: [refuseNotifications, press('settings', 'notifyServiceNotices')],
    ...says('settings', 'refusedInBrowser'),
  },
];
