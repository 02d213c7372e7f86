import type { ServiceTime } from '@/core/domain/minutes';
import type { Bundle, Line } from '@/features/network/domain/bundle';
import type { DayType } from '@/features/network/domain/day-type';

export interface ServiceHours {
  readonly fromStationId: string;
  readonly first: ServiceTime;
  readonly last: ServiceTime;
}

/** For each end of a line that has any, the trains that go all the way to the other. */
export function serviceHoursOf(
  { timetable }: Pick<Bundle, 'timetable'>,
  line: Line,
  dayType: DayType,
): ServiceHours[] {
  const ends = [
    line.stationIds[0],
    line.stationIds[line.stationIds.length - 1],
  ];
  return ends.flatMap((fromStationId, at) => {
    const times = timetable
      .filter(
        ({ lineId, stationIds }) =>
          lineId === line.id &&
          stationIds[0] === fromStationId &&
          stationIds.at(-1) === ends[1 - at],
      )
      .flatMap(({ starts }) => starts[dayType]);
    return times.length === 0
      ? []
      : { fromStationId, first: Math.min(...times), last: Math.max(...times) };
  });
}
