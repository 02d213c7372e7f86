import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';
import { lineOf } from '@/features/network/domain/lookup';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';
import {
  callsOf,
  isTimed,
  type Leg,
  type TrainToLetGo,
} from '@/features/routing/domain/router';

import { useJourneyWords } from '../use-journey-words';
import { LadderLine, Signs, useHasLift } from './ladder-line';
import { useLadderStyles } from './ladder-styles';
import { Stops } from './stops';

export interface BoardingNotes {
  readonly toLetGo?: readonly TrainToLetGo[];
  readonly warning?: string;
}

interface Props extends BoardingNotes {
  readonly leg: Leg;
  /** Elsewhere the rung above has named the station. */
  readonly isFirst: boolean;
}

/** Which train to take, which opens to the stops on the way. */
export function Boarding({ leg, isFirst, toLetGo, warning }: Props): ReactNode {
  const t = useStrings('route');
  const common = useStrings('common');
  const styles = useLadderStyles();
  const formats = useFormats();
  const words = useJourneyWords();
  const [isOpen, setIsOpen] = useState(false);
  const { fromStationId, towardsStationId, express } = leg;
  const hasLift = useHasLift(fromStationId);
  const time = isTimed(leg) ? leg.depart : undefined;
  const badge = (
    <View style={styles.marker}>
      <LineBadge line={lineOf(useBundle(), leg.lineId)} />
    </View>
  );
  const summary = [
    t('stops', { count: leg.stops }),
    formats.duration(leg.rideMinutes),
  ].join(t('separator'));
  const remarks = words.trainRemarks(leg, toLetGo);
  const spoken = [
    isFirst && words.station(fromStationId),
    isFirst && hasLift && t('lift'),
    time !== undefined && formats.time(time),
    express && common('express'),
    words.train(leg),
    summary,
    ...remarks,
    warning,
  ];
  const calls = isTimed(leg)
    ? callsOf(leg)
    : leg.stationIds.map((stationId) => ({ stationId }));
  const label = formats.list(spoken.filter((it) => typeof it === 'string'));
  const hasStops = leg.stops > 1;
  const lines = (
    <>
      {isFirst && (
        <LadderLine marker={badge} look="station" time={time}>
          {words.station(fromStationId)}
          <Signs stationId={fromStationId} showsLift />
        </LadderLine>
      )}
      <LadderLine marker={!isFirst && badge} time={isFirst ? undefined : time}>
        {express && <Icon name="bolt" size={15} />}
        {t(express ? 'expressTo' : 'towards', {
          station: words.station(towardsStationId),
        })}
        <Signs stationId={towardsStationId} />
      </LadderLine>
      {remarks.length > 0 && (
        <AppText size="caption">{remarks.join(' ')}</AppText>
      )}
      {warning && (
        <AppText size="caption" style={styles.warning}>
          {warning}
        </AppText>
      )}
      {hasStops && (
        <AppText size="caption" tone="muted">
          {summary}{' '}
          <Icon name={isOpen ? 'expand-less' : 'expand-more'} size={14} />
        </AppText>
      )}
    </>
  );
  if (!hasStops)
    return (
      <View
        accessible
        role="group"
        aria-label={label}
        style={[styles.rung, styles.spaced]}
      >
        {lines}
      </View>
    );
  return (
    <>
      <Tap
        label={label}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.rung}
      >
        {lines}
      </Tap>
      {isOpen && <Stops stops={calls.slice(1, -1)} />}
    </>
  );
}
