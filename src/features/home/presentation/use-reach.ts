import { doorOf } from '@/features/advice/domain/doors';
import type { End } from '@/features/advice/domain/end';
import { useDisruptions } from '@/features/closures/presentation/use-disruptions';
import { useFix } from '@/features/location/presentation/use-fix';
import { reachFrom, type Reach } from '@/features/map/domain/reach';
import { useToday } from '@/features/network/presentation/use-today';

/** Refreshes each minute. Nothing, if an update has removed the station. */
export function useReach(origin: End | null): Reach | undefined {
  const disruptions = useDisruptions();
  const today = useToday();
  const fix = useFix(origin?.kind === 'rider');
  const door = origin && doorOf(disruptions.bundle, origin, fix);
  return door ? reachFrom(disruptions, door, today) : undefined;
}
