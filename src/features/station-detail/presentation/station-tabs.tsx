import { useState, type ReactNode } from 'react';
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

interface Props {
  readonly station: Station;
  /** From a link. Anything but a tab's name opens the first. */
  readonly initialTab?: string;
  /** How many of a list's rows the rider could have scrolled to so far. */
  readonly rows: number;
}

export function StationTabs({ station, initialTab, rows }: Props): ReactNode {
  const t = useStrings('stations');
  const [tab, setTab] = useState(
    TABS.find((name) => name === initialTab) ?? TABS[0],
  );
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
        <Panel station={station} rows={rows} />
      </View>
    </View>
  );
}
