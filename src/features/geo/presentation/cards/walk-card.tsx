import type { ReactNode } from 'react';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import {
  positionOf,
  type Door,
  type Doors,
} from '@/features/advice/domain/doors';
import { endWords } from '@/features/advice/presentation/end-words';
import { metresBetween } from '@/features/network/domain/distance';
import { entrancesOf } from '@/features/network/domain/entrances';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { goalOf } from '../../domain/subject';
import { CardText } from './card-text';
import { MapsAppButton } from './maps-app-button';

/** The map draws no path, since none is routed: the maps app has one. */
export function WalkCard({ doors }: { doors: Doors }): ReactNode {
  const t = useStrings('geo');
  const language = useLanguage();
  const formats = useFormats();
  const bundle = useBundle();
  const { from, to } = doors;
  const nameOf = (door: Door): string => {
    if (!door.point)
      return t('station', { station: nameIn(language, door.station) });
    if (door.end.kind === 'rider') return t('you');
    return endWords(bundle, door, language);
  };
  const distance = formats.distance(
    metresBetween(positionOf(from), positionOf(to)),
  );
  const hasEntrances = [from, to].some(
    ({ point, station }) =>
      !point && entrancesOf(bundle, station.id).length > 0,
  );
  const goal = goalOf(bundle, doors);
  return (
    <>
      <CardText
        title={t('walk', { from: nameOf(from), to: nameOf(to) })}
        detail={t(hasEntrances ? 'withEntrances' : 'straightLine', {
          distance,
        })}
      />
      {goal && <MapsAppButton position={goal} name={nameOf(to)} />}
    </>
  );
}
