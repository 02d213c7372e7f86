import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useLanguage } from '@/core/i18n/use-language';
import { size, space } from '@/core/theme';
import { Sheet } from '@/core/widgets/sheet';
import type { End } from '@/features/advice/domain/end';
import { ServiceNotices } from '@/features/closures/presentation/service-notices';
import type { Reach } from '@/features/map/domain/reach';
import { useIsDocked } from '@/features/map/presentation/use-is-docked';
import type { Station } from '@/features/network/domain/bundle';
import { CityTimeNote } from '@/features/network/presentation/city-time-note';
import { DoorLine } from '@/features/planner/presentation/door-line';
import { NextTrains } from '@/features/timetable/presentation/next-trains';

import type { Selection } from '../use-selection';
import { PlanActions, StationLinks } from './station-actions';
import { StationHeader } from './station-header';
import { TravelTimeLine } from './travel-time-line';

interface Props {
  readonly station: Station;
  readonly selection: Selection;
  readonly reach: Reach | undefined;
  readonly maxHeight: number;
  readonly onClose: () => void;
  /** The sheet has slid away, or must go at once. */
  readonly onGone: () => void;
  readonly onHeight: (height: number) => void;
  readonly onTimesFrom: (end: End) => void;
}

/** Past this, two rows of actions that stay in view would leave the trains no room. */
const LARGE_TEXT = 1.3;

export function StationSheet(props: Props): ReactNode {
  const { station, selection, reach, maxHeight, onClose, onGone } = props;
  const { end } = selection;
  const isTextLarge = useWindowDimensions().fontScale > LARGE_TEXT;
  const links = (
    <StationLinks end={end} onTimesFrom={props.onTimesFrom} onLeave={onGone} />
  );
  return (
    <Sheet
      label={nameIn(useLanguage(), station)}
      isOpen={selection.phase !== 'closing'}
      isUntouchable={selection.phase === 'tapped'}
      style={[useIsDocked() && styles.docked, { maxHeight }]}
      onClose={onClose}
      onClosed={onGone}
      onHeight={props.onHeight}
      header={<StationHeader station={station} onClose={onClose} />}
      footer={
        <>
          {!isTextLarge && links}
          <PlanActions end={end} origin={reach?.origin.end} onLeave={onGone} />
        </>
      }
    >
      {end.kind !== 'station' && (
        <DoorLine end={end} size="detail" weight="bold" />
      )}
      {reach && <TravelTimeLine reach={reach} station={station} />}
      <ServiceNotices lineIds={station.lineIds} stationIds={[station.id]} />
      <NextTrains station={station} />
      <CityTimeNote />
      {isTextLarge && links}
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
