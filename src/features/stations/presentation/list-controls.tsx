import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { space } from '@/core/theme';
import { Button } from '@/core/widgets/button';
import { RoundButton } from '@/core/widgets/round-button';
import { SegmentedControl } from '@/core/widgets/segmented-control';
import type { Street } from '@/features/network/domain/streets';
import { openStreetMap } from '@/features/search/presentation/open-street';

import { NO_FILTER, type StationFilter } from '../domain/station-filter';
import { FilterChips, type FilterChange } from './filter-chips';

const ORDERS = ['alphabetical', 'running'] as const;
export type Order = (typeof ORDERS)[number];

interface Props {
  readonly filter: StationFilter;
  readonly onFilter: FilterChange;
  /** Null when there is no choice of order. */
  readonly order: Order | null;
  readonly onOrder: (order: Order) => void;
  /** The street whose stations lead the list. */
  readonly street: Street | null;
}

export function ListControls({
  filter,
  onFilter,
  order,
  onOrder,
  street,
}: Props): ReactNode {
  const t = useStrings('stations');
  const isFiltered =
    filter.lineNumbers.length + filter.facilityCodes.length > 0;
  // A chosen chip may have scrolled out of sight.
  const clear = {
    icon: 'filter-alt-off',
    label: t('clearFilters'),
    onPress: () => onFilter(() => NO_FILTER),
  } as const;
  return (
    <>
      <FilterChips filter={filter} onChange={onFilter} />
      {isFiltered && (
        <View style={styles.row}>
          <View style={styles.wide}>
            {order ? (
              <SegmentedControl
                label={t('order')}
                options={ORDERS.map((value) => ({ value, label: t(value) }))}
                value={order}
                onChange={onOrder}
              />
            ) : (
              <Button kind="small" {...clear} />
            )}
          </View>
          {order && <RoundButton {...clear} />}
        </View>
      )}
      {street && (
        <Button
          kind="small"
          icon="map"
          label={t('streetOnMap')}
          onPress={() => openStreetMap(street)}
          style={styles.map}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.snug,
    paddingVertical: space.tight,
  },
  map: { marginVertical: space.tight },
  wide: { flex: 1 },
});
