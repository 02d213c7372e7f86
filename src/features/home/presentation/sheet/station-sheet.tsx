import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useLanguage } from '@/core/i18n/use-language';
import { size, space } from '@/core/theme';
import { Sheet } from '@/core/widgets/sheet';
import { ServiceNotices } from '@/features/closures/presentation/service-notices';
import type { Reach } from '@/features/map/domain/reach';
import { useIsDocked } from '@/features/map/presentation/use-is-docked';
import type { Station } from '@/features/network/domain/bundle';
import { CityTimeNote } from '@/features/network/presentation/city-time-note';
import { NextTrains } from '@/features/timetable/presentation/next-trains';

import type { Selection } from '../use-selection';
import { StationActions } from './station-actions';
import { StationHeader } from './station-header';
import { NearnessLine, TravelTimeLine } from './station-remarks';

interface Props {
  readonly station: Station;
  readonly selection: Selection;
  readonly reach: Reach | undefined;
  readonly onClose: () => void;
  /** The sheet has slid away, or must go at once. */
  readonly onGone: () => void;
  readonly onHeight: (height: number) => void;
  readonly onTimesFrom: (stationId: string) => void;
}

export function StationSheet(props: Props): ReactNode {
  const { station, selection, reach, onClose, onGone } = props;
  return (
    <Sheet
      label={nameIn(useLanguage(), station)}
      isOpen={selection.phase !== 'closing'}
      isUntouchable={selection.phase === 'tapped'}
      style={useIsDocked() && styles.docked}
      onClose={onClose}
      onClosed={onGone}
      onHeight={props.onHeight}
      header={<StationHeader station={station} onClose={onClose} />}
    >
      {selection.nearness && <NearnessLine {...selection.nearness} />}
      {reach && <TravelTimeLine reach={reach} stationId={station.id} />}
      <ServiceNotices lineIds={station.lineIds} stationIds={[station.id]} />
      <NextTrains station={station} />
      <StationActions
        stationId={station.id}
        onTimesFrom={props.onTimesFrom}
        onLeave={onGone}
      />
      <CityTimeNote />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  docked: {
    width: size.floatingPanel,
    alignSelf: 'flex-start',
    marginStart: space.gutter,
  },
});
