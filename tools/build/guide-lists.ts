import type { Bundle } from '@/features/network/domain/bundle';

import { openTable } from '../tables/tables';
import { fromTable } from './origins';

type GuideLists = 'holidays' | 'taxiRoutes' | 'busRoutes' | 'credits';

/** The lists that are their tables, row for row. */
export function guideLists(folder: string): Pick<Bundle, GuideLists> {
  const { file, rows } = openTable(folder, 'holidays');
  const byDate = rows.toSorted((a, b) => a.date.localeCompare(b.date));
  return {
    holidays: fromTable({ file, rows: byDate }, (holiday) => ({
      date: holiday.date,
      labelFa: holiday.label_fa,
      labelEn: holiday.label_en,
      isExpected: holiday.expected,
    })),
    taxiRoutes: fromTable(openTable(folder, 'taxi-routes'), (route, at) => ({
      id: `t${at + 1}`,
      stationId: route.station,
      destination: route.destination,
      pickupNote: route.pickup_note,
      reportedOn: route.reported_on,
    })),
    busRoutes: fromTable(openTable(folder, 'bus-routes'), (route, at) => ({
      id: `b${at + 1}`,
      stationId: route.station,
      routeNumber: route.number,
      from: route.from,
      to: route.to,
    })),
    credits: fromTable(openTable(folder, 'credits'), (credit) => ({
      labelFa: credit.label_fa,
      labelEn: credit.label_en,
    })),
  };
}
