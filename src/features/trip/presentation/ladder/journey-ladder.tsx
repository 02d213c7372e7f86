import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ServiceTime } from '@/core/domain/minutes';
import { useFormats, useStrings } from '@/core/i18n/use-language';
import { colours, size } from '@/core/theme';
import { Disc } from '@/core/widgets/disc';
import type { Ends } from '@/features/advice/domain/walks';
import { lineOf } from '@/features/network/domain/lookup';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';
import type { Leg } from '@/features/routing/domain/router';

import type { LegStop, Progress } from '../../domain/progress';
import { useJourneyWords } from '../use-journey-words';
import { PlaceRung } from './place-rung';
import { Ride } from './ride';
import { Rung } from './rung';
import { WalkGap } from './walk-gap';

interface Props {
  readonly legs: readonly Leg[];
  readonly ends: Ends;
  /** Marks the position, and makes every stop a button instead of just the changes. */
  readonly progress?: Progress;
  readonly onStop?: (stop: LegStop) => void;
  /** What to show under the rung where a leg is boarded. */
  readonly atBoarding: (legIndex: number) => ReactNode;
}

export function JourneyLadder({
  legs,
  ends,
  progress,
  onStop,
  atBoarding,
}: Props): ReactNode {
  const t = useStrings('route');
  const underWay = useStrings('underWay');
  const formats = useFormats();
  const words = useJourneyWords();
  const bundle = useBundle();
  const clock = (time: ServiceTime | null): string | null =>
    time === null ? null : formats.time(time);

  return (
    <View testID="ladder">
      {legs[0].fromStationId === ends.from.station.id && (
        <PlaceRung side="from" end={ends.from} trainTime={legs[0].depart} />
      )}
      {legs.map((leg, legIndex) => {
        const { fromStationId, toStationId } = leg;
        const line = lineOf(bundle, leg.lineId);
        const next = legs.at(legIndex + 1);
        const end = words.station(toStationId);
        const isFirst = legIndex === 0;
        const isCurrent = progress?.legIndex === legIndex;
        const markAt = (stationId: string): string | undefined =>
          isCurrent && progress.stationId === stationId
            ? underWay(progress.leftStationId ? 'nextStop' : 'hereNow')
            : undefined;
        const open =
          onStop && ((stationId: string) => onStop({ legIndex, stationId }));
        return (
          <Fragment key={`${leg.lineId} ${fromStationId}`}>
            <Rung
              marker={<LineBadge line={line} size="disc" />}
              railColour={line.colour}
              title={isFirst ? words.station(fromStationId) : undefined}
              signName={isFirst ? words.signName(fromStationId) : undefined}
              direction={words.direction(leg)}
              lift={isFirst ? words.lift(fromStationId) : undefined}
              remarks={words.trainRemarks(leg)}
              time={clock(leg.depart)}
              mark={markAt(fromStationId)}
              onPress={progress && open && (() => open(fromStationId))}
            />
            <Ride
              leg={leg}
              colour={line.colour}
              isCurrent={isCurrent && progress.phase === 'riding'}
              markAt={markAt}
              onStop={progress && open}
            >
              {atBoarding(legIndex)}
            </Ride>
            <Rung
              marker={
                <Disc
                  icon={next ? 'directions-walk' : 'flag'}
                  colour={next ? colours.tint : line.colour}
                  diameter={size.target}
                />
              }
              title={t(next ? 'changeAt' : 'getOffAt', { station: end })}
              signName={words.signName(toStationId)}
              lift={words.lift(toStationId)}
              time={clock(leg.arrive)}
              mark={markAt(toStationId)}
              onPress={(progress ?? next) && open && (() => open(toStationId))}
            />
            {next && <WalkGap text={words.change(leg, next)} />}
          </Fragment>
        );
      })}
      <PlaceRung
        side="to"
        end={ends.to}
        trainTime={legs[legs.length - 1].arrive}
      />
    </View>
  );
}
