import { compareNames } from './alphabetical';

const resorted = (language, names) =>
  [...names].reverse().sort(compareNames(language));

test.each([
  [
    'has پ چ ژ ک گ ی in their places',
    [
      'بیمه',
      'پرند',
      'تجریش',
      'جوادیه',
      'چیتگر',
      'زمزم',
      'ژاله',
      'قلهک',
      'کرج',
      'گلشهر',
      'وردآورد',
      'هروی',
      'یادگار',
    ],
  ],
  ['has آ before ا', ['آهنگ', 'ابن سینا']],
  ['files a hamza with alef', ['تئاتر شهر', 'تجریش']],
  ['takes numbers by their size', ['منطقه ۲', 'منطقه 9', 'منطقه ۱۰']],
  ['goes word by word', ['شهر ری', 'شهر زیبا', 'شهران']],
])('the Persian order %s', (_, names) => {
  expect(resorted('fa', names)).toEqual(names);
});

test('the English order ignores case and goes word by word', () => {
  const names = [
    'ahang',
    'Basij',
    'Mehrabad 1',
    'Mehrabad 4',
    'Shahr-e Rey',
    'Shahran',
  ];
  expect(resorted('en', names)).toEqual(names);
});
