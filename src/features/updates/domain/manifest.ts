import { z } from 'zod';

import { id } from '@/features/network/domain/bundle-schema';

import { NOTICE_EFFECTS } from './service-notices';

export const MAX_MANIFEST_BYTES = 64_000;
export const MAX_BUNDLE_BYTES = 10_000_000;

const instant = z.iso.datetime({ offset: true });
const noticeText = z.string().max(1000).regex(/\S/, 'Must not be blank');

export const serviceNoticeSchema = z
  .object({
    id,
    textFa: noticeText,
    textEn: noticeText,
    validFrom: instant,
    validUntil: instant,
    /** With no line and no station, the notice is about the whole network. */
    lineIds: z.array(id).default([]),
    stationIds: z.array(id).default([]),
    /** An effect that a later release adds leaves the notice as text. */
    effect: z.enum(NOTICE_EFFECTS).optional().catch(undefined),
  })
  .refine(
    (notice) => Date.parse(notice.validFrom) < Date.parse(notice.validUntil),
    { path: ['validUntil'], error: 'Must be later than its start' },
  );

export const manifestSchema = z.object({
  version: z.int().min(1),
  publishedAt: instant,
  /** SHA-256 of the bundle file's exact bytes, in hex. */
  checksum: z
    .string()
    .toLowerCase()
    .regex(/^[0-9a-f]{64}$/),
  /** May be relative to the manifest's own address. */
  bundleUrl: z.string().min(1).max(2000),
  /** When this file was written, by which a stale copy of it is known. */
  issuedAt: instant.optional(),
  notices: z.array(serviceNoticeSchema).default([]),
});

export type Manifest = z.infer<typeof manifestSchema>;
/** As the feed sent it, with whatever this version of the app does not know. */
export type SentManifest = z.input<typeof manifestSchema>;
export type ServiceNotice = z.infer<typeof serviceNoticeSchema>;
