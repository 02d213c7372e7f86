import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useStrings } from '@/core/i18n/use-language';
import { useRecords, useRecordStore } from '@/core/storage/use-records';
import { space } from '@/core/theme';
import { EmptyLine } from '@/core/widgets/empty-line';
import { Note } from '@/core/widgets/note';
import { Screen } from '@/core/widgets/screen';
import { TitleSlab } from '@/core/widgets/title-slab';
import { CityTimeNote } from '@/features/network/presentation/city-time-note';
import { InstallOffer } from '@/features/updates/presentation/install-offer';

import { savedTripKind, starKind, type SavedTrip } from '../domain/records';
import { StarRow, TripRow } from './record-rows';
import { RecordSection } from './record-section';
import { RenameDialog } from './rename-dialog';
import { useDeleteWithUndo } from './use-delete-with-undo';

export function FavouritesScreen(): ReactNode {
  const t = useStrings('favourites');
  const common = useStrings('common');
  const tripStore = useRecordStore(savedTripKind);
  const starStore = useRecordStore(starKind);
  const trips = useRecords(savedTripKind);
  const stars = useRecords(starKind);
  const { deleteStar, deleteTrip, deletedCount, undo } = useDeleteWithUndo();
  const [renaming, setRenaming] = useState<SavedTrip>();
  const statuses = [trips.status, stars.status];
  const isEmpty = trips.items.length + stars.items.length === 0;

  return (
    <Screen>
      <GestureHandlerRootView>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        >
          <TitleSlab title={common('favouritesTab')} />
          {statuses.includes('failed') && (
            <Note
              icon="error"
              tone="danger"
              text={t('readFailed')}
              action={{
                label: common('tryAgain'),
                onPress: () => [tripStore.load(), starStore.load()],
              }}
            />
          )}
          {!isEmpty && <CityTimeNote />}
          {isEmpty && statuses.every((each) => each === 'ready') && (
            <EmptyLine
              text={t('empty')}
              action={{
                label: t('browseStations'),
                onPress: () => router.navigate('/stations'),
              }}
            />
          )}
          <RecordSection
            title={t('trips')}
            items={trips.items}
            rowOf={(trip) => (
              <TripRow
                trip={trip}
                onRename={() => setRenaming(trip)}
                onDelete={() => deleteTrip(trip)}
              />
            )}
          />
          <RecordSection
            title={t('stations')}
            items={stars.items}
            rowOf={(star) => (
              <StarRow star={star} onDelete={() => deleteStar(star)} />
            )}
          />
          {!isEmpty && <InstallOffer />}
        </ScrollView>
      </GestureHandlerRootView>
      {deletedCount > 0 && (
        <View style={styles.undo}>
          <Note
            icon="delete-outline"
            tone="warning"
            text={t(deletedCount > 1 ? 'deletedSeveral' : 'deleted', {
              number: deletedCount,
            })}
            action={{ label: t('undo'), onPress: undo }}
          />
        </View>
      )}
      {renaming && (
        <RenameDialog trip={renaming} onClose={() => setRenaming(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.gutter, gap: space.gutter },
  undo: { padding: space.gutter },
});
