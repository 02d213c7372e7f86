import { isCancellation } from '@/features/closures/domain/stoppage';
import type {
  Bundle,
  Line,
  SpecialService,
} from '@/features/network/domain/bundle';
import { specialServicesOnDate } from '@/features/network/domain/calendar';

/** Those that run trains. One that cancels them is a stoppage. */
export function specialServicesOn(
  bundle: Bundle,
  line: Line,
  date: string,
): SpecialService[] {
  return specialServicesOnDate(bundle, date).filter(
    (it) => it.lineIds.includes(line.id) && !isCancellation(it),
  );
}
