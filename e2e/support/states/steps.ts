import { stringsIn } from '../../../src/core/i18n/strings';
import { sheetAtRest } from '../map';

const named = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true }).first();

/** Steps, each given the page and the app's words in the test's language. */
export const press = (catalogue, key) => (page, language) =>
  named(page, stringsIn(language, catalogue)(key)).click();
export const pressRow = (start) => (page) =>
  page.getByRole('button', { name: start }).first().click();
export const type = (catalogue, key, text) => (page, language) =>
  named(page, stringsIn(language, catalogue)(key)).fill(text);

/** Text that shows a state has drawn, in each language. */
export const says = (catalogue, key) => ({
  en: stringsIn('en', catalogue)(key),
  fa: stringsIn('fa', catalogue)(key),
});

export const openSheet = [
  type('map', 'search', 'تجریش'),
  pressRow(/^(Tajrish|تجریش)[,،]/),
  sheetAtRest,
];
