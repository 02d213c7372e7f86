import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { EmptyLine } from '@/core/widgets/empty-line';
import { Screen } from '@/core/widgets/screen';
import { SearchCard } from '@/core/widgets/search-card';
import { DataDate } from '@/features/network/presentation/data-date';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { listStations } from '../domain/list-stations';
import { NO_FILTER, passesFilter } from '../domain/station-filter';
import { ListControls, type Order } from './list-controls';
import { PlacesButton } from './places-button';
import { StationRows } from './station-rows';

export function StationListScreen(): ReactNode {
  const t = useStrings('stations');
  const search = useStrings('search');
  const bundle = useBundle();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const [order, setOrder] = useState<Order>('alphabetical');
  const found = useMemo(
    () => listStations(bundle, language, query),
    [bundle, language, query],
  );
  const shown = useMemo(
    () => found.filter(({ station }) => passesFilter(bundle, station, filter)),
    [bundle, found, filter],
  );
  const total = bundle.stations.length;
  const matching = shown.filter(({ isSimilar }) => !isSimilar).length;
  const isSearching = query.trim() !== '';
  const hasOrders = filter.lineNumbers.length === 1 && !isSearching;

  function whyEmpty(): ReactElement {
    if (found.length === 0) {
      const action = { label: t('clearSearch'), onPress: () => setQuery('') };
      return <EmptyLine text={search('nothingFound')} action={action} />;
    }
    const unreported =
      filter.lineNumbers.length > 0 ? 'noneOnLines' : 'noneWithFacilities';
    return <EmptyLine text={t(isSearching ? 'hiddenByFilters' : unreported)} />;
  }

  return (
    <Screen>
      <View style={styles.top}>
        <View style={styles.search}>
          <View style={styles.field}>
            <SearchCard
              label={t('search')}
              value={query}
              onChangeText={setQuery}
            />
          </View>
          <PlacesButton query={query} />
        </View>
        <View style={styles.summary}>
          <AppText size="caption" weight="bold" aria-live="polite">
            {matching === total
              ? t('allStations', { total })
              : t('someStations', { shown: matching, total })}
          </AppText>
          <DataDate />
        </View>
      </View>
      <StationRows
        shown={shown}
        lineNumber={
          hasOrders && order === 'running' ? filter.lineNumbers[0] : null
        }
        header={
          <ListControls
            filter={filter}
            onFilter={setFilter}
            order={hasOrders ? order : null}
            onOrder={setOrder}
          />
        }
        empty={shown.length === 0 ? whyEmpty() : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.snug, padding: space.gutter, paddingBottom: space.snug },
  search: { flexDirection: 'row', gap: space.snug },
  field: { flex: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.snug,
    paddingHorizontal: space.hair,
  },
});
