import { ONLY_KEY } from '@/core/domain/record-kind';
import { wordsFor } from '@/core/i18n/words';
import { useChangeRecord } from '@/core/storage/use-records';
import { useShowBanner } from '@/core/widgets/banner';
import type { TripLink } from '@/features/advice/domain/trip-link';

import { isAbout, linkOf, type Trip } from '../../domain/trip';
import { tripUnderWayKind } from '../../domain/trip-record';
import { showLink } from '../show-link';
import { useUnderWay } from './use-under-way';

type Change = 'replaced' | 'corrected' | 'ended';

/** Starts, corrects or ends the trip, from the result of a link. Whatever it displaces can be had back. */
export function useChangeTrip(
  link: TripLink,
): (trip: Trip | undefined, change: Change) => void {
  const write = useChangeRecord(tripUnderWayKind);
  const showBanner = useShowBanner();
  const underWay = useUnderWay();
  return (trip, change) =>
    void write(ONLY_KEY, () => trip).map(() => {
      const isElsewhere = trip !== undefined && !isAbout(trip, link);
      if (isElsewhere) showLink(linkOf(trip));
      if (!underWay || underWay === 'loading') return;
      const undo = (): void => void write(ONLY_KEY, () => underWay.trip);
      showBanner({
        tone: 'success',
        text: wordsFor('underWay', change),
        action: { label: wordsFor('underWay', 'undo'), onPress: undo },
      });
    });
}
