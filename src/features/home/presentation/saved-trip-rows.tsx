import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { space, themedStyles } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Icon } from '@/core/widgets/icon';
import { Tap } from '@/core/widgets/tap';
import { wayBack } from '@/features/advice/domain/end';
import {
  endsKey,
  type UsableTrip,
} from '@/features/favourites/domain/usable-trips';
import { useFix } from '@/features/location/presentation/use-fix';

import { homeTrips } from '../domain/home-trips';
import { BothWays } from './both-ways';

/** The screen's height that earns each saved trip its two rows, above the map's own. */
const ROOM = { map: 560, trip: 130 };

/** As many saved trips as leave the map its room, and the way to the rest. */
export function SavedTripRows({
  saved,
}: {
  saved: readonly UsableTrip[];
}): ReactNode {
  const t = useStrings('map');
  const styles = useStyles();
  const rider = useFix(true);
  const { height, fontScale } = useWindowDimensions();
  const room = Math.floor((height - ROOM.map) / (ROOM.trip * fontScale));
  const trips = homeTrips(saved, rider);
  const shown = trips.slice(0, Math.max(1, room));
  const count = trips.length - shown.length;
  const reverseOf = (trip: UsableTrip): UsableTrip | undefined => {
    const key = endsKey(wayBack(trip.ends));
    return saved.find(({ ends }) => endsKey(ends) === key);
  };
  return (
    <View style={styles.all}>
      <View style={styles.rows}>
        {shown.map((trip, at) => (
          <BothWays
            key={trip.record.id}
            trip={trip}
            reverse={reverseOf(trip)}
            rider={rider}
            isFirst={at === 0}
          />
        ))}
      </View>
      {count > 0 && (
        <Tap
          label={t('moreTrips', { count })}
          onPress={() => router.navigate('/favourites')}
          style={styles.more}
        >
          <Icon name="star" size={20} />
          <AppText size="caption" isCentred maxFontSizeMultiplier={1.3}>
            {t('more', { number: count })}
          </AppText>
        </Tap>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  all: { flexDirection: 'row' },
  rows: { flex: 1, paddingHorizontal: space.inner },
  more: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.tight,
    borderStartWidth: 1,
    borderColor: colours.tint,
  },
}));
