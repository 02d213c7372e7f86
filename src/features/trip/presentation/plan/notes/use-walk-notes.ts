import { useFormats, useStrings } from '@/core/i18n/use-language';
import type { Advice } from '@/features/advice/domain/advise-trip';
import type { BetterStation } from '@/features/advice/domain/better-station';
import { endsOf } from '@/features/advice/domain/trip-link';
import { walkAt } from '@/features/advice/domain/walks';

import { showLink } from '../../show-link';
import { useJourneyWords } from '../../use-journey-words';
import type { TripNote } from './trip-note';

type WalkNotes = Record<
  'quickerWalk' | 'betterStation' | 'noTimeToWalk',
  TripNote | null
>;

/** What the way on foot changes. */
export function useWalkNotes(advice: Advice): WalkNotes {
  const t = useStrings('route');
  const formats = useFormats();
  const words = useJourneyWords();
  const { link, ends, day, request, now, shown, quickerWalk, betterStation } =
    advice;

  function better({
    side,
    station,
    walk,
    minutesSaved,
  }: BetterStation): TripNote {
    const name = words.station(station.id);
    return {
      icon: 'alt-route',
      text: Number.isFinite(minutesSaved)
        ? t('betterStation', {
            station: name,
            duration: formats.duration(minutesSaved),
          })
        : t('stationWithTrains', { station: name }),
      action: {
        label: t('useStation', {
          station: name,
          distance: formats.distance(walk.metres),
        }),
        onPress: () =>
          showLink({
            ...link,
            [`${side}StationId`]: station.id,
            option: undefined,
          }),
      },
    };
  }

  // Times are the trains' own, so a walk to or from a place may not fit them.
  function noTimeToWalk(): TripNote | null {
    if (!shown) return null;
    const { kind, time } = request.when;
    const { depart, arrive } = shown.journey;
    const isLeaving = kind === 'leaveAt';
    const walk = walkAt(isLeaving ? ends.from : ends.to);
    const isTooTight = isLeaving
      ? now !== null && now <= depart && depart < now + walk
      : time < arrive + walk;
    if (!isTooTight) return null;
    const when = { kind, time: isLeaving ? (now ?? time) + walk : time - walk };
    return {
      icon: 'directions-walk',
      tone: isLeaving ? 'plain' : 'warning',
      text: t(isLeaving ? 'walkMissesTrain' : 'walkMakesLate', {
        duration: formats.duration(walk),
      }),
      action: {
        label: t('allowForWalk'),
        onPress: () => showLink({ ...endsOf(link), date: day.date, when }),
      },
    };
  }

  return {
    quickerWalk: quickerWalk && {
      icon: 'directions-walk',
      tone: 'good',
      title: t('walkingIsQuicker'),
      text: words.walk(quickerWalk),
    },
    betterStation: betterStation && better(betterStation),
    noTimeToWalk: noTimeToWalk(),
  };
}
