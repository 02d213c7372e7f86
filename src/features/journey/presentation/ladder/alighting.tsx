import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { Tap } from '@/core/widgets/tap';
import { openStation } from '@/features/network/presentation/open-station';
import { isTimed, type Leg } from '@/features/routing/domain/router';

import { useJourneyWords } from '../use-journey-words';
import { LadderLine, Signs, TrackIcon, useHasLift } from './ladder-line';
import { useLadderStyles } from './ladder-styles';

interface Props {
  readonly leg: Leg;
  readonly next: Leg | undefined;
  readonly colour: string;
  /** The timetable puts the rider here, or here next. */
  readonly isMarked: boolean;
}

/** Where to get off, and the way to the next train. A change opens its station. */
export function Alighting({ leg, next, colour, isMarked }: Props): ReactNode {
  const t = useStrings('route');
  const styles = useLadderStyles();
  const formats = useFormats();
  const words = useJourneyWords();
  const { toStationId } = leg;
  const hasLift = useHasLift(toStationId);
  const station = words.station(toStationId);
  const time = isTimed(leg) ? leg.arrive : undefined;
  const change = next && words.change(leg, next);
  const spoken = [
    t(next ? 'changeAt' : 'getOffAt', { station }),
    time !== undefined && formats.time(time),
    hasLift && t('lift'),
    change,
  ];
  const label = formats.list(spoken.filter((it) => typeof it === 'string'));
  const dot = (
    <View
      style={[styles.dot, { borderColor: colour }, isMarked && styles.here]}
    />
  );
  const name = (
    <LadderLine marker={dot} look="station" time={time}>
      {station}
      <Signs stationId={toStationId} showsLift />
    </LadderLine>
  );
  return change ? (
    <Tap
      label={label}
      onPress={() => openStation(toStationId)}
      style={[styles.rung, styles.spaced]}
    >
      {name}
      <LadderLine marker={<TrackIcon name="directions-walk" />} look="muted">
        {change}
      </LadderLine>
    </Tap>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.rung}>
      {name}
    </View>
  );
}
