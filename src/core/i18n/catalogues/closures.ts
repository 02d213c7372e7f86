import { catalogue } from '../catalogue';

export const closures = catalogue(
  {
    avoid: 'Avoid this station today',
    stopAvoiding: 'Stop avoiding this station',
    over: 'No more trains today',
    closed: 'Closed until {{until}}',
    suspended: 'Suspended until {{until}}',
    cancelled: 'Trains cancelled',
    avoided: 'No way there without {{stations}}',
    closedSentence: '{{stations}} is closed until {{until}}.',
    suspendedSentence: '{{lines}} is suspended until {{until}}.',
    cancelledSentence: '{{lines}} has no trains until {{until}}.',
    avoidedSentence: 'You are avoiding {{stations}} today.',
    noticeInForce: 'Service notice, until {{until}}',
    noticeAhead: 'Service notice, from {{from}} until {{until}}',
    timesMayDiffer:
      'Trains that still run on this line may not keep to their times.',
    dateAndTime: '{{date}} at {{time}}',
  },
  {
    avoid: 'امروز از این ایستگاه استفاده نشود',
    stopAvoiding: 'دوباره از این ایستگاه استفاده شود',
    over: 'امروز دیگر قطاری نیست',
    closed: 'بسته تا {{until}}',
    suspended: 'بدون قطار تا {{until}}',
    cancelled: 'قطارها لغو شده‌اند',
    avoided: 'بدون ایستگاه {{stations}} راهی نیست',
    closedSentence: '{{stations}} تا {{until}} بسته است.',
    suspendedSentence: 'حرکت قطارهای {{lines}} تا {{until}} متوقف است.',
    cancelledSentence: '{{lines}} تا {{until}} قطار ندارد.',
    avoidedSentence: 'مسیر بدون ایستگاه {{stations}}.',
    noticeInForce: 'اطلاعیهٔ سرویس‌دهی، تا {{until}}',
    noticeAhead: 'اطلاعیهٔ سرویس‌دهی، از {{from}} تا {{until}}',
    timesMayDiffer:
      'قطارهایی که در این خط حرکت می‌کنند ممکن است طبق زمان‌بندی نباشند.',
    dateAndTime: '{{date}} ساعت {{time}}',
  },
);
