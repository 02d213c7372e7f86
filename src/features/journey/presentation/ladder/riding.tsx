import { useState, type ReactNode } from 'react';

import type { ServiceTime } from '@/core/domain/minutes';
import { useStrings } from '@/core/i18n/use-language';
import { Tap } from '@/core/widgets/tap';
import { callsOf, type TimedLeg } from '@/features/routing/domain/router';

import { LadderLine } from './ladder-line';
import { useLadderStyles } from './ladder-styles';
import { Stops } from './stops';

/** More than this would push the stop to get off at out of view on a small phone. */
const MOST_STOPS = 6;
const KEPT_AT_EACH_END = 2;

/** The stops that are left of the ride that the rider is on. */
export function Riding({
  leg,
  time,
}: {
  leg: TimedLeg;
  time: ServiceTime;
}): ReactNode {
  const t = useStrings('underWay');
  const styles = useLadderStyles();
  const [isOpen, setIsOpen] = useState(false);
  const stops = callsOf(leg)
    .slice(0, -1)
    .filter((call) => call.time >= time);
  const mark = stops.at(0)?.time === time ? 'hereNow' : 'nextStop';
  if (isOpen || stops.length <= MOST_STOPS)
    return <Stops stops={stops} mark={mark} />;
  const label = t('moreStops', { count: stops.length - 2 * KEPT_AT_EACH_END });
  return (
    <>
      <Stops stops={stops.slice(0, KEPT_AT_EACH_END)} mark={mark} />
      <Tap
        label={label}
        onPress={() => setIsOpen(true)}
        style={[styles.rung, styles.centred]}
      >
        <LadderLine look="muted">{label}</LadderLine>
      </Tap>
      <Stops stops={stops.slice(-KEPT_AT_EACH_END)} />
    </>
  );
}
