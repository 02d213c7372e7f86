import { catalogue } from '../catalogue';

export const geo = catalogue(
  {
    title: 'City map',
    drawnMap: 'Map of the lines and neighbourhoods, to scale, with north up',
    offline: 'Map needs an internet connection',
    notLoading: 'Google Maps is not loading, so this map has no streets.',
    openInMaps: 'Open in maps app',
    noMapsApp: 'This phone has no maps app to open it in',
  },
  {
    title: 'نقشهٔ شهر',
    drawnMap: 'نقشهٔ خط‌ها و محله‌ها، با مقیاس واقعی و شمال در بالا',
    offline: 'نقشه به اتصال اینترنت نیاز دارد',
    notLoading: 'نقشهٔ گوگل باز نمی‌شود، پس این نقشه خیابان‌ها را ندارد.',
    openInMaps: 'باز کردن در مسیریاب',
    noMapsApp: 'این گوشی برنامهٔ نقشه‌ای برای باز کردن آن ندارد',
  },
);
