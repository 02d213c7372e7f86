import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { space } from '@/core/theme';
import { useSavedTrips } from '@/features/favourites/presentation/use-saved-trips';
import { useFloating } from '@/features/map/presentation/floating';
import { CityTimeNote } from '@/features/network/presentation/city-time-note';
import { TripUnderWayCard } from '@/features/trip/presentation/trip-under-way-card';
import { useUnderWay } from '@/features/trip/presentation/use-under-way';

import { SavedTripRows } from './saved-trip-rows';

/** Past this, as with large text, the card scrolls and the controls keep their room. */
const MOST_OF_SCREEN = 0.36;

/** The trip under way, or else the saved trips. Nothing for a new rider. */
export function RiderCard(): ReactNode {
  const floating = useFloating();
  const underWay = useUnderWay();
  const saved = useSavedTrips();
  const maxHeight = useWindowDimensions().height * MOST_OF_SCREEN;
  if (underWay === 'loading' || (!underWay && saved.length === 0)) return null;
  return (
    <ScrollView
      testID="rider-card"
      bounces={false}
      style={[floating.card, styles.card, { maxHeight }]}
    >
      {underWay ? (
        <TripUnderWayCard {...underWay} />
      ) : (
        <SavedTripRows saved={saved} />
      )}
      <View style={styles.note}>
        <CityTimeNote />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 0, marginTop: space.snug },
  note: { paddingHorizontal: space.snug, paddingBottom: space.hair },
});
