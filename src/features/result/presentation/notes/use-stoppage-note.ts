import { useFormats, useStrings } from '@/core/i18n/use-language';
import type {
  JourneyAdvice,
  ShortfallAdvice,
} from '@/features/advice/domain/advice';
import { endVia } from '@/features/advice/domain/doors';
import { useAvoided } from '@/features/closures/presentation/use-avoided';
import { useReasonWords } from '@/features/closures/presentation/use-reason-words';
import { showLink } from '@/features/journey/presentation/show-link';
import { useJourneyWords } from '@/features/journey/presentation/use-journey-words';

import type { TripNote } from './trip-note';
import { useOffer } from './use-offer';

/** Why this is not what the timetable alone would give, and the best thing to do about it. */
export function useStoppageNote(
  advice: JourneyAdvice | ShortfallAdvice,
): TripNote | null {
  const t = useStrings('route');
  const closures = useStrings('closures');
  const formats = useFormats();
  const words = useJourneyWords();
  const reasons = useReasonWords();
  const offer = useOffer(advice);
  const { undo } = useAvoided();
  const { link, doors, day, stoppages, otherStation } = advice;
  const [first] = stoppages;
  const isStopped =
    advice.kind === 'shortfall' && advice.shortfall.kind === 'stopped';
  if (!first || (advice.kind === 'shortfall' && !isStopped)) return null;

  function action(): TripNote['action'] {
    if (otherStation) {
      const { side, station, metres } = otherStation;
      return {
        label: t('useStation', {
          station: words.station(station.id),
          distance: formats.distance(metres),
        }),
        onPress: () =>
          showLink({
            ...link,
            [side]: endVia(doors[side], station),
            option: undefined,
          }),
      };
    }
    if (first.reason === 'avoided' && !link.conditions)
      return {
        label: closures('stopAvoiding'),
        onPress: () => undo(first.stationIds[0]),
      };
    return advice.kind === 'shortfall' ? offer(advice.next) : undefined;
  }

  const usesLine = (lineId: string): boolean =>
    advice.kind === 'journey' &&
    advice.shown.journey.legs.some((leg) => leg.lineId === lineId);
  const sentences = stoppages.flatMap((it) => [
    reasons.sentence(it, day.date),
    reasons.detail(it),
    it.lineIds.some(usesLine) && reasons.caveat(it),
  ]);
  return {
    icon: 'block',
    tone: isStopped ? 'danger' : 'warning',
    title: isStopped ? undefined : t('changed'),
    text: sentences.filter(Boolean).join('\n'),
    action: action(),
  };
}
