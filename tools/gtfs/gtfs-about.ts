import type { Bundle } from '@/features/network/domain/bundle';

import { columns, compactDate, type GtfsFiles } from './gtfs-files';
import { agencyNames } from './gtfs-network';
import { feedPeriod, type GtfsService } from './gtfs-services';

interface Named {
  readonly nameFa: string;
  readonly nameEn: string;
}

export const creditNames = ({ credits }: Bundle): Named[] =>
  credits.map(({ labelFa, labelEn }) => ({ nameFa: labelFa, nameEn: labelEn }));

export function creditFiles(bundle: Bundle): GtfsFiles {
  const rows = creditNames(bundle).map(({ nameFa }) => [nameFa, 1]);
  if (rows.length === 0) return {};
  return {
    'attributions.txt': [columns('organization_name is_producer'), ...rows],
  };
}

function english(
  table: string,
  field: string,
  items: readonly Named[],
): string[][] {
  return [...new Map(items.map(({ nameFa, nameEn }) => [nameFa, nameEn]))].map(
    ([nameFa, nameEn]) => [table, field, 'en', nameEn, nameFa],
  );
}

/** Who publishes the feed, and the English names, which GTFS allows only with that. */
export function publisherFiles(
  bundle: Bundle,
  services: readonly GtfsService[],
  publisherUrl: string,
): GtfsFiles {
  const { lines, stations, meta } = bundle;
  const ends = new Set(
    services.flatMap(({ patterns }) =>
      patterns.map((it) => it.stationIds.at(-1)),
    ),
  );
  return {
    'translations.txt': [
      columns('table_name field_name language translation field_value'),
      ...english('agency', 'agency_name', [agencyNames(bundle)]),
      ...english('routes', 'route_long_name', lines),
      ...english('stops', 'stop_name', stations),
      ...english(
        'trips',
        'trip_headsign',
        stations.filter(({ id }) => ends.has(id)),
      ),
      ...english('attributions', 'organization_name', creditNames(bundle)),
    ],
    'feed_info.txt': [
      columns(
        'feed_publisher_name feed_publisher_url feed_lang feed_start_date feed_end_date feed_version',
      ),
      [
        'Metro Routing Guide',
        publisherUrl,
        'fa',
        ...feedPeriod(bundle).map(compactDate),
        meta.version,
      ],
    ],
  };
}
