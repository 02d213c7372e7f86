import type { Language } from '@/core/domain/language';
import { isInstant, isText } from '@/core/domain/record-kind';

import type { ServiceNotice } from './manifest';

/** For a stored notice, which is read before the schema library loads. */
export function isWholeNotice(notice: ServiceNotice): boolean {
  return (
    [notice.id, notice.textFa, notice.textEn].every(isText) &&
    [notice.validFrom, notice.validUntil].every(isInstant) &&
    [notice.lineIds, notice.stationIds].every(Array.isArray)
  );
}

export function isInForce(notice: ServiceNotice, now: number): boolean {
  return (
    Date.parse(notice.validFrom) <= now && now < Date.parse(notice.validUntil)
  );
}

export function noticeText(language: Language, notice: ServiceNotice): string {
  return language === 'fa' ? notice.textFa : notice.textEn;
}
