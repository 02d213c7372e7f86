import { catalogue } from '../catalogue';

export const search = catalogue(
  {
    similar: 'Similar results',
    onlySimilar: 'No exact match. Similar results:',
    nothingFound: 'No station or place matches. Check the spelling.',
    nearest: '{{distance}} from {{station}}',
    alsoCalled: 'Also called {{alias}}',
    neighbourhood: 'Neighbourhood',
    more: 'Show {{total}} more',
    farAway: 'That point is far from every station. Check the numbers.',
    oneStation: '1 station: {{station}}',
    manyStations: '{{total}} stations, {{first}} to {{last}}',
    noStation: 'No station is on it. The nearest, {{distance}} away:',
    onTheMap: 'On the map',
  },
  {
    similar: 'نتایج مشابه',
    onlySimilar: 'این نام پیدا نشد. نتایج مشابه:',
    nothingFound:
      'ایستگاه، مکان یا خیابانی با این نام پیدا نشد. املا را بررسی کنید.',
    nearest: '{{distance}} تا ایستگاه {{station}}',
    alsoCalled: 'نام دیگر: {{alias}}',
    neighbourhood: 'محله',
    more: 'نمایش {{total}} مورد دیگر',
    farAway: 'این نقطه از همهٔ ایستگاه‌ها دور است. عددها را بررسی کنید.',
    oneStation: '۱ ایستگاه: {{station}}',
    manyStations: '{{total}} ایستگاه، از {{first}} تا {{last}}',
    noStation: 'ایستگاه ندارد. نزدیک‌ترین ایستگاه، با {{distance}} فاصله:',
    onTheMap: 'روی نقشه',
  },
);
