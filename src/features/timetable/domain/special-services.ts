import type {
  Bundle,
  Line,
  SpecialService,
} from '@/features/network/domain/bundle';

export function specialServicesOn(
  { specialServices = [] }: Bundle,
  line: Line,
  date: string,
): SpecialService[] {
  return specialServices.filter(
    ({ lineIds, fromDate, untilDate }) =>
      lineIds.includes(line.id) && fromDate <= date && date <= untilDate,
  );
}
