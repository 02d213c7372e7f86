import type {
  Bundle,
  Line,
  SpecialService,
} from '@/features/network/domain/bundle';
import { specialServicesOnDate } from '@/features/network/domain/calendar';

export function specialServicesOn(
  bundle: Bundle,
  line: Line,
  date: string,
): SpecialService[] {
  return specialServicesOnDate(bundle, date).filter(({ lineIds }) =>
    lineIds.includes(line.id),
  );
}
