import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { Note } from '@/core/widgets/note';
import { ScrollingScreen } from '@/core/widgets/screen';
import type { When } from '@/features/advice/domain/trip-advice';
import { writeTripLink } from '@/features/advice/domain/trip-link';
import {
  tripOptions,
  type TripOption,
} from '@/features/advice/domain/trip-options';
import { ServiceNotices } from '@/features/closures/presentation/service-notices';
import { SaveTripButton } from '@/features/favourites/presentation/save-trip-button';
import { RouteMap } from '@/features/map/presentation/route-map';
import { CityTimeNote } from '@/features/network/presentation/city-time-note';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { legCalls } from '@/features/routing/domain/leg-calls';

import { JourneyLadder } from './ladder/journey-ladder';
import { OptionList } from './option-list';
import { RouteGuide } from './route-guide';
import {
  isLastHour,
  LastTrainNote,
  LaterStartNote,
  ShortfallNote,
} from './trip-notes';
import { TripSlab } from './trip-slab';
import type { Trip } from './use-trip';
import { WhenBar } from './when-bar';

export function TripResult({ trip }: { trip: Trip }): ReactNode {
  const t = useStrings('route');
  const bundle = useBundle();
  const [chosenKind, setChosenKind] = useState<TripOption['kind'] | null>(null);

  const options = tripOptions(trip.advice);
  const option = options.find(({ kind }) => kind === chosenKind) ?? options[0];
  const { journey } = option;
  const isUrgent = isLastHour(trip);

  function changeWhen(when: When | null): void {
    router.setParams({ ...writeTripLink({ ...trip.link, when }) });
  }

  return (
    <ScrollingScreen>
      <TripSlab trip={trip} option={option} />
      <WhenBar trip={trip} onChange={changeWhen} />
      {trip.link.when === null && <CityTimeNote />}
      {option.kind === 'standard' && <ShortfallNote trip={trip} />}
      {isUrgent && <LastTrainNote trip={trip} />}
      {options.length > 1 && (
        <OptionList
          trip={trip}
          options={options}
          shown={option}
          onChoose={setChosenKind}
        />
      )}
      <LaterStartNote option={option} onChange={changeWhen} />
      {journey.isRough && <Note icon="info" text={t('rough')} />}
      <ServiceNotices
        lineIds={journey.legs.map(({ lineId }) => lineId)}
        stationIds={journey.legs.flatMap((leg) =>
          legCalls(bundle, leg).map(({ stationId }) => stationId),
        )}
      />
      <JourneyLadder journey={journey} />
      <RouteGuide journey={journey} />
      {!isUrgent && !trip.advice.tomorrow && <LastTrainNote trip={trip} />}
      <SaveTripButton
        fromStationId={trip.request.fromStationId}
        toStationId={trip.request.toStationId}
      />
      <RouteMap legs={journey.legs} />
    </ScrollingScreen>
  );
}
