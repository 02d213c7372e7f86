import { catalogue } from '../catalogue';

export const settings = catalogue(
  {
    writeFailed: 'The change was not saved. Free some storage and try again.',
    readFailed: 'Your settings could not be read. Nothing has been deleted.',
    language: 'Language',
    ownLanguageName: 'English',
    appVersion: 'App version {{version}}, shipped with data from {{date}}',

    trips: 'Trips',
    extraMinutes: 'Extra time at each change',
    noExtraMinutes: 'None',
    less: 'One minute less',
    more: 'One minute more',

    data: 'Data',
    dataVersion: 'Data version {{version}}',
    lastCheck: 'Last successful check: {{date}}, {{time}}',
    neverChecked: 'No successful check yet',
    noSource: 'This build has no update source.',
    check: 'Check for data update',
    checking: 'Checking…',
    downloading: 'Downloading new data…',
    updated: 'New data installed',
    upToDate: 'Your data is up to date',
    updateFailed: 'Update failed, using data from {{date}}',
    badAddress: 'The update’s address is not one that the app may use.',
    noConnection:
      'The update source could not be reached. Check your connection.',
    stalled: 'Nothing arrived for 10 seconds. Try again with a better signal.',
    redirected:
      'The request was sent elsewhere. If this Wi-Fi has a login page, sign in first.',
    badStatus: 'The update source answered with an error. Try again later.',
    tooLarge: 'The download is larger than the app accepts.',
    notTheFeed:
      'The reply was not update data. If this Wi-Fi has a login page, sign in first.',
    badManifest: 'The update’s description is faulty. Try again later.',
    badChecksum: 'The download did not match its checksum. Try again later.',
    newerFormat: 'The new data needs a newer version of the app.',
    badBundle: 'The published data is faulty. Try again later.',
    notStored:
      'The new data could not be stored. Free some storage and try again.',

    notifications: 'Notifications',
    notifyDataUpdates: 'Data updates',
    notifyServiceNotices: 'Service notices',
    serviceNotice: 'Service notice',
    noticeFromDay: 'From {{day}}',
    noticeFromTime: 'From {{time}} on {{day}}',
    arriveOnOpening:
      'New data and service notices arrive when you open the app with a connection.',
    nothingArrives: 'With no update source, there is nothing to notify you of.',
    refused: 'Notifications are not allowed for this app.',
    openSettings: 'Open system settings',
    settingsNotOpened: 'System settings could not be opened.',
    refusedInBrowser:
      'Notifications are not allowed for this site. Allow them in your browser’s site settings.',
    noNotifications: 'Notifications are not available here.',
  },
  {
    writeFailed:
      'تغییر ذخیره نشد. کمی از حافظه را خالی کنید و دوباره تلاش کنید.',
    readFailed: 'تنظیمات شما خوانده نشد. چیزی حذف نشده است.',
    language: 'زبان',
    ownLanguageName: 'فارسی',
    appVersion: 'نسخهٔ برنامه {{version}}، همراه با داده‌های {{date}}',

    trips: 'سفرها',
    extraMinutes: 'زمان اضافه در هر تعویض خط',
    noExtraMinutes: 'هیچ',
    less: 'یک دقیقه کمتر',
    more: 'یک دقیقه بیشتر',

    data: 'داده‌ها',
    dataVersion: 'نسخهٔ داده‌ها: {{version}}',
    lastCheck: 'آخرین بررسی موفق: {{date}}، ساعت {{time}}',
    neverChecked: 'هنوز بررسی موفقی انجام نشده است',
    noSource: 'این نسخه از برنامه منبعی برای به‌روزرسانی ندارد.',
    check: 'بررسی به‌روزرسانی داده‌ها',
    checking: 'در حال بررسی…',
    downloading: 'در حال دریافت داده‌های تازه…',
    updated: 'داده‌های تازه نصب شد',
    upToDate: 'داده‌های شما به‌روز است',
    updateFailed: 'به‌روزرسانی ناموفق بود؛ از داده‌های {{date}} استفاده می‌شود',
    badAddress: 'برنامه اجازهٔ استفاده از نشانی این به‌روزرسانی را ندارد.',
    noConnection:
      'منبع به‌روزرسانی در دسترس نبود. اتصال اینترنت را بررسی کنید.',
    stalled: '۱۰ ثانیه هیچ پاسخی نرسید. با اتصال بهتری دوباره تلاش کنید.',
    redirected:
      'درخواست به نشانی دیگری فرستاده شد. اگر این وای‌فای صفحهٔ ورود دارد، ابتدا وارد شوید.',
    badStatus: 'منبع به‌روزرسانی خطا داد. بعداً دوباره تلاش کنید.',
    tooLarge: 'حجم فایل از حد مجاز برنامه بیشتر است.',
    notTheFeed:
      'پاسخ دریافتی دادهٔ به‌روزرسانی نبود. اگر این وای‌فای صفحهٔ ورود دارد، ابتدا وارد شوید.',
    badManifest: 'مشخصات به‌روزرسانی ایراد دارد. بعداً دوباره تلاش کنید.',
    badChecksum: 'فایل دریافتی سالم نبود. بعداً دوباره تلاش کنید.',
    newerFormat: 'داده‌های تازه به نسخهٔ جدیدتری از برنامه نیاز دارد.',
    badBundle: 'داده‌های منتشرشده ایراد دارد. بعداً دوباره تلاش کنید.',
    notStored:
      'داده‌های تازه ذخیره نشد. کمی از حافظه را خالی کنید و دوباره تلاش کنید.',

    notifications: 'اعلان‌ها',
    notifyDataUpdates: 'به‌روزرسانی داده‌ها',
    notifyServiceNotices: 'اطلاعیه‌های سرویس‌دهی',
    serviceNotice: 'اطلاعیهٔ سرویس‌دهی',
    noticeFromDay: 'از {{day}}',
    noticeFromTime: 'از ساعت\u00A0{{time}} {{day}}',
    arriveOnOpening:
      'داده‌های تازه و اطلاعیه‌ها وقتی می‌رسند که برنامه را با اتصال به اینترنت باز کنید.',
    nothingArrives:
      'چون منبعی برای به‌روزرسانی نیست، اعلانی هم فرستاده نمی‌شود.',
    refused: 'این برنامه اجازهٔ ارسال اعلان ندارد.',
    openSettings: 'باز کردن تنظیمات دستگاه',
    settingsNotOpened: 'تنظیمات دستگاه باز نشد.',
    refusedInBrowser:
      'این سایت اجازهٔ ارسال اعلان ندارد. آن را در تنظیمات سایت در مرورگر فعال کنید.',
    noNotifications: 'اعلان‌ها در اینجا در دسترس نیست.',
  },
);
