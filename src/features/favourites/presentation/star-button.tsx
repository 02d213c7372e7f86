import type { ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { useChangeRecord, useRecords } from '@/core/storage/use-records';
import { RoundButton } from '@/core/widgets/round-button';
import { Deliberate } from '@/core/widgets/tap';

import { starKind } from '../domain/records';
import { useStamp } from './use-stamp';

export function StarButton({ stationId }: { stationId: string }): ReactNode {
  const t = useStrings('favourites');
  const changeStar = useChangeRecord(starKind);
  const stamp = useStamp();
  const isStarred = useRecords(starKind).items.some(
    (star) => star.stationId === stationId,
  );
  return (
    <Deliberate>
      <RoundButton
        fill="paper"
        icon={isStarred ? 'star' : 'star-border'}
        label={t(isStarred ? 'unstar' : 'star')}
        // It does what it showed, even if another tab got there first.
        onPress={() =>
          changeStar(stationId, (stored) =>
            isStarred ? undefined : (stored ?? { ...stamp(), stationId }),
          )
        }
      />
    </Deliberate>
  );
}
