import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { AppText } from '@/core/widgets/app-text';
import { EmptyLine } from '@/core/widgets/empty-line';
import { Screen } from '@/core/widgets/screen';
import { DataDate } from '@/features/network/presentation/data-date';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { QueryBox } from '@/features/search/presentation/query-box';
import { useWhyNothing } from '@/features/search/presentation/use-why-nothing';

import { listStations } from '../domain/list-stations';
import { NO_FILTER, passesFilter } from '../domain/station-filter';
import { ListControls, type Order } from './list-controls';
import { PlacesButton } from './places-button';
import { StationRows } from './station-rows';

export function StationListScreen(): ReactNode {
  const t = useStrings('stations');
  const bundle = useBundle();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const [timesCleared, setTimesCleared] = useState(0);
  const [filter, setFilter] = useState(NO_FILTER);
  const [order, setOrder] = useState<Order>('alphabetical');
  const whyNothing = useWhyNothing(query);
  const found = listStations(bundle, language, query);
  const shown = found.filter(({ station }) =>
    passesFilter(bundle, station, filter),
  );
  const best = shown.at(0)?.found;
  const total = bundle.stations.length;
  const matching = shown.filter(({ isSimilar }) => !isSimilar).length;
  const isSearching = query.trim() !== '';
  const hasOrders = filter.lineNumbers.length === 1 && !isSearching;

  function clearSearch(): void {
    setQuery('');
    setTimesCleared(timesCleared + 1);
  }

  function whyEmpty(): ReactElement {
    if (found.length === 0) {
      const action = { label: t('clearSearch'), onPress: clearSearch };
      return <EmptyLine text={whyNothing} action={action} />;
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
            <QueryBox
              key={timesCleared}
              label={t('search')}
              onQuery={setQuery}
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
            street={best?.kind === 'street' ? best.street : null}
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
