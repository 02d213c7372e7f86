import { useState, type ReactNode } from 'react';

import type { ServiceTime } from '@/core/domain/minutes';
import { useStrings } from '@/core/i18n/use-language';
import { AppText } from '@/core/widgets/app-text';
import { Button } from '@/core/widgets/button';
import { Note } from '@/core/widgets/note';
import { Deliberate } from '@/core/widgets/tap';
import { TitleSlab } from '@/core/widgets/title-slab';
import type { Ends } from '@/features/advice/domain/walks';
import { ServiceNotices } from '@/features/closures/presentation/service-notices';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';

import {
  afterCorrecting,
  afterMissing,
  linkOnFrom,
  readyAt,
} from '../../domain/corrections';
import { arrivalOf, type KeptTrip } from '../../domain/kept-trip';
import type { LegStop } from '../../domain/progress';
import { JourneyLadder } from '../ladder/journey-ladder';
import { StopDialog } from '../ladder/stop-dialog';
import { showLink } from '../show-link';
import { MissedIt } from './missed-it';
import { useGuidance } from './use-guidance';
import { useTripKeeping } from './use-kept-trips';

interface Props {
  readonly trip: KeptTrip;
  readonly ends: Ends;
  readonly time: ServiceTime;
}

/** The Route Result of a trip that has been started. */
export function TripUnderWay({ trip, ends, time }: Props): ReactNode {
  const t = useStrings('underWay');
  const disruptions = useDisruptions();
  const { bundle } = disruptions;
  const { progress, instruction, arrival, closure } = useGuidance(trip, time);
  const { keep, end } = useTripKeeping();
  const [tapped, setTapped] = useState<LegStop>();

  const { legs, link } = trip;

  function replanFrom(
    stop: LegStop,
    from = readyAt(bundle, trip, stop, time),
  ): void {
    setTapped(undefined);
    showLink(linkOnFrom(trip, stop.stationId, from));
  }

  /** With no train left, the result from that stop says why, and what runs next. */
  function follow(
    corrected: KeptTrip | null,
    stop: LegStop,
    from: ServiceTime,
  ): void {
    if (!corrected) return replanFrom(stop, from);
    setTapped(undefined);
    keep(corrected);
  }

  function missedIt(legIndex: number): ReactNode {
    const leg = legs[legIndex];
    if (time >= leg.arrive && legIndex < legs.length - 1) return null;
    const ifMissed = afterMissing(disruptions, trip, legIndex, time);
    const stop = { legIndex, stationId: leg.fromStationId };
    return (
      <MissedIt
        legIndex={legIndex}
        ifMissed={ifMissed}
        onPress={() => follow(ifMissed, stop, Math.max(time, leg.depart + 1))}
      />
    );
  }

  const canReplanFrom = (stop: LegStop): boolean =>
    stop.stationId !== link.toStationId;
  // On the last hop there is no stop left but the closed one, so the one before stands in.
  const nextToLeaveAt = canReplanFrom(progress)
    ? progress
    : { ...progress, stationId: progress.leftStationId ?? link.fromStationId };
  return (
    <>
      <TitleSlab
        hasBackButton
        title={instruction}
        footer={
          <>
            <AppText size="row" weight="bold">
              {arrival}
            </AppText>
            <AppText size="caption">{t('byTheClock')}</AppText>
          </>
        }
      />
      {closure && (
        <Note
          icon="block"
          tone="danger"
          title={t('closureAhead')}
          text={closure}
          action={{
            label: t('replan'),
            onPress: () => replanFrom(nextToLeaveAt),
          }}
        />
      )}
      <JourneyLadder
        legs={legs}
        ends={ends}
        progress={progress}
        onStop={setTapped}
        atBoarding={missedIt}
      />
      {!closure && (
        <ServiceNotices
          date={trip.date}
          from={time}
          until={arrivalOf(trip)}
          lineIds={legs.map(({ lineId }) => lineId)}
          stationIds={legs.flatMap((leg) => leg.stationIds)}
        />
      )}
      <Deliberate>
        <Button label={t('end')} onPress={end} />
      </Deliberate>
      {tapped && (
        <StopDialog
          stationId={tapped.stationId}
          onDismiss={() => setTapped(undefined)}
        >
          <Deliberate>
            <Button
              kind="main"
              icon="my-location"
              label={t('iAmHere')}
              onPress={() =>
                follow(
                  afterCorrecting(disruptions, trip, tapped, time),
                  tapped,
                  time,
                )
              }
            />
          </Deliberate>
          {canReplanFrom(tapped) && (
            <Button
              icon="alt-route"
              label={t('replan')}
              onPress={() => replanFrom(tapped)}
            />
          )}
        </StopDialog>
      )}
    </>
  );
}
