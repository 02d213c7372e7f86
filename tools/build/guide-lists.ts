import type { Bundle } from '@/features/network/domain/bundle';

import { openOptionalTable, openTable } from '../tables/tables';
import { fromTable } from './origins';

type GuideLists =
  | 'holidays'
  | 'taxiRoutes'
  | 'busRoutes'
  | 'ridingFacts'
  | 'entrances'
  | 'credits';

/** The lists that are their tables, row for row. An optional one is left out when empty. */
export function guideLists(folder: string): Pick<Bundle, GuideLists> {
  const { file, rows } = openTable(folder, 'holidays');
  const byDate = rows.toSorted((a, b) => a.date.localeCompare(b.date));
  const facts = openOptionalTable(folder, 'riding-facts');
  const entrances = openOptionalTable(folder, 'entrances');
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
      destinationEn: route.destination_en ?? undefined,
      pickupNote: route.pickup_note,
      pickupNoteEn: route.pickup_note_en ?? undefined,
      reportedOn: route.reported_on,
    })),
    busRoutes: fromTable(openTable(folder, 'bus-routes'), (route, at) => ({
      id: `b${at + 1}`,
      stationId: route.station,
      routeNumber: route.number,
      from: route.from,
      to: route.to,
    })),
    ...(facts.rows.length > 0 && {
      ridingFacts: fromTable(facts, (fact) => ({
        nameFa: fact.name_fa,
        nameEn: fact.name_en,
        labelFa: fact.label_fa,
        labelEn: fact.label_en,
        reportedOn: fact.reported_on,
      })),
    }),
    ...(entrances.rows.length > 0 && {
      entrances: fromTable(entrances, ({ station, lat, lng }) => ({
        stationId: station,
        lat,
        lng,
      })),
    }),
    credits: fromTable(openTable(folder, 'credits'), (credit) => ({
      labelFa: credit.label_fa,
      labelEn: credit.label_en,
    })),
  };
}
