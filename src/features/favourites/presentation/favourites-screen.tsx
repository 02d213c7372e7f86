import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useStrings } from '@/core/i18n/use-language';
import { useWhileShown } from '@/core/navigation/use-is-shown';
import { useRecords } from '@/core/storage/use-records';
import { space } from '@/core/theme';
import { ListCell } from '@/core/widgets/list-cell';
import { Note } from '@/core/widgets/note';
import { Screen } from '@/core/widgets/screen';
import { SectionHeading } from '@/core/widgets/section-heading';
import { InstallOffer } from '@/features/updates/presentation/install-offer';

import {
  newestFirst,
  savedTripKind,
  starKind,
  type FavouriteStation,
  type SavedTrip,
} from '../domain/records';
import { EditTripDialog } from './edit-trip-dialog';
import { FavouritesHead } from './favourites-head';
import { StarRow, TripRow } from './record-rows';
import { useDeleteWithUndo } from './use-delete-with-undo';

type Entry = SavedTrip | FavouriteStation | 'trips' | 'stations';

/** The lowest row, from which follows how many fill a screen. */
const ROW_HEIGHT = 64;

const keyOf = (entry: Entry): string =>
  typeof entry === 'string' ? entry : entry.id;

const section = (
  heading: Entry,
  items: readonly (SavedTrip | FavouriteStation)[],
): Entry[] => (items.length > 0 ? [heading, ...newestFirst(items)] : []);

export function FavouritesScreen(): ReactNode {
  const t = useStrings('favourites');
  const trips = useWhileShown(useRecords(savedTripKind)).items;
  const stars = useWhileShown(useRecords(starKind)).items;
  const { deleteStar, deleteTrip, deletedCount, undo } = useDeleteWithUndo();
  const [edited, setEdited] = useState<SavedTrip>();
  const screenful = Math.ceil(useWindowDimensions().height / ROW_HEIGHT);
  const entries = [...section('trips', trips), ...section('stations', stars)];

  function rowOf({ item }: { item: Entry }): ReactElement {
    if (typeof item === 'string')
      return (
        <View style={styles.heading}>
          <SectionHeading text={t(item)} />
        </View>
      );
    return 'stationId' in item ? (
      <StarRow star={item} onDelete={() => deleteStar(item)} />
    ) : (
      <TripRow
        trip={item}
        onEdit={() => setEdited(item)}
        onDelete={() => deleteTrip(item)}
      />
    );
  }

  return (
    <Screen>
      <GestureHandlerRootView>
        {/* Each row looks up its next trains every minute, so only those near the view exist. */}
        <FlatList
          data={entries}
          keyExtractor={keyOf}
          renderItem={rowOf}
          initialNumToRender={screenful}
          maxToRenderPerBatch={screenful}
          windowSize={3}
          CellRendererComponent={ListCell}
          ListHeaderComponent={<FavouritesHead />}
          ListHeaderComponentStyle={styles.head}
          ListFooterComponent={entries.length > 0 ? <InstallOffer /> : null}
          ListFooterComponentStyle={styles.heading}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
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
      {edited && (
        <EditTripDialog
          trip={edited}
          onDelete={() => deleteTrip(edited)}
          onClose={() => setEdited(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.gutter },
  head: { gap: space.gutter },
  heading: { paddingTop: space.gutter },
  undo: { padding: space.gutter },
});
