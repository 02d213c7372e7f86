import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { colours, radius, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';
import { useBundle } from '@/features/network/presentation/use-bundle';
import type { Leg } from '@/features/routing/domain/journey';
import { legCalls } from '@/features/routing/domain/leg-calls';

import { useJourneyWords } from '../use-journey-words';
import { ladderStyles } from './rung';

interface Props {
  readonly leg: Leg;
  readonly colour: string;
}

/** The rail between two rungs, which opens to the stops on the way. */
export function Ride({ leg, colour }: Props): ReactNode {
  const t = useStrings('route');
  const formats = useFormats();
  const [isOpen, setIsOpen] = useState(false);
  const summary = [
    t('stops', { count: leg.stops }),
    formats.duration(leg.rideMinutes),
  ].join(t('separator'));
  const text = (
    <AppText size="detail" tone="muted" style={styles.summaryText}>
      {summary}
    </AppText>
  );

  return (
    <View style={ladderStyles.row}>
      <View style={ladderStyles.track}>
        <View style={[ladderStyles.rail, { backgroundColor: colour }]} />
      </View>
      <View style={ladderStyles.text}>
        {leg.stops > 1 ? (
          <Tap
            label={summary}
            aria-expanded={isOpen}
            onPress={() => setIsOpen(!isOpen)}
            style={styles.summary}
          >
            {text}
            <Icon
              name={isOpen ? 'expand-less' : 'expand-more'}
              colour={colours.muted}
            />
          </Tap>
        ) : (
          <View style={styles.summary}>{text}</View>
        )}
        {isOpen && <StopsOnTheWay leg={leg} colour={colour} />}
      </View>
    </View>
  );
}

function StopsOnTheWay({ leg, colour }: Props): ReactNode {
  const formats = useFormats();
  const words = useJourneyWords();
  const calls = legCalls(useBundle(), leg).slice(1, -1);
  return calls.map(({ stationId, time }) => (
    <View key={stationId} accessible style={[ladderStyles.spread, styles.stop]}>
      <View style={[styles.dot, { borderColor: colour }]} />
      <AppText size="detail" style={ladderStyles.name}>
        {words.station(stationId)}
      </AppText>
      {time !== null && (
        <AppText size="detail" tone="muted">
          {formats.time(time)}
        </AppText>
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
  },
  summaryText: { flexShrink: 1 },
  stop: { paddingBottom: space.inner },
  // Centred on the rail, in the column before the text.
  dot: {
    position: 'absolute',
    start: -41,
    top: 4,
    width: 14,
    height: 14,
    borderWidth: 3,
    borderRadius: radius.round,
    backgroundColor: colours.paper,
  },
});
