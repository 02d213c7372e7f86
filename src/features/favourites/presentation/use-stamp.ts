import { askToKeepRecords } from '@/core/platform/offline-site';
import { useServices } from '@/core/services';

/** Makes the id and creation time of a new record, which a browser is then asked to keep. */
export function useStamp(): () => { id: string; createdAt: string } {
  const { clock, newId } = useServices();
  return () => {
    askToKeepRecords();
    return { id: newId(), createdAt: new Date(clock.now()).toISOString() };
  };
}
