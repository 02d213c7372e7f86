import { createInstance, type FormatterModule, type TFunction } from 'i18next';

import { digitsIn } from '../domain/digits';
import type { Language } from '../domain/language';
import { calendar } from './catalogues/calendar';
import { closures } from './catalogues/closures';
import { common } from './catalogues/common';
import { favourites } from './catalogues/favourites';
import { geo } from './catalogues/geo';
import { map } from './catalogues/map';
import { places } from './catalogues/places';
import { planner } from './catalogues/planner';
import { riding } from './catalogues/riding';
import { route } from './catalogues/route';
import { search } from './catalogues/search';
import { settings } from './catalogues/settings';
import { stations } from './catalogues/stations';
import { timetable } from './catalogues/timetable';
import { underWay } from './catalogues/under-way';

const catalogues = {
  closures,
  calendar,
  common,
  favourites,
  geo,
  map,
  places,
  planner,
  riding,
  route,
  search,
  settings,
  stations,
  timetable,
  underWay,
};

type Catalogues = typeof catalogues;
export type CatalogueName = keyof Catalogues;
export type Strings<Name extends CatalogueName> = TFunction<Name>;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in CatalogueName]: Catalogues[Name]['en'] };
  }
}

const resourcesIn = (language: Language) =>
  Object.fromEntries(
    Object.entries(catalogues).map(([name, pair]) => [name, pair[language]]),
  );

const OTHER_SCRIPT = { en: /[\u0600-\u06FF]/, fa: /[A-Za-z]/ };

/**
 * Numbers take the language's digits. Text stays as it is, but is isolated if
 * it runs the other way, or it would drag its neighbours out of order.
 */
function fitInto(language: Language, value: string | number): string {
  if (typeof value === 'number') return digitsIn(language, value);
  return OTHER_SCRIPT[language].test(value) ? `\u2068${value}\u2069` : value;
}

const insertions: FormatterModule = {
  type: 'formatter',
  init: () => {},
  add: () => {},
  addCached: () => {},
  format: (value, _format, language) => fitInto(language as Language, value),
};

const i18n = createInstance().use(insertions);
void i18n.init({
  resources: { en: resourcesIn('en'), fa: resourcesIn('fa') },
  lng: 'en',
  fallbackLng: false,
  defaultNS: 'common',
  keySeparator: false,
  nsSeparator: false,
  initAsync: false,
  interpolation: { escapeValue: false, alwaysFormat: true },
});

// Hermes has no Intl.PluralRules, for which i18next would throw and catch at
// each plural. Both languages' catalogues have one form for 1, and one for the rest.
const ONE_OR_OTHER = {
  select: (count: number) => (count === 1 ? 'one' : 'other'),
};
i18n.services.pluralResolver.getRule = () => ONE_OR_OTHER;

const lookups = new Map<string, unknown>();

export function stringsIn<Name extends CatalogueName>(
  language: Language,
  name: Name,
): Strings<Name> {
  const key = `${language} ${name}`;
  if (!lookups.has(key)) lookups.set(key, i18n.getFixedT(language, name));
  return lookups.get(key) as Strings<Name>;
}
