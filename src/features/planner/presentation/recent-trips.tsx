import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { Disc } from '@/core/widgets/disc';
import { ListRow } from '@/core/widgets/list-row';
import { Tap } from '@/core/widgets/tap';
import type { TripEnds } from '@/features/advice/domain/trip-link';
import { foundNameIn } from '@/features/search/presentation/found-words';

import { tripBetween } from '../domain/trip-end';
import { useRecentTrips } from './use-recent-trips';

const MOST_TRIPS = 4;

export const RecentTrips = memo(function RecentTrips({
  onOpen,
}: {
  onOpen: (trip: TripEnds) => void;
}): ReactNode {
  const t = useStrings('planner');
  const language = useLanguage();
  const rows = useRecentTrips().flatMap(([from, to]) => {
    const trip = tripBetween(from, to);
    const name = t('trip', {
      from: foundNameIn(language, from),
      to: foundNameIn(language, to),
    });
    return trip ? [{ trip, name }] : [];
  });
  if (rows.length === 0) return null;
  return (
    <View>
      <AppText
        role="heading"
        aria-level={2}
        size="detail"
        weight="bold"
        tone="muted"
      >
        {t('recentTrips')}
      </AppText>
      {rows.slice(0, MOST_TRIPS).map(({ trip, name }, at) => (
        <Tap key={at} label={name} onPress={() => onOpen(trip)}>
          <ListRow leading={<Disc icon="history" diameter={36} />}>
            <AppText size="row">{name}</AppText>
          </ListRow>
        </Tap>
      ))}
    </View>
  );
});
