import { useServices } from '@/core/services';

/** Makes the id and creation time of a new record. */
export function useStamp(): () => { id: string; createdAt: string } {
  const { clock, newId } = useServices();
  return () => ({
    id: newId(),
    createdAt: new Date(clock.now()).toISOString(),
  });
}
