import { stationOf } from '@/features/network/domain/lookup';
import { frozenBundle } from '@/testing/frozen-bundle';

import { defaultLabel } from './trip-label';
import { ownName } from './trip-title';

const join = (language, from, to) =>
  `${from} ${language === 'fa' ? 'به' : 'to'} ${to}`;
const ends = { fromStationId: 'tajrish', toStationId: 'qolhak' };
const nameOf = (fields, bundle = frozenBundle) =>
  ownName(bundle, { ...ends, ...fields }, join);

it('knows every default label of the first release, shortened ones too', () => {
  const { stations } = frozenBundle;
  for (const [i, from] of stations.entries()) {
    const to = stations[(i + 37) % stations.length];
    for (const [language, name] of [
      ['en', 'nameEn'],
      ['fa', 'nameFa'],
    ]) {
      const label = defaultLabel(from[name], to[name], (a, b) =>
        join(language, a, b),
      );
      expect(
        nameOf({ fromStationId: from.id, toStationId: to.id, label }),
      ).toBeNull();
    }
  }
});

it('knows a default label whose station has since been renamed', () => {
  const renamed = {
    ...stationOf(frozenBundle, 'tajrish'),
    nameEn: 'North',
    aliases: ['Tajrish'],
  };
  const bundle = {
    ...frozenBundle,
    stations: [renamed, stationOf(frozenBundle, 'qolhak')],
  };
  expect(nameOf({ label: 'Tajrish to Gholhak' }, bundle)).toBeNull();
});

it('keeps a name that the rider gave, whatever it reads like', () => {
  expect(nameOf({ label: 'Work' })).toBe('Work');
  expect(nameOf({ label: 'Tajrish to Gholhak', isNamed: true })).toBe(
    'Tajrish to Gholhak',
  );
});
