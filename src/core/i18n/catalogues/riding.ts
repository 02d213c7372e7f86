import { catalogue } from '../catalogue';

export const riding = catalogue(
  {
    title: 'Riding the metro',
    reported: 'As reported on {{date}}',
    hours: 'First and last trains',
    wholeLine:
      'Trains that run the whole line, as they leave each end. Closures and special services are in each station’s timetable.',
    from: 'From {{station}}',
    firstAndLast: '{{first}} to {{last}}',
    noTrains: 'No trains on this day',
    noTimetable: 'No timetable is published',
  },
  {
    title: 'راهنمای سفر با مترو',
    reported: 'طبق خبر {{date}}',
    hours: 'اولین و آخرین قطار',
    wholeLine:
      'ساعت حرکت قطارهایی که تا انتهای خط می‌روند، از دو سر خط. تعطیلی‌ها و سرویس‌های ویژه را در زمان‌بندی هر ایستگاه ببینید.',
    from: 'از {{station}}',
    firstAndLast: '{{first}} تا {{last}}',
    noTrains: 'در این روز قطار ندارد',
    noTimetable: 'زمان‌بندی منتشر نشده است',
  },
);
