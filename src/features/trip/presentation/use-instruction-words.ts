import { useFormats, useStrings } from '@/core/i18n/use-language';
import { walkAt } from '@/features/advice/domain/doors';
import type { Stoppage } from '@/features/closures/domain/stoppage';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import { useReasonWords } from '@/features/closures/presentation/use-reason-words';
import { useJourneyWords } from '@/features/journey/presentation/use-journey-words';
import { stationOf } from '@/features/network/domain/lookup';
import type { TimedLeg } from '@/features/routing/domain/router';

import { instructionFor, type Instruction } from '../domain/instruction';
import { doorAt, finishOf } from '../domain/trip';
import { conditionsFor } from '../domain/trip-conditions';
import type { UnderWay } from './use-under-way';

/** The instruction as the trip's screen and Home word it. */
export interface InstructionWords {
  /** "In 3 stops, get off at" */
  readonly lead: string;
  /** The station or the door that it is about. */
  readonly name: string;
  readonly signName?: string;
  readonly time?: string;
  /** "then line 3 towards Ghaem, 07:52" */
  readonly then?: string;
  readonly lineId?: string;
  /** Where and when the rider arrives, or that they will not. */
  readonly arrival: string;
  /** What has changed their trains, as far as it still holds. */
  readonly stoppages: readonly Stoppage[];
}

export function useInstructionWords({
  trip,
  time,
  position,
}: UnderWay): InstructionWords {
  const t = useStrings('underWay');
  const route = useStrings('route');
  const formats = useFormats();
  const words = useJourneyWords();
  const reasons = useReasonWords();
  const disruptions = useDisruptions();
  const { bundle } = disruptions;
  const door = doorAt(bundle, trip, 'to');
  const finish = finishOf(bundle, trip);
  const walk = walkAt(door, stationOf(bundle, finish.stationId));
  const { closures } = conditionsFor(disruptions, trip, time);
  const stoppages = (trip.changedBy ?? []).flatMap((id) =>
    closures.filter((it) => it.id === id),
  );
  const lastStretch = walk ? words.walkTo(walk, words.end(door)) : undefined;
  const endName =
    walk?.kind === 'far' ? words.station(finish.stationId) : words.end(door);
  const take = (leg: TimedLeg): string =>
    t(leg.express ? 'thenExpress' : 'thenTrain', {
      train: words.train(leg),
      time: formats.time(leg.depart),
    });

  function word(
    it: Instruction,
  ): Omit<InstructionWords, 'arrival' | 'stoppages'> {
    const station = {
      name: words.station(it.stationId),
      signName: words.signName(it.stationId),
    };
    switch (it.kind) {
      case 'walkTo':
        return {
          ...station,
          lead:
            time < it.setOff
              ? t('setOffFor', { time: formats.time(it.setOff) })
              : t('walkTo'),
          then: take(it.next),
        };
      case 'board':
        return {
          ...station,
          lead: t('boardAt', { line: words.lineInSentence(it.next) }),
          time: formats.time(it.next.depart),
          then: route(it.next.express ? 'expressTo' : 'towards', {
            station: words.station(it.next.towardsStationId),
          }),
          lineId: it.next.lineId,
        };
      case 'getOff':
        return {
          ...station,
          lead:
            it.stopsLeft === 0
              ? t('getOffAt')
              : t('getOffIn', { count: it.stopsLeft }),
          time: it.ride ? formats.time(it.ride.arrive) : undefined,
          then: it.next ? take(it.next) : lastStretch,
          lineId: (it.ride ?? it.next)?.lineId,
        };
      case 'arrived':
        return {
          lead: t('arrivedAt'),
          name: endName,
          then: walk?.kind === 'far' ? lastStretch : undefined,
        };
      case 'stranded':
        return {
          lead: t('noTrainTo', { name: words.end(door) }),
          name: reasons.headline(
            stoppages.at(0) ?? { reason: 'over' },
            trip.date,
          ),
          then: it.ride
            ? t('thenGetOff', {
                station: station.name,
                time: formats.time(it.ride.arrive),
              })
            : undefined,
        };
    }
  }

  const arrival = t('arrival', {
    name: endName,
    time: formats.time(finish.reach),
  });
  return {
    ...word(instructionFor(trip, position)),
    arrival: trip.isStranded
      ? t('noTrainTo', { name: words.end(door) })
      : formats.list([
          arrival,
          ...(walk?.kind === 'far' && lastStretch ? [lastStretch] : []),
        ]),
    stoppages,
  };
}
