import { useState, type ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { Button } from '@/core/widgets/button';
import { FieldError } from '@/core/widgets/field-error';
import { ScrollingScreen } from '@/core/widgets/screen';
import { Deliberate } from '@/core/widgets/tap';
import { tripAddress } from '@/features/advice/domain/trip-link';
import { NetworkBackdrop } from '@/features/map/presentation/network-backdrop';
import { SheetOverMap } from '@/features/map/presentation/sheet-over-map';
import { useIsDocked } from '@/features/map/presentation/use-is-docked';
import { CityTimeNote } from '@/features/network/presentation/city-time-note';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useToday } from '@/features/network/presentation/use-today';

import { tripBetween } from '../domain/trip-form';
import { LEAVE_NOW, linkTimeOf } from '../domain/when-draft';
import { EndsCard } from './ends-card';
import { KnownTrips } from './known-trips';
import { TripOptions } from './trip-options';
import { useDrawAhead } from './use-draw-ahead';
import { useLinkedEnds } from './use-linked-ends';
import { usePlan } from './use-plan';
import { useRiderEnd } from './use-rider-end';
import { useDoor, useForm } from './use-trip-form';

function Backdrop(): ReactNode {
  const [from, to] = [useDoor('from'), useDoor('to')];
  return <NetworkBackdrop fromId={from?.station.id} toId={to?.station.id} />;
}

export function PlannerScreen(): ReactNode {
  const t = useStrings('planner');
  const route = useStrings('route');
  const bundle = useBundle();
  const isDocked = useIsDocked();
  useLinkedEnds();
  const fix = useRiderEnd();
  const from = useForm((form) => form.from.end);
  const to = useForm((form) => form.to.end);
  const trip = tripBetween(bundle, from, to, fix);
  const [draft, setDraft] = useState(LEAVE_NOW);
  const time = linkTimeOf(bundle, draft, useToday());
  const { plan, submit, showsBadTime } = usePlan(time, fix);
  useDrawAhead(
    trip && trip !== 'same' && time ? tripAddress({ ...trip, ...time }) : null,
  );

  const form = (
    <>
      <EndsCard onSubmit={submit} />
      {trip === 'same' && <FieldError text={route('sameStation')} />}
      <TripOptions
        draft={draft}
        onChange={setDraft}
        onSubmit={plan}
        showsBadTime={showsBadTime}
      />
      <Deliberate>
        <Button kind="main" label={t('plan')} onPress={plan} />
      </Deliberate>
      <CityTimeNote />
      <KnownTrips />
    </>
  );
  return isDocked ? (
    <SheetOverMap map={<Backdrop />}>{form}</SheetOverMap>
  ) : (
    <ScrollingScreen>{form}</ScrollingScreen>
  );
}
