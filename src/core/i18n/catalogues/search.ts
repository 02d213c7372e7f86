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
  },
  {
    similar: 'نتایج مشابه',
    onlySimilar: 'عین این نام پیدا نشد. نتایج مشابه:',
    nothingFound: 'ایستگاه یا مکانی پیدا نشد. املای نام را بررسی کنید.',
    nearest: '{{distance}} تا ایستگاه {{station}}',
    alsoCalled: 'نام دیگر: {{alias}}',
    neighbourhood: 'محله',
    more: 'نمایش {{total}} مورد دیگر',
  },
);
