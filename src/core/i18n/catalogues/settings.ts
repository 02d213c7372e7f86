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
      'New data and service notices arrive when you open the app, and while it stays open.',
    nothingArrives: 'With no update source, there is nothing to notify you of.',
    notificationsOff: 'Notifications are off',
    refused: 'Notifications are not allowed for this app.',
    openSettings: 'Open system settings',
    settingsNotOpened: 'System settings could not be opened.',
    refusedInBrowser:
      'Notifications are not allowed for this site. Allow them in your browser’s site settings.',
    noNotifications: 'Notifications are not available here.',

    install: 'Install',
    installToKeep:
      'Install the app, so that the browser keeps your favourites and the offline map.',
    installInSafari:
      'Safari erases favourites and the offline map after a week without a visit. To avoid that, choose Share, then Add to Home Screen, and save your favourites there.',
  },
  {
    writeFailed:
      'ذخیره نشد. کمی از حافظهٔ گوشی را خالی کنید و دوباره امتحان کنید.',
    readFailed: 'تنظیمات شما باز نشد، ولی چیزی پاک نشده است.',
    language: 'زبان',
    ownLanguageName: 'فارسی',
    appVersion: 'نسخهٔ برنامه {{version}}، با اطلاعات {{date}}',

    trips: 'سفرها',
    extraMinutes: 'زمان اضافه برای هر تعویض خط',
    noExtraMinutes: 'ندارد',
    less: 'یک دقیقه کمتر',
    more: 'یک دقیقه بیشتر',

    data: 'اطلاعات مترو',
    dataVersion: 'نسخهٔ اطلاعات: {{version}}',
    lastCheck: 'آخرین بررسی موفق: {{date}}، ساعت {{time}}',
    neverChecked: 'هنوز بررسی نشده است',
    noSource: 'این نسخهٔ برنامه به‌روزرسانی دریافت نمی‌کند.',
    check: 'بررسی به‌روزرسانی',
    checking: 'در حال بررسی…',
    downloading: 'در حال دریافت اطلاعات جدید…',
    updated: 'اطلاعات جدید دریافت شد',
    upToDate: 'اطلاعات شما به‌روز است',
    updateFailed: 'به‌روزرسانی ناموفق بود؛ از اطلاعات {{date}} استفاده می‌شود',
    badAddress: 'نشانی به‌روزرسانی معتبر نیست.',
    noConnection: 'ارتباط با سرور برقرار نشد. اینترنت را بررسی کنید.',
    stalled: '۱۰ ثانیه پاسخی نرسید. جایی که آنتن بهتر است دوباره امتحان کنید.',
    redirected:
      'درخواست به سرور نرسید. اگر این وای‌فای صفحهٔ ورود دارد، اول وارد شوید.',
    badStatus: 'سرور خطا داد. بعداً دوباره امتحان کنید.',
    tooLarge: 'حجم فایل به‌روزرسانی بیش از حد مجاز است.',
    notTheFeed:
      'به‌جای به‌روزرسانی چیز دیگری دریافت شد. اگر این وای‌فای صفحهٔ ورود دارد، اول وارد شوید.',
    badManifest: 'مشخصات به‌روزرسانی ایراد دارد. بعداً دوباره امتحان کنید.',
    badChecksum: 'فایل سالم دریافت نشد. بعداً دوباره امتحان کنید.',
    newerFormat: 'برای دریافت اطلاعات جدید، برنامه را به‌روز کنید.',
    badBundle: 'اطلاعات منتشرشده ایراد دارد. بعداً دوباره امتحان کنید.',
    notStored:
      'اطلاعات جدید ذخیره نشد. کمی از حافظهٔ گوشی را خالی کنید و دوباره امتحان کنید.',

    notifications: 'اعلان‌ها',
    notifyDataUpdates: 'به‌روزرسانی اطلاعات',
    notifyServiceNotices: 'اطلاعیه‌های مترو',
    serviceNotice: 'اطلاعیهٔ مترو',
    noticeFromDay: 'از {{day}}',
    noticeFromTime: 'از {{day}}، ساعت {{time}}',
    arriveOnOpening:
      'اطلاعات جدید و اطلاعیه‌ها وقتی می‌رسند که برنامه باز و اینترنت وصل باشد.',
    nothingArrives: 'این نسخه به‌روزرسانی ندارد، پس اعلانی هم نمی‌فرستد.',
    notificationsOff: 'اعلان‌ها خاموش است',
    refused: 'این برنامه اجازهٔ ارسال اعلان ندارد.',
    openSettings: 'تنظیمات گوشی',
    settingsNotOpened: 'تنظیمات گوشی باز نشد.',
    refusedInBrowser:
      'این سایت اجازهٔ ارسال اعلان ندارد. در تنظیمات مرورگر به آن اجازه بدهید.',
    noNotifications: 'اینجا امکان ارسال اعلان نیست.',

    install: 'نصب',
    installToKeep:
      'برنامه را نصب کنید تا مرورگر علاقه‌مندی‌ها و نقشهٔ آفلاین را پاک نکند.',
    installInSafari:
      'اگر یک هفته سر نزنید، سافاری علاقه‌مندی‌ها و نقشهٔ آفلاین را پاک می‌کند. از منوی اشتراک‌گذاری، برنامه را به صفحهٔ اصلی گوشی اضافه کنید و علاقه‌مندی‌ها را آنجا ذخیره کنید.',
  },
);
