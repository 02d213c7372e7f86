import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { space } from '@/core/theme';
import {
  SavedTrips,
  useSavedTrips,
} from '@/features/favourites/presentation/saved-trips';
import { floating } from '@/features/map/presentation/floating';
import { CityTimeNote } from '@/features/network/presentation/city-time-note';
import { TripUnderWayCard } from '@/features/trip/presentation/under-way/trip-under-way-card';
import { useUnderWay } from '@/features/trip/presentation/under-way/use-under-way';

/** The screen's height that earns each saved trip a row, above the map's own. */
const ROOM = { map: 560, trip: 110 };
/** Past this, as with large text, the card scrolls and the controls keep their room. */
const MOST_OF_SCREEN = 0.36;

/** The trip under way, or else the saved trips. Nothing for a new rider. */
export function RiderCard(): ReactNode {
  const underWay = useUnderWay();
  const hasSavedTrips = useSavedTrips().length > 0;
  const { height, fontScale } = useWindowDimensions();
  if (underWay === 'loading' || (!underWay && !hasSavedTrips)) return null;
  const rows = Math.floor((height - ROOM.map) / (ROOM.trip * fontScale));
  return (
    <ScrollView
      testID="rider-card"
      bounces={false}
      style={[
        floating.card,
        styles.card,
        { maxHeight: height * MOST_OF_SCREEN },
      ]}
    >
      {underWay && <TripUnderWayCard {...underWay} />}
      <View style={styles.rows}>
        {!underWay && <SavedTrips limit={Math.max(1, rows)} />}
        <CityTimeNote />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 0, marginTop: space.snug },
  rows: {
    paddingStart: space.inner,
    paddingEnd: space.tight,
    paddingBottom: space.tight,
  },
});
