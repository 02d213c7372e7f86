import { useState, type ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { Button } from '@/core/widgets/button';
import { FieldError } from '@/core/widgets/field-error';
import { ScrollingScreen } from '@/core/widgets/screen';
import { Deliberate } from '@/core/widgets/tap';
import { TitleSlab } from '@/core/widgets/title-slab';
import { tripAddress } from '@/features/advice/domain/trip-link';
import { NetworkBackdrop } from '@/features/map/presentation/network-backdrop';
import { SheetOverMap } from '@/features/map/presentation/sheet-over-map';
import { useIsDocked } from '@/features/map/presentation/use-is-docked';
import { CityTimeNote } from '@/features/network/presentation/city-time-note';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useToday } from '@/features/network/presentation/use-today';

import { tripBetween } from '../domain/trip-end';
import { LEAVE_NOW, linkTimeOf } from '../domain/when-draft';
import { EndField } from './end-field';
import { FieldActions } from './field-actions';
import { KnownTrips } from './known-trips';
import { useDrawAhead } from './use-draw-ahead';
import { usePlan } from './use-plan';
import { useForm, useFound } from './use-trip-form';
import { WhenPicker } from './when-picker';

export function PlannerScreen(): ReactNode {
  const t = useStrings('planner');
  const route = useStrings('route');
  const isDocked = useIsDocked();
  const [from, to] = [useFound('from'), useFound('to')];
  const [draft, setDraft] = useState(LEAVE_NOW);
  const time = linkTimeOf(useBundle(), draft, useToday());
  const { plan, submit, showsBadTime } = usePlan(time);

  const trip = tripBetween(
    useForm((it) => it.from.end),
    useForm((it) => it.to.end),
  );
  useDrawAhead(trip && time && tripAddress({ ...trip, ...time }));

  const form = (
    <>
      <TitleSlab title={t('title')} />
      <EndField side="from" onSubmit={submit} />
      <EndField side="to" onSubmit={submit} />
      {from && to && !trip && <FieldError text={route('sameStation')} />}
      <FieldActions />
      <WhenPicker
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
  if (!isDocked) return <ScrollingScreen>{form}</ScrollingScreen>;
  const map = (
    <NetworkBackdrop fromId={from?.station.id} toId={to?.station.id} />
  );
  return <SheetOverMap map={map}>{form}</SheetOverMap>;
}
