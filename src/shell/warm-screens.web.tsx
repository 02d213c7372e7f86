import { LocalRouteParamsContext } from 'expo-router/build/Route';
import { useEffect, useState, type ReactNode } from 'react';

import { FavouritesScreen } from '@/features/favourites/presentation/favourites-screen';
import { SampleStationSheet } from '@/features/home/presentation/sheet/sample-station-sheet';
import type { Station } from '@/features/network/domain/bundle';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { PlacesScreen } from '@/features/places/presentation/places-screen';
import { PlannerScreen } from '@/features/planner/presentation/planner-screen';
import { foundStation } from '@/features/search/domain/found';
import { FoundRow } from '@/features/search/presentation/found-row';
import { SettingsScreen } from '@/features/settings/presentation/settings-screen';
import { StationDetailScreen } from '@/features/station-detail/presentation/station-detail-screen';
import { StationListScreen } from '@/features/stations/presentation/station-list-screen';
import { TimetableScreen } from '@/features/timetable/presentation/timetable-screen';
import { RouteScreen } from '@/features/result/presentation/route-screen';

import { Rehearsal } from './rehearsal';
import { whenIdle } from './when-idle';

/** After the router's index, which the screens ask for. */
const START_MS = 900;

const ignore = (): void => {};

/** The likeliest first. Each is a function, so that its code loads only in its turn. */
const PARTS: readonly ((props: { station: Station }) => ReactNode)[] = [
  () => <SampleStationSheet />,
  () => <RouteScreen />,
  () => <PlannerScreen />,
  // A row alone, since a search would build its whole index in one task.
  ({ station }) => <FoundRow found={foundStation(station)} onPick={ignore} />,
  () => <StationListScreen />,
  () => <StationDetailScreen />,
  () => <TimetableScreen />,
  () => <FavouritesScreen />,
  () => <SettingsScreen />,
  () => <PlacesScreen />,
];

/** Rehearses the screens one by one, once the first is up. */
export function WarmScreens(): ReactNode {
  const [doneCount, setDoneCount] = useState(0);
  const [turn, setTurn] = useState(-1);
  useEffect(
    () => whenIdle(() => setTurn(doneCount), doneCount > 0 ? 0 : START_MS),
    [doneCount],
  );
  const { lines, stations } = useBundle();
  const Part = turn === doneCount && PARTS[turn];
  if (!Part) return null;
  const [id] = lines[0].stationIds;
  const sample = { id, from: id, to: stations[0].id };
  return (
    <LocalRouteParamsContext value={sample}>
      <Rehearsal
        key={turn}
        onDone={() => setDoneCount((now) => Math.max(now, turn + 1))}
      >
        <Part station={stations[0]} />
      </Rehearsal>
    </LocalRouteParamsContext>
  );
}
