import { catalogue } from '../catalogue';

export const geo = catalogue(
  {
    title: 'Street map',
    offline: 'Map needs an internet connection',
    web: 'The street map is only in the phone app, so here are its markers.',
    noKey: 'This build has no Google Maps key, so here are the map’s markers.',
    notLoading: 'Google Maps is not loading. It may be out of reach from here.',
    openInMaps: 'Open in maps app',
    noMapsApp: 'This phone has no maps app to open it in',
    position: 'Latitude {{latitude}}, longitude {{longitude}}',
    away: '{{distance}} away',
  },
  {
    title: 'نقشهٔ شهر',
    offline: 'نقشه به اتصال اینترنت نیاز دارد',
    web: 'نقشهٔ شهر فقط در برنامهٔ گوشی است؛ نشانگرهای آن را اینجا می‌بینید.',
    noKey: 'این نسخه کلید نقشهٔ گوگل ندارد؛ نشانگرهای نقشه را اینجا می‌بینید.',
    notLoading: 'نقشهٔ گوگل باز نمی‌شود. شاید از اینجا در دسترس نباشد.',
    openInMaps: 'باز کردن در مسیریاب',
    noMapsApp: 'این گوشی برنامهٔ نقشه‌ای برای باز کردن آن ندارد',
    position: 'عرض {{latitude}}، طول {{longitude}}',
    away: 'در فاصلهٔ {{distance}}',
  },
);
