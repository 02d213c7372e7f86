import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { useRecords, useRecordStore } from '@/core/storage/use-records';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { EmptyLine } from '@/core/widgets/empty-line';
import { Divider } from '@/core/widgets/list-row';
import { Note } from '@/core/widgets/note';
import { Screen } from '@/core/widgets/screen';
import { TitleSlab } from '@/core/widgets/title-slab';
import { CityTimeNote } from '@/features/network/presentation/city-time-note';

import {
  savedTripKind,
  starKind,
  newestFirst,
  type FavouriteStation,
  type SavedTrip,
} from '../domain/records';
import { StarRow, TripRow } from './record-rows';
import { RenameDialog } from './rename-dialog';
import { useDeleteWithUndo } from './use-delete-with-undo';

const ROWS_ON_A_SCREEN = 8;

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
  const sections = [
    { key: 'trips', title: t('trips'), data: newestFirst(trips.items) },
    { key: 'stars', title: t('stations'), data: newestFirst(stars.items) },
  ].filter(({ data }) => data.length > 0);

  const header = (
    <View style={styles.header}>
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
      {sections.length > 0 && <CityTimeNote />}
      {sections.length === 0 && statuses.every((each) => each === 'ready') && (
        <EmptyLine
          text={t('empty')}
          action={{
            label: t('browseStations'),
            onPress: () => router.navigate('/stations'),
          }}
        />
      )}
    </View>
  );

  return (
    <Screen>
      <SectionList<SavedTrip | FavouriteStation, { title: string }>
        sections={sections}
        keyExtractor={({ id }) => id}
        initialNumToRender={ROWS_ON_A_SCREEN}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ItemSeparatorComponent={Divider}
        renderSectionHeader={({ section }) => (
          <AppText
            role="heading"
            aria-level={2}
            size="row"
            weight="bold"
            style={styles.heading}
          >
            {section.title}
          </AppText>
        )}
        renderItem={({ item }) =>
          'stationId' in item ? (
            <StarRow star={item} onDelete={() => deleteStar(item)} />
          ) : (
            <TripRow
              trip={item}
              onRename={() => setRenaming(item)}
              onDelete={() => deleteTrip(item)}
            />
          )
        }
      />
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
  list: { padding: space.gutter },
  header: { gap: space.gutter },
  heading: { marginTop: space.section },
  undo: { padding: space.gutter },
});
