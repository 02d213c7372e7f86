import type { ReactNode } from 'react';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import type { Stoppage } from '@/features/closures/domain/stoppage';
import { useReasonWords } from '@/features/closures/presentation/use-reason-words';
import { stoppageOnTheWay, type Reach } from '@/features/map/domain/reach';
import type { Station } from '@/features/network/domain/bundle';

import { useOriginName } from '../use-origin-name';

interface Props {
  readonly reach: Reach;
  readonly station: Station;
}

/** The sheet's own notices and trains say what is shut at its station and on its lines. */
function isToldBySheet(stoppage: Stoppage, { id, lineIds }: Station): boolean {
  return stoppage.effect === 'closed'
    ? stoppage.stationIds.includes(id)
    : stoppage.lineIds.some((lineId) => lineIds.includes(lineId));
}

/** A station's travel time, and the reason if it is missing or has changed. */
export function TravelTimeLine({ reach, station }: Props): ReactNode {
  const t = useStrings('map');
  const formats = useFormats();
  const reasons = useReasonWords();
  const origin = useOriginName(reach);
  const { date, time } = reach.leavesAt;
  const minutes = reach.minutes.get(station.id);
  if (minutes === 0) return null;
  const stoppage = stoppageOnTheWay(reach, station.id);
  const lines = [
    minutes === undefined
      ? t('noTrainHere', { origin })
      : t('timeFrom', {
          origin,
          duration: formats.duration(minutes),
          time: formats.time(time + minutes),
        }),
    stoppage &&
      !isToldBySheet(stoppage, station) &&
      reasons.sentence(stoppage, date),
  ];
  return (
    <AppText size="detail" weight="bold">
      {lines.filter(Boolean).join('\n')}
    </AppText>
  );
}
