import { catalogue } from '../catalogue';

export const closures = catalogue(
  {
    avoid: 'Avoid this station today',
    stopAvoiding: 'Stop avoiding this station',

    over: 'No more trains today',
    closed: 'Closed {{period}}',
    platforms: 'Platforms closed {{period}}',
    suspended: 'Suspended {{period}}',
    cancelled: 'Trains cancelled {{period}}',
    avoided: 'No way there without {{stations}}',
    notice: 'Service notice, {{period}}',

    stationClosed: '{{stations}} {{is}} closed {{period}}.',
    stationsClosed: '{{stations}} {{are}} closed {{period}}.',
    platformsClosed:
      'The {{lines}} platforms at {{stations}} {{are}} closed {{period}}.',
    linesClosed: '{{lines}} {{is}} closed {{period}}.',
    linesSuspended: '{{lines}} {{is}} suspended {{period}}.',
    stretchSuspended: '{{line}} {{is}} suspended between {{ends}} {{period}}.',
    linesCancelled: '{{lines}} trains {{are}} cancelled {{period}}.',
    avoiding: 'Avoiding {{stations}} {{period}}.',
    timesMayDiffer:
      'Trains that still run on this line may not keep to their times.',
    is: 'is',
    are: 'are',
    was: 'was',
    were: 'were',
    and: '{{others}} and {{last}}',

    today: 'today',
    tonight: 'tonight',
    restOfToday: 'for the rest of today',
    onDay: 'on {{day}}',
    timeOnDay: '{{clock}} on {{day}}',
    from: 'from {{moment}}',
    until: 'until {{moment}}',
    untilEndOf: 'until the end of {{moment}}',
  },
  {
    avoid: 'امروز مسیر بدون این ایستگاه',
    stopAvoiding: 'برگرداندن ایستگاه به مسیرها',

    over: 'امروز دیگر قطاری نیست',
    closed: '{{period}} بسته است',
    platforms: 'سکو {{period}} بسته است',
    suspended: 'حرکت قطارها {{period}} متوقف است',
    cancelled: 'حرکت قطارها {{period}} لغو شده است',
    avoided: 'بدون ایستگاه {{stations}} مسیری نیست',
    notice: 'اطلاعیه، {{period}}',

    stationClosed: 'ایستگاه {{stations}} {{period}} بسته {{is}}.',
    stationsClosed: 'ایستگاه‌های {{stations}} {{period}} بسته {{are}}.',
    platformsClosed:
      'سکوهای {{lines}} در {{stations}} {{period}} بسته {{are}}.',
    linesClosed: '{{lines}} {{period}} بسته {{is}}.',
    linesSuspended: 'حرکت قطارهای {{lines}} {{period}} متوقف {{is}}.',
    stretchSuspended:
      'حرکت قطارهای {{line}} بین {{ends}} {{period}} متوقف {{is}}.',
    linesCancelled: 'حرکت قطارهای {{lines}} {{period}} لغو شده {{are}}.',
    avoiding: 'مسیر بدون ایستگاه {{stations}}، {{period}}.',
    timesMayDiffer: 'در بقیهٔ خط ممکن است قطارها سر ساعت نیایند.',
    is: 'است',
    are: 'است',
    was: 'بود',
    were: 'بود',
    and: '{{others}} و {{last}}',

    today: 'امروز',
    tonight: 'امشب',
    restOfToday: 'تا پایان امروز',
    onDay: '{{day}}',
    timeOnDay: '{{day}} ساعت {{clock}}',
    from: 'از {{moment}}',
    until: 'تا {{moment}}',
    untilEndOf: 'تا پایان {{moment}}',
  },
);
