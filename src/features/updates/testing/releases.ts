import { checksumOf } from './sha256';

/** What `nextBundle` changes. The added station takes the removed one's trains. */
export const CHANGES = {
  removed: { id: 'shahid-sadr', nameEn: 'Shahid Sadr' },
  added: { id: 'orchard', nameEn: 'Orchard', nameFa: 'باغستان' },
  renamed: { id: 'gheytariyeh', nameEn: 'Hill Park', nameFa: 'بوستان تپه' },
  date: '20 March 2031',
};

/** The next version: one station added, one renamed and one removed. */
export function nextBundle(bundle) {
  const { added, removed, renamed } = CHANGES;
  const next = JSON.parse(
    JSON.stringify(bundle).replaceAll(`"${removed.id}"`, `"${added.id}"`),
  );
  const station = ({ id }) => next.stations.find((each) => each.id === id);
  Object.assign(station(added), added, { aliases: [] });
  Object.assign(station(renamed), renamed);
  next.meta.version += 1;
  next.meta.publishedAt = '2031-03-20T09:00:00+03:30';
  return next;
}

export const asDownload = (bundle) => ({
  bundle,
  text: JSON.stringify(bundle),
});

/** A bundle's file, and a manifest that describes it rightly but for `changes`. */
export function release(bundle, changes = {}) {
  const body = JSON.stringify(bundle);
  const manifest = {
    version: bundle.meta.version,
    publishedAt: bundle.meta.publishedAt,
    checksum: checksumOf(body),
    bundleUrl: 'bundle.json',
    ...changes,
  };
  return { manifest, body };
}

/** Releases that must be refused, each with the failure that it causes. */
export function faultyReleases(bundle) {
  const next = nextBundle(bundle);
  const good = release(next);
  const strayEdge = { ...next.edges[0], toStationId: 'nowhere' };
  return {
    'a bad checksum': {
      ...release(next, { checksum: '0'.repeat(64) }),
      failure: 'badChecksum',
    },
    'a corrupted bundle': {
      ...good,
      body: good.body.replace(CHANGES.added.nameEn, 'Garbled'),
      failure: 'badChecksum',
    },
    'an edge to an unknown station': {
      ...release({ ...next, edges: [...next.edges, strayEdge] }),
      failure: 'badBundle',
    },
    'a newer format': {
      ...release({ ...next, format: next.format + 1 }),
      failure: 'newerFormat',
    },
    'a bundle older than its manifest says': {
      ...release(bundle, { version: next.meta.version }),
      failure: 'badBundle',
    },
    'a manifest with no checksum': {
      ...release(next, { checksum: undefined }),
      failure: 'badManifest',
    },
  };
}

/** In force all through 9 January 2027, the day on the tests' clock. */
export const notice = (id, changes = {}) => ({
  id,
  textEn: `Notice ${id}`,
  textFa: 'اطلاعیه',
  validFrom: '2027-01-09T00:00:00+03:30',
  validUntil: '2027-01-10T00:00:00+03:30',
  ...changes,
});
