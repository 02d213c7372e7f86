import { catalogue } from '../catalogue';

export const closures = catalogue(
  {
    avoid: 'Avoid this station today',
    stopAvoiding: 'Stop avoiding this station',
    noticeInForce: 'Service notice, until {{until}}',
    noticeAhead: 'Service notice, from {{from}} until {{until}}',
    timesMayDiffer:
      'Trains that still run on this line may not keep to their times.',
    dateAndTime: '{{date}} at {{time}}',
  },
  {
    avoid: 'امروز از این ایستگاه استفاده نشود',
    stopAvoiding: 'دوباره از این ایستگاه استفاده شود',
    noticeInForce: 'اطلاعیهٔ سرویس‌دهی، تا {{until}}',
    noticeAhead: 'اطلاعیهٔ سرویس‌دهی، از {{from}} تا {{until}}',
    timesMayDiffer:
      'قطارهایی که در این خط حرکت می‌کنند ممکن است طبق زمان‌بندی نباشند.',
    dateAndTime: '{{date}} ساعت {{time}}',
  },
);
