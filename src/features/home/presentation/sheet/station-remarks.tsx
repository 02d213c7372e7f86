import type { ReactNode } from 'react';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { FAR_METRES } from '@/features/location/presentation/use-nearest-station';
import type { Reach } from '@/features/map/domain/reach';
import { stationOf } from '@/features/network/domain/lookup';
import { placeNameIn } from '@/features/network/domain/place-name';
import { useBundle } from '@/features/network/presentation/use-bundle';

import type { Nearness } from '../use-selection';

/** Why the sheet shows a station that the rider did not name. */
export function NearnessLine({ place, metres }: Nearness): ReactNode {
  const t = useStrings('map');
  const language = useLanguage();
  const distance = useFormats().distance(metres);
  return (
    <AppText size="detail" weight="bold">
      {place
        ? t('nearestTo', { place: placeNameIn(language, place), distance })
        : t(metres > FAR_METRES ? 'farFromYou' : 'nearestToYou', { distance })}
    </AppText>
  );
}

interface Props {
  readonly reach: Reach;
  readonly stationId: string;
}

export function TravelTimeLine({ reach, stationId }: Props): ReactNode {
  const t = useStrings('map');
  const formats = useFormats();
  const station = nameIn(useLanguage(), stationOf(useBundle(), reach.originId));
  const minutes = reach.minutes.get(stationId);
  if (stationId === reach.originId) return null;
  return (
    <AppText size="detail" weight="bold">
      {minutes === undefined
        ? t('noTrainFrom', { station })
        : t('timeFrom', {
            station,
            duration: formats.duration(minutes),
            time: formats.time(reach.leavesAt + minutes),
          })}
    </AppText>
  );
}
