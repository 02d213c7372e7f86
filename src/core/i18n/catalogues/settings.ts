import { catalogue } from '../catalogue';

export const settings = catalogue(
  {
    writeFailed: 'The change was not saved. Free some storage and try again.',
    serviceNotice: 'Service notice',
  },
  {
    writeFailed:
      'تغییر ذخیره نشد. کمی از حافظه را خالی کنید و دوباره تلاش کنید.',
    serviceNotice: 'اطلاعیهٔ سرویس‌دهی',
  },
);
