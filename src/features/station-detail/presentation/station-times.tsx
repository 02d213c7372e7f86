import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/core/theme';
import { ServiceNotices } from '@/features/closures/presentation/service-notices';
import type { Station } from '@/features/network/domain/bundle';
import { NextDepartures } from '@/features/timetable/presentation/next-departures';

/** The next trains, then whatever notices bear on them. */
export function StationTimes({ station }: { station: Station }): ReactNode {
  return (
    <View style={styles.panel}>
      <NextDepartures station={station} />
      <ServiceNotices stationIds={[station.id]} lineIds={station.lineIds} />
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.snug } });
