import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { nameIn } from '@/core/domain/language';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { tripAddress } from '@/features/advice/domain/trip-link';
import { findStation } from '@/features/network/domain/lookup';
import { lineNamesAt } from '@/features/network/presentation/line-badge';
import { openStation } from '@/features/network/presentation/open-station';
import { useBundle } from '@/features/network/presentation/use-bundle';

import type { FavouriteStation, SavedTrip } from '../domain/records';
import { FavouriteRow } from './favourite-row';

interface StarProps {
  readonly star: FavouriteStation;
  readonly onDelete: () => void;
}

export function StarRow({ star, onDelete }: StarProps): ReactNode {
  const t = useStrings('favourites');
  const language = useLanguage();
  const bundle = useBundle();
  const station = findStation(bundle, star.stationId);
  const row = { icon: 'star', onDelete } as const;
  if (!station) return <FavouriteRow {...row} title={t('stationRemoved')} />;
  return (
    <FavouriteRow
      {...row}
      title={nameIn(language, station)}
      detail={lineNamesAt(bundle, station, language)}
      onOpen={() => openStation(station.id)}
    />
  );
}

interface TripProps {
  readonly trip: SavedTrip;
  readonly onRename: () => void;
  readonly onDelete: () => void;
}

export function TripRow({ trip, onRename, onDelete }: TripProps): ReactNode {
  const t = useStrings('favourites');
  const language = useLanguage();
  const bundle = useBundle();
  const from = findStation(bundle, trip.fromStationId);
  const to = findStation(bundle, trip.toStationId);
  const row = { icon: 'alt-route', title: trip.label, onDelete } as const;
  if (!from || !to) {
    return <FavouriteRow {...row} detail={t('stationRemoved')} />;
  }
  const ends = t('fromTo', {
    from: nameIn(language, from),
    to: nameIn(language, to),
  });
  return (
    <FavouriteRow
      {...row}
      detail={ends === trip.label ? undefined : ends}
      onRename={onRename}
      onOpen={() =>
        router.navigate(
          tripAddress({
            fromStationId: from.id,
            toStationId: to.id,
            dayType: null,
            when: null,
          }),
        )
      }
    />
  );
}
