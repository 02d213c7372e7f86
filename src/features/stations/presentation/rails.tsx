import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radius, themedStyles } from '@/core/theme';

import type { StripStop } from '../domain/line-strip';

/** The width of the lane that a rail runs down. */
const LANE = 40;
const RAIL = 8;
const RAIL_START = (LANE - RAIL) / 2;
const BEND = LANE / 2 + RAIL / 2;

/** The main line, running past a row of its branch. */
export function PassingLane({ stop }: { stop: StripStop }): ReactNode {
  const styles = useStyles();
  const fill = { backgroundColor: stop.line.colour };
  return (
    <View style={styles.lane}>
      {stop.branch?.hasMainLineBeside && <View style={[styles.rail, fill]} />}
    </View>
  );
}

/** A rail with a station on it: ringed in black where one can change. */
export function StopLane({ stop }: { stop: StripStop }): ReactNode {
  const styles = useStyles();
  const { line, rail, changes, isJunction } = stop;
  return (
    <View style={styles.lane}>
      <View
        style={[
          styles.rail,
          !rail.isAbove && styles.starts,
          !rail.isBelow && styles.ends,
          { backgroundColor: line.colour },
        ]}
      />
      <View
        style={[
          styles.stop,
          changes.length > 0 || isJunction
            ? styles.interchange
            : { borderColor: line.colour },
        ]}
      />
    </View>
  );
}

/** Stands for stations that are not shown: the rail breaks into dots. */
export function GapLane({ stop }: { stop: StripStop }): ReactNode {
  const styles = useStyles();
  const dot = [styles.dot, { backgroundColor: stop.line.colour }];
  return (
    <View style={[styles.lane, styles.dots]}>
      <View style={dot} />
      <View style={dot} />
      <View style={dot} />
    </View>
  );
}

/** An S-bend from the main line's lane into the branch's. */
export function Fork({ stop }: { stop: StripStop }): ReactNode {
  const styles = useStyles();
  const stroke = { borderColor: stop.line.colour };
  return (
    <View style={styles.fork}>
      <PassingLane stop={stop} />
      {stop.branch?.junction && (
        <>
          <View style={[styles.leaving, stroke]} />
          <View style={[styles.arriving, stroke]} />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  lane: { width: LANE, alignItems: 'center', justifyContent: 'center' },
  // Each rail overlaps the next, or a seam would show between rows.
  rail: { position: 'absolute', top: 0, bottom: -1, width: RAIL },
  starts: { top: '50%' },
  ends: { bottom: '50%' },
  stop: {
    width: 20,
    height: 20,
    borderWidth: 5,
    borderRadius: radius.round,
    backgroundColor: colours.paper,
  },
  interchange: {
    width: 26,
    height: 26,
    borderWidth: 4,
    borderColor: colours.ink,
  },
  dots: { justifyContent: 'space-evenly' },
  dot: { width: RAIL, height: RAIL, borderRadius: radius.round },
  fork: { width: 2 * LANE, flexDirection: 'row' },
  leaving: {
    position: 'absolute',
    top: 0,
    start: RAIL_START,
    width: BEND + 1,
    height: BEND,
    borderStartWidth: RAIL,
    borderBottomWidth: RAIL,
    borderBottomStartRadius: BEND,
  },
  arriving: {
    position: 'absolute',
    top: BEND - RAIL,
    bottom: -1,
    end: RAIL_START,
    width: BEND,
    borderTopWidth: RAIL,
    borderEndWidth: RAIL,
    borderTopEndRadius: BEND,
  },
}));
