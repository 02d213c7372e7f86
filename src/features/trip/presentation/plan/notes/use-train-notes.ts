import { labelIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import type { Advice } from '@/features/advice/domain/advise-trip';
import type {
  DatedOption,
  Shortfall,
} from '@/features/advice/domain/shortfall';
import { addDays } from '@/features/network/domain/calendar';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useToday } from '@/features/network/presentation/use-today';

import { SOON } from '../../../domain/countdown';
import { specialServiceOf } from '../../../domain/service-of';
import { linkToOption, showLink } from '../../show-link';
import { useJourneyWords } from '../../use-journey-words';
import type { TripNote } from './trip-note';

type TrainNotes = Record<
  'noTrain' | 'lastTrain' | 'laterStart' | 'rough',
  TripNote | null
>;

/** Trains that have run out, or are about to. */
export function useTrainNotes(advice: Advice): TrainNotes {
  const t = useStrings('route');
  const formats = useFormats();
  const words = useJourneyWords();
  const language = useLanguage();
  const bundle = useBundle();
  const today = useToday();
  const {
    link,
    day,
    request,
    now,
    journey,
    shortfall,
    lastDeparture,
    laterStart,
    nextIfTooLate,
  } = advice;

  function offer(next: DatedOption | null): TripNote['action'] {
    if (!next) return undefined;
    const times = {
      depart: formats.time(next.journey.depart),
      arrive: formats.time(next.journey.arrive),
      date: formats.day(next.date),
    };
    const otherDay =
      next.date === addDays(today.date, 1) ? 'firstTomorrow' : 'firstOn';
    return {
      label: t(next.date === day.date ? 'nextArrival' : otherDay, times),
      onPress: () => showLink(linkToOption(link, next.date, next)),
    };
  }

  function causeOf(lack: Shortfall): string {
    if (lack.kind === 'nothingArrivesBy') return t('tooEarly');
    const leg = journey.legs[lack.legIndex];
    const ends = {
      from: words.station(leg.fromStationId),
      to: words.station(leg.toStationId),
    };
    const cause =
      lack.legIndex === 0
        ? t('missedLeg', { ...ends, line: words.line(leg) })
        : t('missedConnection', { ...ends, line: words.lineInSentence(leg) });
    const special = specialServiceOf(bundle, leg, day.date);
    return [
      special && t('specialService', { name: labelIn(language, special) }),
      cause,
      lastDeparture !== null &&
        t('lastStartWas', { time: formats.time(lastDeparture) }),
    ]
      .filter(Boolean)
      .join(' ');
  }

  function noTrain(): TripNote | null {
    if (shortfall) {
      return {
        icon: 'nightlight',
        tone: 'danger',
        text: causeOf(shortfall),
        action: offer(shortfall.next),
      };
    }
    const text = t('tooLate', { time: formats.time(request.when.time) });
    return (
      nextIfTooLate && {
        icon: 'schedule',
        tone: 'danger',
        text,
        action: offer(nextIfTooLate),
      }
    );
  }

  function lastTrain(): TripNote | null {
    const lastChance = advice.tightChanges.find(({ ifMissed }) => !ifMissed);
    if (lastChance) {
      const { fromStationId, waitMinutes } = journey.legs[lastChance.legIndex];
      const text = t(
        waitMinutes ? 'lastConnectionMinute' : 'lastConnectionNoTime',
        {
          station: words.station(fromStationId),
        },
      );
      return { icon: 'warning', tone: 'warning', text };
    }
    if (lastDeparture === null || journey.depart === null) return null;
    const { kind, time } = request.when;
    if (lastDeparture - (kind === 'leaveAt' ? time : journey.depart) > SOON)
      return null;
    const wait = now === null || now < 0 ? -1 : lastDeparture - now;
    const values = {
      time: formats.time(lastDeparture),
      wait: formats.duration(wait),
    };
    const text = t(
      wait > 0 && wait <= SOON ? 'lastTrainIn' : 'lastTrain',
      values,
    );
    return { icon: 'nightlight', tone: 'warning', text };
  }

  return {
    noTrain: noTrain(),
    lastTrain: lastTrain(),
    laterStart: laterStart && {
      icon: 'schedule',
      text: t('laterStartWhy'),
      action: {
        label: t('laterStart', {
          time: formats.time(laterStart.journey.depart),
        }),
        onPress: () => showLink(linkToOption(link, day.date, laterStart)),
      },
    },
    rough: journey.isRough ? { icon: 'info', text: t('rough') } : null,
  };
}
