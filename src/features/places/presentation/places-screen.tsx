import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ListRenderItem } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { EmptyLine } from '@/core/widgets/empty-line';
import { Screen } from '@/core/widgets/screen';
import { SearchCard } from '@/core/widgets/search-card';
import { TitleSlab } from '@/core/widgets/title-slab';
import type { Place } from '@/features/network/domain/bundle';
import type { PlaceCategory } from '@/features/network/domain/place-category';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { LongList } from '@/core/widgets/long-list';

import { listPlaces } from '../domain/list-places';
import { CategoryChips } from './category-chips';
import { PlaceRow } from './place-row';

const renderRow: ListRenderItem<Place> = ({ item }) => (
  <PlaceRow place={item} />
);

export function PlacesScreen(): ReactNode {
  const t = useStrings('places');
  const bundle = useBundle();
  const { q } = useLocalSearchParams();
  const [query, setQuery] = useState(typeof q === 'string' ? q : '');
  const [category, setCategory] = useState<PlaceCategory | null>(null);
  const places = useMemo(
    () => listPlaces(bundle, query, category),
    [bundle, query, category],
  );

  function whyEmpty(): ReactElement {
    const isSearching = query.trim() !== '';
    if (category === null) {
      return <EmptyLine text={t(isSearching ? 'noMatch' : 'none')} />;
    }
    return (
      <EmptyLine
        text={t(isSearching ? 'noMatchInCategory' : 'noneInCategory')}
        action={{
          label: t('showAllCategories'),
          onPress: () => setCategory(null),
        }}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <TitleSlab title={t('title')} hasBackButton>
        <AppText size="detail" tone="muted" aria-live="polite">
          {places.length === 1
            ? t('onePlace')
            : t('manyPlaces', { total: places.length })}
        </AppText>
      </TitleSlab>
      <SearchCard label={t('search')} value={query} onChangeText={setQuery} />
      <CategoryChips chosen={category} onChange={setCategory} />
    </View>
  );
  return (
    <Screen>
      <LongList
        items={places}
        renderItem={renderRow}
        header={header}
        empty={places.length === 0 ? whyEmpty() : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.snug, paddingTop: space.gutter },
});
