import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Disc } from '@/core/widgets/disc';
import { ListRow } from '@/core/widgets/list-row';
import { RoundButton } from '@/core/widgets/round-button';
import { Deliberate, Tap } from '@/core/widgets/tap';
import { doorsOf } from '@/features/advice/domain/doors';
import { restoreEnds } from '@/features/advice/domain/stored-ends';
import { findStation } from '@/features/network/domain/lookup';
import { lineNamesAt } from '@/features/network/presentation/line-badge';
import { openStation } from '@/features/network/presentation/open-station';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { NextTrains } from '@/features/timetable/presentation/next-trains';

import type { FavouriteStation, SavedTrip } from '../domain/records';
import { SwipeRow } from './swipe-row';
import { TripGlance } from './trip-glance';
import { tripLabelIn } from './trip-words';

interface Deletable {
  readonly onDelete: () => void;
}

/** Does what the swipe does. */
function DeleteButton({
  name,
  onDelete,
}: Deletable & { name: string }): ReactNode {
  const t = useStrings('favourites');
  return (
    <Deliberate>
      <RoundButton
        icon="delete-outline"
        fill="none"
        label={t('deleteNamed', { name })}
        onPress={onDelete}
      />
    </Deliberate>
  );
}

/** A record whose station has gone, which can only be deleted. */
function RemovedRow({
  label,
  onDelete,
}: Deletable & { label?: string }): ReactNode {
  const removed = useStrings('favourites')('stationRemoved');
  return (
    <SwipeRow onSwipe={onDelete}>
      <ListRow
        leading={<Disc icon="location-off" />}
        trailing={<DeleteButton name={label ?? removed} onDelete={onDelete} />}
      >
        <AppText size="row" weight="bold" tone="muted">
          {label ?? removed}
        </AppText>
        {label && (
          <AppText size="detail" tone="muted">
            {removed}
          </AppText>
        )}
      </ListRow>
    </SwipeRow>
  );
}

export function StarRow({
  star,
  onDelete,
}: Deletable & { star: FavouriteStation }): ReactNode {
  const language = useLanguage();
  const formats = useFormats();
  const bundle = useBundle();
  const station = findStation(bundle, star.stationId);
  if (!station) return <RemovedRow onDelete={onDelete} />;
  const name = nameIn(language, station);
  return (
    <SwipeRow onSwipe={onDelete}>
      <View style={styles.head}>
        <Tap
          label={formats.list([name, lineNamesAt(bundle, station, language)])}
          onPress={() => openStation(station.id)}
          style={styles.name}
        >
          <AppText size="row" weight="bold">
            {name}
          </AppText>
        </Tap>
        <DeleteButton name={name} onDelete={onDelete} />
      </View>
      <View style={styles.trains}>
        <NextTrains station={station} />
      </View>
    </SwipeRow>
  );
}

interface TripProps extends Deletable {
  readonly trip: SavedTrip;
  readonly onEdit: () => void;
}

export function TripRow({ trip, onEdit, onDelete }: TripProps): ReactNode {
  const t = useStrings('favourites');
  const language = useLanguage();
  const bundle = useBundle();
  const ends = restoreEnds(trip);
  if (!doorsOf(bundle, ends))
    return <RemovedRow label={trip.label} onDelete={onDelete} />;
  const name = tripLabelIn(language, bundle, trip);
  return (
    <SwipeRow onSwipe={onDelete}>
      <View style={styles.head}>
        <TripGlance ends={ends} record={trip} onLongPress={onEdit} />
        <RoundButton
          icon="edit"
          fill="none"
          label={t('editNamed', { name })}
          onPress={onEdit}
        />
      </View>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, justifyContent: 'center' },
  trains: { paddingBottom: space.snug },
});
