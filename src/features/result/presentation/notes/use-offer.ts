import { useFormats, useStrings } from '@/core/i18n/use-language';
import type { Advice } from '@/features/advice/domain/advice';
import type { DatedOption } from '@/features/advice/domain/next-journey';
import {
  linkToOption,
  showLink,
} from '@/features/journey/presentation/show-link';
import { addDays } from '@/features/network/domain/calendar';
import { useToday } from '@/features/network/presentation/use-today';

import type { TripNote } from './trip-note';

/** A button that opens the next journey there is. */
export function useOffer({
  link,
  day,
}: Advice): (next: DatedOption | null) => TripNote['action'] {
  const t = useStrings('route');
  const formats = useFormats();
  const tomorrow = addDays(useToday().date, 1);
  return (next) => {
    if (!next) return undefined;
    const { date, journey } = next;
    const otherDay = date === tomorrow ? 'firstTomorrow' : 'firstOn';
    return {
      label: t(date === day.date ? 'nextArrival' : otherDay, {
        depart: formats.time(journey.setOff),
        arrive: formats.time(journey.reach),
        date: formats.day(date),
      }),
      onPress: () => showLink(linkToOption(link, date, next)),
    };
  };
}
