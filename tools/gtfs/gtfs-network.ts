import type { Bundle } from '@/features/network/domain/bundle';
import { SAME_LINE_CHANGE } from '@/features/routing/domain/router';

import { columns, type GtfsFiles, stopId } from './gtfs-files';

const AGENCY_ID = 'metro';
const ROUTE_TYPE = { metro: 1, rail: 2 };
const LOCATION_TYPE = { stop: 0, station: 1 };
const NEEDS_MINIMUM_TIME = 2;

/** Black or white, whichever reads better on a colour, by its brightness. */
function textColourOn(colour: string): string {
  const [red, green, blue] = Buffer.from(colour.slice(1), 'hex');
  return 0.299 * red + 0.587 * green + 0.114 * blue > 128 ? '000000' : 'FFFFFF';
}

function stopFiles({ stations, transfers }: Bundle): GtfsFiles {
  const withinLines = stations.flatMap(({ id, lineIds }) =>
    lineIds.map((lineId) => ({
      stationId: id,
      fromLineId: lineId,
      toLineId: lineId,
      walkMinutes: SAME_LINE_CHANGE,
    })),
  );
  return {
    'stops.txt': [
      columns(
        'stop_id stop_name stop_lat stop_lon location_type parent_station',
      ),
      ...stations.flatMap(({ id, nameFa, lat, lng, lineIds }) => [
        [id, nameFa, lat, lng, LOCATION_TYPE.station, ''],
        ...lineIds.map((lineId) => [
          stopId(id, lineId),
          nameFa,
          lat,
          lng,
          LOCATION_TYPE.stop,
          id,
        ]),
      ]),
    ],
    'transfers.txt': [
      columns('from_stop_id to_stop_id transfer_type min_transfer_time'),
      ...[...withinLines, ...transfers].map((walk) => [
        stopId(walk.stationId, walk.fromLineId),
        stopId(walk.stationId, walk.toLineId),
        NEEDS_MINIMUM_TIME,
        walk.walkMinutes * 60,
      ]),
    ],
  };
}

export function agencyNames({ city }: Bundle): {
  nameFa: string;
  nameEn: string;
} {
  return { nameFa: `متروی ${city.nameFa}`, nameEn: `${city.nameEn} Metro` };
}

export function networkFiles(bundle: Bundle, agencyUrl: string): GtfsFiles {
  const { city, lines } = bundle;
  return {
    'agency.txt': [
      columns('agency_id agency_name agency_url agency_timezone agency_lang'),
      [AGENCY_ID, agencyNames(bundle).nameFa, agencyUrl, city.timeZone, 'fa'],
    ],
    'routes.txt': [
      columns(
        'route_id agency_id route_long_name route_type route_color route_text_color',
      ),
      ...lines.map(({ id, nameFa, isSuburban, colour }) => [
        id,
        AGENCY_ID,
        nameFa,
        isSuburban ? ROUTE_TYPE.rail : ROUTE_TYPE.metro,
        colour.slice(1),
        textColourOn(colour),
      ]),
    ],
    ...stopFiles(bundle),
  };
}
