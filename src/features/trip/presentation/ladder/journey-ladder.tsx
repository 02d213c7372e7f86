import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { colours, size } from '@/core/theme';
import { Disc } from '@/core/widgets/disc';
import { lineOf } from '@/features/network/domain/lookup';
import { LineBadge } from '@/features/network/presentation/line-badge';
import { useBundle } from '@/features/network/presentation/use-bundle';
import type { Journey } from '@/features/routing/domain/journey';

import { useJourneyWords } from '../use-journey-words';
import { Ride } from './ride';
import { Rung, WalkGap } from './rung';

export function JourneyLadder({ journey }: { journey: Journey }): ReactNode {
  const t = useStrings('route');
  const words = useJourneyWords();
  const bundle = useBundle();
  const { legs } = journey;

  return (
    <View testID="ladder">
      {legs.map((leg, at) => {
        const line = lineOf(bundle, leg.lineId);
        const next = legs.at(at + 1);
        const end = words.station(leg.toStationId);
        // After a change, the rung above has already named the station.
        const [title, ...details] = [
          ...(at === 0 ? [words.station(leg.fromStationId)] : []),
          words.direction(leg),
          ...words.trainRemarks(leg),
        ];
        return (
          <Fragment key={`${at} ${leg.lineId} ${leg.fromStationId}`}>
            <Rung
              marker={<LineBadge line={line} size="disc" />}
              railColour={line.colour}
              title={title}
              details={details}
              time={leg.depart}
            />
            <Ride leg={leg} colour={line.colour} />
            <Rung
              marker={
                <Disc
                  icon={next ? 'directions-walk' : 'place'}
                  colour={next ? colours.tint : line.colour}
                  diameter={size.target}
                />
              }
              title={next ? t('changeAt', { station: end }) : end}
              time={leg.arrive}
            />
            {next && <WalkGap text={words.change(leg, next)} />}
          </Fragment>
        );
      })}
    </View>
  );
}
