import { useState, type ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { Icon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';
import {
  LadderLine,
  TrackIcon,
} from '@/features/journey/presentation/ladder/ladder-line';
import { useLadderStyles } from '@/features/journey/presentation/ladder/ladder-styles';
import { Stops } from '@/features/journey/presentation/ladder/stops';
import { useJourneyWords } from '@/features/journey/presentation/use-journey-words';
import { callsOf, type TimedLeg } from '@/features/routing/domain/router';

/** The stops that are behind the rider, folded into one line. */
export function Behind({
  legs,
  time,
}: {
  legs: readonly TimedLeg[];
  time: number;
}): ReactNode {
  const t = useStrings('route');
  const styles = useLadderStyles();
  const words = useJourneyWords();
  const [isOpen, setIsOpen] = useState(false);
  const ids = legs.flatMap((leg, at) =>
    callsOf(leg).flatMap((call) =>
      at < legs.length - 1 || call.time < time ? call.stationId : [],
    ),
  );
  const passed = [...new Set(ids)];
  if (passed.length < 2) return null;
  const label = t('trip', {
    from: words.station(ids[0]),
    to: words.station(ids[ids.length - 1]),
  });
  return (
    <>
      <Tap
        label={label}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={[styles.rung, styles.centred]}
      >
        <LadderLine marker={<TrackIcon name="check" />} look="muted">
          {label}{' '}
          <Icon name={isOpen ? 'expand-less' : 'expand-more'} size={15} />
        </LadderLine>
      </Tap>
      {isOpen && <Stops stops={passed.map((stationId) => ({ stationId }))} />}
    </>
  );
}
