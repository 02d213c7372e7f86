import type { ReactNode } from 'react';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { useReasonWords } from '@/features/closures/presentation/use-reason-words';
import { stoppageOnTheWay, type Reach } from '@/features/map/domain/reach';

import { useOriginName } from '../use-origin-name';

interface Props {
  readonly reach: Reach;
  readonly stationId: string;
}

/** A station's travel time, and the reason if it is missing or has changed. */
export function TravelTimeLine({ reach, stationId }: Props): ReactNode {
  const t = useStrings('map');
  const formats = useFormats();
  const reasons = useReasonWords();
  const origin = useOriginName(reach);
  const { date, time } = reach.leavesAt;
  const minutes = reach.minutes.get(stationId);
  if (minutes === 0) return null;
  const stoppage = stoppageOnTheWay(reach, stationId);
  const lines = [
    minutes === undefined
      ? t('noTrainHere', { origin })
      : t('timeFrom', {
          origin,
          duration: formats.duration(minutes),
          time: formats.time(time + minutes),
        }),
    stoppage && reasons.sentence(stoppage, date),
  ];
  return (
    <AppText size="detail" weight="bold">
      {lines.filter(Boolean).join('\n')}
    </AppText>
  );
}
