import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ListRenderItem } from 'react-native';

import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { EmptyLine } from '@/core/widgets/empty-line';
import { LongList } from '@/core/widgets/long-list';
import { Screen } from '@/core/widgets/screen';
import { SearchCard } from '@/core/widgets/search-card';
import { DataDate } from '@/features/network/presentation/data-date';
import { useBundle } from '@/features/network/presentation/use-bundle';
import type { StationMatch } from '@/features/search/domain/search-stations';

import { listStations } from '../domain/list-stations';
import { NO_FILTER, passesFilter } from '../domain/station-filter';
import { FilterChips } from './filter-chips';
import { PlacesButton } from './places-button';
import { StationRow } from './station-row';

const renderRow: ListRenderItem<StationMatch> = ({ item }) => (
  <StationRow station={item.station} alias={item.alias} />
);

export function StationListScreen(): ReactNode {
  const t = useStrings('stations');
  const common = useStrings('common');
  const bundle = useBundle();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const found = useMemo(
    () => listStations(bundle, language, query),
    [bundle, language, query],
  );
  const shown = useMemo(
    () => found.filter(({ station }) => passesFilter(bundle, station, filter)),
    [bundle, found, filter],
  );
  const total = bundle.stations.length;
  const clearFilters = {
    label: t('clearFilters'),
    onPress: () => setFilter(NO_FILTER),
  };

  function whyEmpty(): ReactElement {
    if (found.length === 0) {
      const action = { label: t('clearSearch'), onPress: () => setQuery('') };
      return <EmptyLine text={common('noStationFound')} action={action} />;
    }
    const unreported =
      filter.lineNumbers.length > 0 ? 'noneOnLines' : 'noneWithFacilities';
    return (
      <EmptyLine
        text={t(query.trim() === '' ? unreported : 'hiddenByFilters')}
        action={clearFilters}
      />
    );
  }

  const header = (
    <>
      <FilterChips filter={filter} onChange={setFilter} />
      {/* A chosen chip may have scrolled out of sight. */}
      {shown.length > 0 && shown.length < found.length && (
        <Button
          kind="small"
          icon="filter-alt-off"
          {...clearFilters}
          style={styles.clear}
        />
      )}
    </>
  );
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
            {shown.length === total
              ? t('allStations', { total })
              : t('someStations', { shown: shown.length, total })}
          </AppText>
          <DataDate />
        </View>
      </View>
      <LongList
        items={shown}
        renderItem={renderRow}
        header={header}
        empty={shown.length === 0 ? whyEmpty() : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.snug, padding: space.gutter, paddingBottom: space.snug },
  search: { flexDirection: 'row', gap: space.snug },
  field: { flex: 1 },
  clear: { marginVertical: space.tight },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.snug,
    paddingHorizontal: space.hair,
  },
});
