import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { SegmentedControl } from '@/core/widgets/segmented-control';
import type { Station } from '@/features/network/domain/bundle';
import { NearbyPlaces } from '@/features/places/presentation/nearby-places';

import { BusLines } from './bus-lines';
import { StationTimes } from './station-times';
import { TaxiLines } from './taxi-lines';

const PANELS = {
  timetable: StationTimes,
  nearby: NearbyPlaces,
  taxi: TaxiLines,
  bus: BusLines,
};
type Tab = keyof typeof PANELS;
const TABS = Object.keys(PANELS) as Tab[];

export const StationTabs = memo(function StationTabs({
  station,
}: {
  station: Station;
}): ReactNode {
  const t = useStrings('stations');
  const [tab, setTab] = useState<Tab>('timetable');
  const Panel = PANELS[tab];
  return (
    <View>
      <SegmentedControl
        role="tab"
        label={t('sections')}
        options={TABS.map((value) => ({ value, label: t(value) }))}
        value={tab}
        onChange={setTab}
      />
      <View role="tabpanel" aria-label={t(tab)}>
        <Panel station={station} />
      </View>
    </View>
  );
});
