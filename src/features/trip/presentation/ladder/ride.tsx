import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormats, useStrings } from '@/core/i18n/use-language';
import { colours, radius, size, space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { routerFor, type Leg } from '@/features/routing/domain/router';

import { useJourneyWords } from '../use-journey-words';
import { ladderStyles } from './ladder-styles';
import { Mark } from './mark';

interface Props {
  readonly leg: Leg;
  readonly colour: string;
  /** The leg being ridden shows its stops unasked. */
  readonly isCurrent: boolean;
  readonly markAt: (stationId: string) => string | undefined;
  readonly onStop?: (stationId: string) => void;
  readonly children?: ReactNode;
}

/** The rail between two rungs, which opens to the stops on the way. */
export function Ride(props: Props): ReactNode {
  const { leg, colour, isCurrent, children } = props;
  const t = useStrings('route');
  const formats = useFormats();
  const [isOpen = isCurrent, setIsOpen] = useState<boolean>();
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
        {children}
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
        {isOpen && <StopsOnTheWay {...props} />}
      </View>
    </View>
  );
}

function StopsOnTheWay({ leg, colour, markAt, onStop }: Props): ReactNode {
  const formats = useFormats();
  const words = useJourneyWords();
  const calls = routerFor(useBundle()).calls(leg).slice(1, -1);
  return calls.map((call) => {
    const { stationId } = call;
    const [name, mark] = [words.station(stationId), markAt(stationId)];
    const time = call.time === null ? undefined : formats.time(call.time);
    const contents = (
      <>
        <View
          style={[styles.dot, { borderColor: colour }, !!mark && styles.marked]}
        />
        {mark && <Mark text={mark} />}
        <View style={ladderStyles.spread}>
          <AppText
            size="detail"
            weight={mark ? 'bold' : 'regular'}
            style={ladderStyles.name}
          >
            {name}
          </AppText>
          <AppText size="detail" tone="muted">
            {time}
          </AppText>
        </View>
      </>
    );
    return onStop ? (
      <Tap
        key={stationId}
        label={formats.list(
          [mark, name, time].filter((part) => part !== undefined),
        )}
        onPress={() => onStop(stationId)}
        style={styles.stop}
      >
        {contents}
      </Tap>
    ) : (
      <View key={stationId} accessible style={styles.stop}>
        {contents}
      </View>
    );
  });
}

const DOT = 14;

const styles = StyleSheet.create({
  summary: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
  },
  summaryText: { flexShrink: 1 },
  stop: { justifyContent: 'center', paddingVertical: space.tight },
  // Centred on the rail, in the column before the text.
  dot: {
    position: 'absolute',
    start: -space.inner - (size.target + DOT) / 2,
    width: DOT,
    height: DOT,
    borderWidth: 3,
    borderRadius: radius.round,
    backgroundColor: colours.paper,
  },
  marked: {
    borderColor: colours.ink,
    backgroundColor: colours.brand,
    transform: [{ scale: 1.5 }],
  },
});
