import { withUnbrokenNumbers } from './unbroken-numbers';

it.each([
  '1~h 15~min · 2~transfers',
  'Take line~4 towards Karaj at 07:52 today',
  '۱~ساعت و ۱۵~دقیقه، ۵٫۲~کیلومتر',
  'سوار خط~۳ شوید، ۰۸:۰۵ حرکت',
  '9~January 2027',
])('binds %s at each ~', (marked) => {
  expect(withUnbrokenNumbers(marked.replaceAll('~', ' '))).toBe(
    marked.replaceAll('~', '\u00A0'),
  );
});
