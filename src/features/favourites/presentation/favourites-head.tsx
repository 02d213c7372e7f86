import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { useRecords, useRecordStore } from '@/core/storage/use-records';
import { EmptyLine } from '@/core/widgets/empty-line';
import { Note } from '@/core/widgets/note';
import { TitleSlab } from '@/core/widgets/title-slab';
import { CityTimeNote } from '@/features/network/presentation/city-time-note';

import { savedTripKind, starKind } from '../domain/records';

/** The title, and whatever must be said of the list as a whole. */
export function FavouritesHead(): ReactNode {
  const t = useStrings('favourites');
  const common = useStrings('common');
  const tripStore = useRecordStore(savedTripKind);
  const starStore = useRecordStore(starKind);
  const kinds = [useRecords(savedTripKind), useRecords(starKind)];
  const isEmpty = kinds.every(({ items }) => items.length === 0);
  return (
    <>
      <TitleSlab title={common('favouritesTab')} />
      {kinds.some(({ status }) => status === 'failed') && (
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
      {isEmpty && kinds.every(({ status }) => status === 'ready') && (
        <EmptyLine
          text={t('empty')}
          action={{
            label: t('browseStations'),
            onPress: () => router.navigate('/stations'),
          }}
        />
      )}
    </>
  );
}
