import { createInstance, type FormatterModule, type TFunction } from 'i18next';

import { digitsIn } from '../domain/digits';
import type { Language } from '../domain/language';
import { common } from './catalogues/common';
import { favourites } from './catalogues/favourites';
import { geo } from './catalogues/geo';
import { map } from './catalogues/map';
import { places } from './catalogues/places';
import { planner } from './catalogues/planner';
import { route } from './catalogues/route';
import { settings } from './catalogues/settings';
import { stations } from './catalogues/stations';
import { timetable } from './catalogues/timetable';

const catalogues = {
  common,
  favourites,
  geo,
  map,
  places,
  planner,
  route,
  settings,
  stations,
  timetable,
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

/** Numbers take the language's digits; a rider's own text stays as typed. */
const localDigits: FormatterModule = {
  type: 'formatter',
  init: () => {},
  add: () => {},
  addCached: () => {},
  format: (value, _format, language) =>
    typeof value === 'number' ? digitsIn(language as Language, value) : value,
};

const i18n = createInstance().use(localDigits);
void i18n.init({
  resources: { en: resourcesIn('en'), fa: resourcesIn('fa') },
  lng: 'en',
  fallbackLng: false,
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false, alwaysFormat: true },
});

export function stringsIn<Name extends CatalogueName>(
  language: Language,
  name: Name,
): Strings<Name> {
  return i18n.getFixedT(language, name);
}
