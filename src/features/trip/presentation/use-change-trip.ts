import { router } from 'expo-router';

import { ONLY_KEY } from '@/core/domain/record-kind';
import { wordsFor } from '@/core/i18n/words';
import { useChangeRecord } from '@/core/storage/use-records';
import { useShowBanner } from '@/core/widgets/banner';
import { tripAddress } from '@/features/advice/domain/trip-link';
import { showLink } from '@/features/journey/presentation/show-link';

import { linkOf, type Trip } from '../domain/trip';
import { tripUnderWayKind } from '../domain/trip-record';
import { useUnderWay } from './use-under-way';

type Change = 'replaced' | 'corrected' | 'ended';

/** Starts, corrects or ends the trip from the open result. Whatever that displaces can be had back. */
export function useChangeTrip(): (
  trip: Trip | undefined,
  change: Change,
) => void {
  const write = useChangeRecord(tripUnderWayKind);
  const showBanner = useShowBanner();
  const underWay = useUnderWay();

  function restore(trip: Trip): void {
    void write(ONLY_KEY, () => trip).map(() =>
      router.navigate(tripAddress(linkOf(trip))),
    );
  }
  return (trip, change) =>
    void write(ONLY_KEY, () => trip).map(() => {
      if (trip) showLink(linkOf(trip));
      if (!underWay || underWay === 'loading') return;
      showBanner({
        tone: 'success',
        text: wordsFor('underWay', change),
        action: {
          label: wordsFor('underWay', 'undo'),
          onPress: () => restore(underWay.trip),
        },
      });
    });
}
