import { nameIn, type Language } from '@/core/domain/language';
import { oncePer } from '@/core/domain/once-per';
import { formatsIn } from '@/core/i18n/formats';
import { stringsIn } from '@/core/i18n/strings';
import { useLanguage } from '@/core/i18n/use-language';
import type { End, Walk } from '@/features/advice/domain/walks';
import type { Bundle } from '@/features/network/domain/bundle';
import { lineOf, stationOf } from '@/features/network/domain/lookup';
import { placeNameIn } from '@/features/network/domain/place-name';
import { useBundle } from '@/features/network/presentation/use-bundle';
import type { Journey, Leg } from '@/features/routing/domain/router';

export interface GuideStep {
  /** Where and when to board. */
  readonly start: string;
  readonly instruction: string;
}

/** The phrases that the ladder, the guide and shared text have in common. */
export interface JourneyWords {
  station(id: string): string;
  /** In English, the Persian name that the signs have. */
  signName(id: string): string | undefined;
  /** Says so if a lift is reported, which is no promise of a step-free way. */
  lift(id: string): string | undefined;
  /** A trip's end: the place, if the rider named one. */
  end(end: End): string;
  walk(walk: Walk): string;
  lineInSentence(leg: Leg): string;
  line(leg: Leg): string;
  direction(leg: Leg): string;
  /** What is unusual about the train, as whole sentences. */
  trainRemarks(leg: Leg): string[];
  /** The walk and the wait before a leg. */
  change(previous: Leg, leg: Leg): string;
  transfers(journey: Journey): string;
  guide(journey: Journey): GuideStep[];
}

function journeyWords(bundle: Bundle, language: Language): JourneyWords {
  const t = stringsIn(language, 'route');
  const { distance, duration, time, list } = formatsIn[language];

  const station = (id: string): string =>
    nameIn(language, stationOf(bundle, id));
  const line = (leg: Leg): string =>
    nameIn(language, lineOf(bundle, leg.lineId));
  const lineInSentence = (leg: Leg): string =>
    line(leg).replace(/^Line\b/, 'line');

  function trainRemarks({ express, trainEndsAtStationId: end }: Leg): string[] {
    return [
      ...(express ? [t('takeExpress')] : []),
      ...(end ? [t('trainEnds', { station: station(end) })] : []),
    ];
  }

  function step(leg: Leg, next: Leg | undefined): GuideStep {
    const ride = {
      line: lineInSentence(leg),
      towards: station(leg.towardsStationId),
      stops: t('stops', { count: leg.stops }),
      station: station(leg.toStationId),
    };
    const sentence = next
      ? t('stepThenChange', {
          ...ride,
          nextLine: lineInSentence(next),
          nextTowards: station(next.towardsStationId),
        })
      : t('lastStep', ride);
    const from = station(leg.fromStationId);
    return {
      start:
        leg.depart === null
          ? from
          : t('stepStart', { station: from, time: time(leg.depart) }),
      instruction: [sentence, ...trainRemarks(leg)].join(' '),
    };
  }

  return {
    station,
    signName: (id) =>
      language === 'en' ? stationOf(bundle, id).nameFa : undefined,
    lift: (id) =>
      stationOf(bundle, id).facilityCodes.includes('lift')
        ? t('lift')
        : undefined,
    end: ({ station: own, place }) =>
      place ? placeNameIn(language, place) : nameIn(language, own),
    walk: ({ metres, minutes }) =>
      minutes === null
        ? t('tooFarToWalk', { distance: distance(metres) })
        : t('walkAbout', {
            distance: distance(metres),
            duration: duration(minutes),
          }),
    line,
    lineInSentence,
    trainRemarks,
    direction: (leg) =>
      t('lineTowards', {
        line: line(leg),
        towards: station(leg.towardsStationId),
      }),
    change(previous, { lineId, walkMinutes, waitMinutes }) {
      const walk = t(previous.lineId === lineId ? 'changeTrains' : 'walk', {
        duration: duration(walkMinutes),
      });
      if (waitMinutes === null) return walk;
      const wait = t('wait', { duration: duration(waitMinutes) });
      return list([walk, waitMinutes === 0 ? t('noWait') : wait]);
    },
    transfers: ({ transfers: count }) =>
      count === 0 ? t('direct') : t('transfers', { count }),
    guide: ({ legs }) => legs.map((leg, at) => step(leg, legs[at + 1])),
  };
}

const wordsFor = oncePer((bundle: Bundle) => ({
  en: journeyWords(bundle, 'en'),
  fa: journeyWords(bundle, 'fa'),
}));

export function useJourneyWords(): JourneyWords {
  return wordsFor(useBundle())[useLanguage()];
}
