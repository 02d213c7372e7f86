import { nameIn, type Language } from '@/core/domain/language';
import { oncePer } from '@/core/domain/once-per';
import { formatsIn } from '@/core/i18n/formats';
import { stringsIn } from '@/core/i18n/strings';
import { useLanguage } from '@/core/i18n/use-language';
import type { Door } from '@/features/advice/domain/doors';
import type { Walk } from '@/features/advice/domain/walk';
import { endWords } from '@/features/advice/presentation/end-words';
import type { Bundle } from '@/features/network/domain/bundle';
import { lineOf, stationOf } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';
import {
  isTimed,
  type Leg,
  type TrainToLetGo,
} from '@/features/routing/domain/router';

/** The phrases that the ladder, the guide and shared text have in common. */
export interface JourneyWords {
  station(id: string): string;
  /** In English, the Persian name that the signs have. */
  signName(id: string): string | undefined;
  end(door: Door): string;
  /** From a station to a door, or back. */
  walkTo(walk: Walk, name: string): string;
  line(leg: Pick<Leg, 'lineId'>): string;
  lineInSentence(leg: Pick<Leg, 'lineId'>): string;
  /** "line 3 towards Ghaem" */
  train(leg: Leg): string;
  /** Which train to take from a platform, as whole sentences. */
  trainRemarks(leg: Leg, toLetGo?: readonly TrainToLetGo[]): string[];
  /** The walk and the wait before a leg. */
  change(previous: Leg, leg: Leg): string;
  transfers(count: number): string;
}

function journeyWords(bundle: Bundle, language: Language): JourneyWords {
  const t = stringsIn(language, 'route');
  const { distance, duration, time, list } = formatsIn[language];
  const station = (id: string): string =>
    nameIn(language, stationOf(bundle, id));
  const line: JourneyWords['line'] = ({ lineId }) =>
    nameIn(language, lineOf(bundle, lineId));
  const lineInSentence: JourneyWords['line'] = (leg) =>
    line(leg).replace(/^Line\b/, 'line');

  return {
    station,
    signName: (id) =>
      language === 'en' ? stationOf(bundle, id).nameFa : undefined,
    end: (door) => endWords(bundle, door, language),
    walkTo: (walk, name) =>
      walk.kind === 'far'
        ? t('farTo', { distance: distance(walk.metres), name })
        : t('walkTo', { duration: duration(walk.minutes), name }),
    line,
    lineInSentence,
    train: (leg) =>
      t('lineTowards', {
        line: lineInSentence(leg),
        towards: station(leg.towardsStationId),
      }),
    trainRemarks: (
      { toStationId, trainEndsAtStationId: end },
      toLetGo = [],
    ) => [
      ...toLetGo.map((train) =>
        t(train.isSlower ? 'letSlowerGo' : 'letOtherGo', {
          time: time(train.time),
          station: station(toStationId),
        }),
      ),
      ...(end ? [t('trainEnds', { station: station(end) })] : []),
    ],
    change(previous, leg) {
      const walk = t(previous.lineId === leg.lineId ? 'changeTrains' : 'walk', {
        duration: duration(leg.walkMinutes),
      });
      if (!isTimed(leg) || leg.waitMinutes === null) return walk;
      return list([
        walk,
        leg.waitMinutes === 0
          ? t('noWait')
          : t('wait', { duration: duration(leg.waitMinutes) }),
      ]);
    },
    transfers: (count) =>
      count === 0 ? t('direct') : t('transfers', { count }),
  };
}

const wordsFor = oncePer((bundle: Bundle) => ({
  en: journeyWords(bundle, 'en'),
  fa: journeyWords(bundle, 'fa'),
}));

export function useJourneyWords(): JourneyWords {
  return wordsFor(useBundle())[useLanguage()];
}
