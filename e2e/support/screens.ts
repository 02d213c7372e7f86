/** Every screen, with text that shows it has drawn, in each language. */
export const SCREENS = [
  {
    name: 'Network Map',
    url: '/',
    en: /^Data updated/,
    fa: /^به‌روزرسانی اطلاعات/,
  },
  { name: 'Route Planner', url: '/plan', en: 'Plan a trip', fa: 'یافتن مسیر' },
  {
    name: 'Route Result',
    url: '/route?from=tajrish&to=baharestan',
    en: 'Arrive 08:49',
    fa: 'رسیدن ۰۸:۴۹',
  },
  { name: 'Station List', url: '/stations', en: /^Abdol/, fa: 'آزادگان' },
  {
    name: 'Station Detail',
    url: '/station/imam-khomeini',
    en: 'From here',
    fa: 'از اینجا',
  },
  {
    name: 'Timetable',
    url: '/timetable/imam-khomeini',
    en: 'Thursday',
    fa: 'پنجشنبه',
  },
  {
    name: 'Places Search',
    url: '/places',
    en: 'Route to here',
    fa: /مسیر.* اینجا/,
  },
  {
    name: 'Geo Map',
    url: '/geo-map?station=tajrish',
    en: 'Tajrish',
    fa: 'تجریش',
  },
  { name: 'Favourites', url: '/favourites', en: /^No favourites yet/, fa: '★' },
  { name: 'Riding the metro', url: '/riding', en: 'Line 7', fa: 'خط ۷' },
  { name: 'Settings', url: '/settings', en: 'English', fa: 'فارسی' },
];
