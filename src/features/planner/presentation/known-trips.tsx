import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { SectionHeading } from '@/core/widgets/section-heading';
import { endsKey } from '@/features/favourites/domain/usable-trips';
import { TripGlance } from '@/features/favourites/presentation/trip-glance';
import { useSavedTrips } from '@/features/favourites/presentation/use-saved-trips';

import { useRecentTrips } from './use-recent-trips';

const MOST_OF_A_KIND = 3;

/** Saved trips, and then other recent ones, each with when to set off. */
export function KnownTrips(): ReactNode {
  const t = useStrings('planner');
  const saved = useSavedTrips().slice(0, MOST_OF_A_KIND);
  const shown = saved.map(({ ends }) => endsKey(ends));
  const recent = useRecentTrips()
    .filter((ends) => !shown.includes(endsKey(ends)))
    .slice(0, MOST_OF_A_KIND);
  if (saved.length + recent.length === 0) return null;
  return (
    <View>
      <SectionHeading text={t('yourTrips')} />
      {saved.map(({ ends, record }) => (
        <TripGlance key={record.id} icon="star" ends={ends} record={record} />
      ))}
      {recent.map((ends) => (
        <TripGlance key={endsKey(ends)} icon="history" ends={ends} />
      ))}
    </View>
  );
}
