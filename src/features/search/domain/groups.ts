import type { Bundle, Place, Station } from '@/features/network/domain/bundle';
import {
  findStation,
  oneLinePerNumber,
} from '@/features/network/domain/lookup';
import {
  PLACE_CATEGORIES,
  type PlaceCategory,
} from '@/features/network/domain/place-category';

import { foundPlace, foundStation, type Found } from './found';

/** A name for many things at once. Only the whole name finds them. */
export interface Group {
  readonly kind: 'line' | 'category' | 'facility';
  readonly names: readonly string[];
  readonly members: readonly (Station | Place)[];
}

/** Each category's labels, and other words for it. */
const CATEGORY_NAMES: Record<PlaceCategory, readonly string[]> = {
  residential: ['residential', 'مسکونی'],
  sport: ['sport', 'ورزشی'],
  religious: ['religious', 'مذهبی', 'زیارتی'],
  cultural: ['cultural', 'culture', 'فرهنگی'],
  judicial: ['judicial', 'قضایی'],
  scientific: ['scientific', 'education', 'علمی', 'آموزشی'],
  entertainment: ['entertainment', 'تفریحی'],
  industrial: ['industrial', 'صنعتی'],
  political: ['political', 'سیاسی'],
  commercial: ['commercial', 'shopping', 'تجاری'],
  medical: ['medical', 'health', 'درمانی'],
  military: ['military', 'نظامی'],
  economic: ['economic', 'اقتصادی'],
  administrative: ['administrative', 'اداری'],
  historical: ['historical', 'historic', 'تاریخی'],
  amenity: ['public amenity', 'amenity', 'خدمات عمومی'],
};

const withPlaces = (name: string): string[] =>
  /[a-z]/.test(name)
    ? [name, `${name} places`]
    : [name, `مراکز ${name}`, `اماکن ${name}`, `مکان‌های ${name}`];

/** A numbered line takes in its branches. Its stations are in running order. */
function linesOf(bundle: Bundle): Group[] {
  const mainLines = oneLinePerNumber(bundle.lines);
  return bundle.lines.map((line) => {
    const parts = mainLines.includes(line)
      ? bundle.lines.filter(({ number }) => number === line.number)
      : [line];
    const ids = new Set(parts.flatMap(({ stationIds }) => stationIds));
    return {
      kind: 'line',
      names: [line.nameFa, line.nameEn],
      members: [...ids].flatMap((id) => findStation(bundle, id) ?? []),
    };
  });
}

export function membersOf(bundle: Bundle, { members }: Group): Found[] {
  return members.map((member) =>
    'category' in member ? foundPlace(bundle, member) : foundStation(member),
  );
}

export function groupsOf(bundle: Bundle): Group[] {
  const categories = PLACE_CATEGORIES.map((category): Group => ({
    kind: 'category',
    names: CATEGORY_NAMES[category].flatMap(withPlaces),
    members: bundle.places.filter((place) => place.category === category),
  }));
  const facilities = bundle.facilities.map(
    ({ code, labelFa, labelEn }): Group => ({
      kind: 'facility',
      names: [labelFa, labelEn, code],
      members: bundle.stations.filter(({ facilityCodes }) =>
        facilityCodes.includes(code),
      ),
    }),
  );
  return [...linesOf(bundle), ...categories, ...facilities].filter(
    ({ members }) => members.length > 0,
  );
}
