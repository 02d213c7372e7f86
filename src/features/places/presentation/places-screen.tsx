import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ListRenderItem } from 'react-native';

import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { EmptyLine } from '@/core/widgets/empty-line';
import { LongList } from '@/core/widgets/long-list';
import { Screen } from '@/core/widgets/screen';
import { TitleSlab } from '@/core/widgets/title-slab';
import { placeNameIn } from '@/features/network/domain/place-name';
import { useBundle } from '@/features/network/presentation/use-bundle';
import type { Result } from '@/features/search/domain/found';
import { FoundHeading } from '@/features/search/presentation/found-heading';
import { QueryBox } from '@/features/search/presentation/query-box';
import { useWhyNothing } from '@/features/search/presentation/use-why-nothing';

import { linkedPlaces } from '../domain/linked-places';
import { listPlaces, scopesOf, type Scope } from '../domain/list-places';
import { PLACE_ROW_HEIGHT, PlaceRow } from './place-row';
import { ScopeChips } from './scope-chips';

export function PlacesScreen(): ReactNode {
  const t = useStrings('places');
  const bundle = useBundle();
  const language = useLanguage();
  const { q = '', id, street } = useLocalSearchParams<Record<string, string>>();
  const linked = linkedPlaces(bundle, { id, street });
  const linkText = linked ? placeNameIn(language, linked.subject) : String(q);
  const [typed, setTyped] = useState<string>();
  const [chosen, setChosen] = useState<Scope>();
  const query = typed ?? linkText;
  const isSearching = query.trim() !== '';
  const whyNothing = useWhyNothing(query);
  const scopes = scopesOf(bundle);
  // Until the rider picks a chip, typing searches everything.
  const scope = chosen ?? (isSearching ? 'all' : scopes[0]);
  const results =
    linked && typed === undefined && !chosen
      ? linked.results
      : listPlaces(bundle, language, query, scope);
  const total = results.filter(({ isSimilar }) => !isSimilar).length;

  const renderRow: ListRenderItem<Result> = ({ item, index }) => (
    <>
      <FoundHeading results={results} index={index} />
      <PlaceRow found={item} />
    </>
  );

  function whyEmpty(): ReactElement {
    if (scope === 'all') {
      return <EmptyLine text={isSearching ? whyNothing : t('none')} />;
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
      <QueryBox label={t('search')} initialText={linkText} onQuery={setTyped} />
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
