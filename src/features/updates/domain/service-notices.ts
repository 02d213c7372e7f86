import type { Language } from '@/core/domain/language';
import { oncePer } from '@/core/domain/once-per';
import { isInstant, isText } from '@/core/domain/record-kind';

import type { SentManifest, ServiceNotice } from './manifest';

export const NOTICE_EFFECTS = ['closed', 'suspended'] as const;

type SentNotices = NonNullable<SentManifest['notices']>;

const NO_NOTICES: SentNotices = [];

const readNotices = oncePer((sent: SentNotices): readonly ServiceNotice[] =>
  sent.map(({ lineIds = [], stationIds = [], effect, ...notice }) => ({
    ...notice,
    lineIds,
    stationIds,
    effect: NOTICE_EFFECTS.find((known) => known === effect),
  })),
);

/**
 * What this version of the app makes of a manifest's notices. It does without
 * the schema library, since the first screen waits for them.
 */
export function noticesIn(manifest?: SentManifest): readonly ServiceNotice[] {
  return readNotices(manifest?.notices ?? NO_NOTICES);
}

/** For a stored notice, which may have been damaged since it was validated. */
export function isWholeNotice(notice: ServiceNotice): boolean {
  return (
    [notice.id, notice.textFa, notice.textEn].every(isText) &&
    [notice.validFrom, notice.validUntil].every(isInstant) &&
    [notice.lineIds, notice.stationIds].every(Array.isArray)
  );
}

export function isOver(
  { validUntil }: Pick<ServiceNotice, 'validUntil'>,
  now: number,
): boolean {
  return Date.parse(validUntil) <= now;
}

export function noticeText(language: Language, notice: ServiceNotice): string {
  return language === 'fa' ? notice.textFa : notice.textEn;
}
