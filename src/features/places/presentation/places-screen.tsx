import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ListRenderItem } from 'react-native';

import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { EmptyLine } from '@/core/widgets/empty-line';
import { LongList } from '@/core/widgets/long-list';
import { Screen } from '@/core/widgets/screen';
import { SearchCard } from '@/core/widgets/search-card';
import { TitleSlab } from '@/core/widgets/title-slab';
import { useBundle } from '@/features/network/presentation/use-bundle';
import type { Found } from '@/features/search/domain/found';
import { FoundHeading } from '@/features/search/presentation/found-heading';

import { listPlaces, scopesOf, type Scope } from '../domain/list-places';
import { PLACE_ROW_HEIGHT, PlaceRow } from './place-row';
import { ScopeChips } from './scope-chips';

export function PlacesScreen(): ReactNode {
  const t = useStrings('places');
  const bundle = useBundle();
  const language = useLanguage();
  const { q } = useLocalSearchParams();
  const [query, setQuery] = useState(typeof q === 'string' ? q : '');
  const [chosen, setChosen] = useState<Scope>();
  const isSearching = query.trim() !== '';
  const scopes = useMemo(() => scopesOf(bundle), [bundle]);
  // Until the rider picks a chip, typing searches everything.
  const scope = chosen ?? (isSearching ? 'all' : scopes[0]);
  const results = useMemo(
    () => listPlaces(bundle, language, query, scope),
    [bundle, language, query, scope],
  );
  const total = results.filter(({ isSimilar }) => !isSimilar).length;

  const renderRow: ListRenderItem<Found> = ({ item, index }) => (
    <>
      <FoundHeading results={results} index={index} />
      {item.place && <PlaceRow found={item} place={item.place} />}
    </>
  );

  function whyEmpty(): ReactElement {
    if (scope === 'all') {
      return <EmptyLine text={t(isSearching ? 'noMatch' : 'none')} />;
    }
    return (
      <EmptyLine
        text={t(isSearching ? 'noMatchInCategory' : 'noneInCategory')}
        action={{
          label: t('showAllCategories'),
          onPress: () => setChosen('all'),
        }}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <TitleSlab title={t('title')} hasBackButton>
        <AppText size="detail" tone="muted" aria-live="polite">
          {total === 1 ? t('onePlace') : t('manyPlaces', { total })}
        </AppText>
      </TitleSlab>
      <SearchCard label={t('search')} value={query} onChangeText={setQuery} />
      <ScopeChips scopes={scopes} chosen={scope} onChange={setChosen} />
    </View>
  );
  return (
    <Screen>
      <LongList
        items={results}
        renderItem={renderRow}
        rowHeight={PLACE_ROW_HEIGHT}
        header={header}
        empty={results.length === 0 ? whyEmpty() : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.snug, paddingTop: space.gutter },
});
