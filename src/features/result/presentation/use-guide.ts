import { useFormats, useStrings } from '@/core/i18n/use-language';
import type { Advice } from '@/features/advice/domain/advice';
import { walkAt } from '@/features/advice/domain/doors';
import { useJourneyWords } from '@/features/journey/presentation/use-journey-words';
import { stationOf } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { isTimed, type Leg } from '@/features/routing/domain/router';

/** One leg in sentences. */
export interface GuideStep {
  /** Its number, and where and when it starts. */
  readonly start: string;
  /** The walk to it and which train to take, then the ride, then the walk from it. */
  readonly sentences: readonly string[];
}

/** The legs that a result draws: none where a stoppage has shut its route. */
export function legsOf(advice: Advice): readonly Leg[] {
  if (advice.kind === 'journey') return advice.shown.journey.legs;
  return advice.kind === 'shortfall' && advice.shortfall.kind !== 'stopped'
    ? advice.route.legs
    : [];
}

export function useGuide(): (advice: Advice) => GuideStep[] {
  const t = useStrings('route');
  const formats = useFormats();
  const words = useJourneyWords();
  const bundle = useBundle();

  return (advice) => {
    const legs = legsOf(advice);
    const { from, to } = advice.doors;
    return legs.map((leg, at) => {
      const next = legs.at(at + 1);
      const [station, end] = [
        words.station(leg.fromStationId),
        words.station(leg.toStationId),
      ];
      const before =
        at === 0 && walkAt(from, stationOf(bundle, leg.fromStationId));
      const after = !next && walkAt(to, stationOf(bundle, leg.toStationId));
      const ride = {
        train: words.train(leg),
        stops: t('stops', { count: leg.stops }),
        station: end,
      };
      const toLetGo = advice.kind === 'journey' ? advice.trainsToLetGo[at] : [];
      const sentences = [
        before && `${words.walkTo(before, station)}.`,
        leg.express && t('takeExpress'),
        ...words.trainRemarks(leg, toLetGo),
        next
          ? t('stepThenChange', { ...ride, next: words.train(next) })
          : t('lastStep', ride),
        after && `${words.walkTo(after, words.end(to))}.`,
      ];
      const start = isTimed(leg)
        ? t('stepStart', { station, time: formats.time(leg.depart) })
        : station;
      return {
        start: `${formats.digits(at + 1)}. ${start}`,
        sentences: sentences.filter((it) => typeof it === 'string'),
      };
    });
  };
}
