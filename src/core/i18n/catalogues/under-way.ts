import { catalogue } from '../catalogue';

export const underWay = catalogue(
  {
    start: 'Start trip',
    end: 'End trip',
    aboard: 'On the {{time}}?',
    yes: 'Yes',
    no: 'No',

    board: 'Board {{line}} towards {{towards}} at {{station}}, {{time}}',
    change: 'Change to {{line}} towards {{towards}}, {{time}}',
    ride_one: 'Next stop: get off at {{station}}, {{time}}',
    ride_other: '{{count}} stops, then get off at {{station}}, {{time}}',
    getOffNow: 'Get off now, at {{station}}',
    arrived: 'You have arrived at {{station}}',
    arrival: 'Arrive {{time}} at {{station}}',
    byTheClock:
      'By the timetable and the clock. To correct it, tap the station you are at.',
    hereNow: 'You are here',
    nextStop: 'Next stop',

    missed: 'Missed it',
    nextTrain: 'Next train {{depart}}, arrive {{arrive}}',
    noNextTrain: 'No later train gets there today',
    iAmHere: 'I am here now',
    replan: 'Re-plan from here',
    closureAhead: 'A closure is on your way',
  },
  {
    start: 'شروع سفر',
    end: 'پایان سفر',
    aboard: 'سوار قطار {{time}} هستید؟',
    yes: 'بله',
    no: 'نه',

    board: 'ساعت {{time}} در {{station}} سوار {{line}} به سمت {{towards}} شوید',
    change: 'به سکوی {{line}} به سمت {{towards}} بروید، ساعت {{time}}',
    ride_one: 'ایستگاه بعد، در {{station}} پیاده شوید، ساعت {{time}}',
    ride_other:
      '{{count}} ایستگاه دیگر در {{station}} پیاده شوید، ساعت {{time}}',
    getOffNow: 'همین‌جا، در {{station}} پیاده شوید',
    arrived: 'به {{station}} رسیدید',
    arrival: 'رسیدن به {{station}}: {{time}}',
    byTheClock:
      'بر پایهٔ جدول زمانی و ساعت. برای اصلاح، روی ایستگاهی که در آن هستید بزنید.',
    hereNow: 'اینجا هستید',
    nextStop: 'ایستگاه بعد',

    missed: 'جا ماندم',
    nextTrain: 'قطار بعد {{depart}}، رسیدن {{arrive}}',
    noNextTrain: 'امروز قطار دیگری شما را نمی‌رساند',
    iAmHere: 'اکنون اینجا هستم',
    replan: 'مسیریابی از اینجا',
    closureAhead: 'بخشی از مسیرتان بسته است',
  },
);
