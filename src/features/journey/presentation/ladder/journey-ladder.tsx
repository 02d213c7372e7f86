import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ServiceTime } from '@/core/domain/minutes';
import type { Door } from '@/features/advice/domain/doors';
import { lineOf } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { callsOf, isTimed, type Leg } from '@/features/routing/domain/router';

import { Alighting } from './alighting';
import { Boarding, type BoardingNotes } from './boarding';
import { DoorRung } from './door-rung';
import { useLadderStyles } from './ladder-styles';
import { Riding } from './riding';

interface Props {
  /** At least one. */
  readonly legs: readonly Leg[];
  /** Each is left out where the rider will not walk from it or to it. */
  readonly from?: Door;
  readonly to?: Door;
  /** By leg. */
  readonly notes?: readonly BoardingNotes[];
  /** The time now, for a rider who is on the first leg's train. */
  readonly aboardAt?: ServiceTime;
}

export function JourneyLadder({
  legs,
  from,
  to,
  notes = [],
  aboardAt,
}: Props): ReactNode {
  const styles = useLadderStyles();
  const bundle = useBundle();
  const [first, last] = [legs[0], legs[legs.length - 1]];
  const ride =
    aboardAt !== undefined && isTimed(first)
      ? { leg: first, time: aboardAt }
      : null;
  const isLastHop =
    ride !== null &&
    callsOf(ride.leg).filter(({ time }) => time >= ride.time).length === 1;
  return (
    <View testID="ladder">
      {from && (
        <DoorRung
          side="from"
          door={from}
          stationId={first.fromStationId}
          platformTime={
            isTimed(first) ? first.depart - (first.waitMinutes ?? 0) : undefined
          }
        />
      )}
      {legs.map((leg, at) => {
        const { colour } = lineOf(bundle, leg.lineId);
        return (
          <Fragment key={at}>
            <View>
              <View style={[styles.rail, { backgroundColor: colour }]} />
              {at === 0 && ride ? (
                <Riding {...ride} />
              ) : (
                <Boarding leg={leg} isFirst={at === 0} {...notes[at]} />
              )}
            </View>
            <Alighting
              leg={leg}
              next={legs.at(at + 1)}
              colour={colour}
              isMarked={at === 0 && isLastHop}
            />
          </Fragment>
        );
      })}
      {to && (
        <DoorRung
          side="to"
          door={to}
          stationId={last.toStationId}
          platformTime={isTimed(last) ? last.arrive : undefined}
        />
      )}
    </View>
  );
}
