import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';

import { useJourneyWords } from '../use-journey-words';
import { LadderLine } from './ladder-line';
import { useLadderStyles } from './ladder-styles';

interface Props {
  readonly stops: readonly { stationId: string; time?: number }[];
  /** Marks the first as where the timetable puts the rider. */
  readonly mark?: 'hereNow' | 'nextStop';
}

/** Stops that a train makes on the way. */
export function Stops({ stops, mark }: Props): ReactNode {
  const t = useStrings('underWay');
  const styles = useLadderStyles();
  const words = useJourneyWords();
  return stops.map(({ stationId, time }, at) => {
    const isMarked = mark && at === 0;
    return (
      <View key={stationId} accessible style={[styles.rung, styles.spaced]}>
        <LadderLine
          marker={isMarked && <View style={[styles.dot, styles.here]} />}
          time={time}
          isTimeMuted
        >
          {words.station(stationId)}
          {isMarked && (
            <AppText size="caption" tone="muted">{`  ${t(mark)}`}</AppText>
          )}
        </LadderLine>
      </View>
    );
  });
}
