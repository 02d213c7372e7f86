import { catalogue } from '../catalogue';

export const calendar = catalogue(
  {
    weekdays: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday',
    dayAndMonth: '{{day}} {{month}}',
    day: '{{weekday}} {{dayAndMonth}}',
    today: 'Today',
    tomorrow: 'Tomorrow',
    holiday: 'Holiday: {{name}}',
    expectedHoliday: 'Expected holiday: {{name}}',
    mayBeHoliday: 'Past the holiday list, so it may be a holiday',
  },
  {
    weekdays: 'یکشنبه دوشنبه سه‌شنبه چهارشنبه پنجشنبه جمعه شنبه',
    dayAndMonth: '{{day}} {{month}}',
    day: '{{weekday}} {{dayAndMonth}}',
    today: 'امروز',
    tomorrow: 'فردا',
    holiday: 'تعطیل: {{name}}',
    expectedHoliday: 'تعطیل طبق پیش‌بینی: {{name}}',
    mayBeHoliday: 'پس از پایان فهرست تعطیلات است و شاید تعطیل باشد',
  },
);
