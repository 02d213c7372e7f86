import type { Language } from '@/core/domain/language';

import type { ServiceNotice } from './manifest';

export interface Touched {
  readonly lineIds: readonly string[];
  readonly stationIds: readonly string[];
}

export function isInForce(notice: ServiceNotice, now: number): boolean {
  return (
    Date.parse(notice.validFrom) <= now && now < Date.parse(notice.validUntil)
  );
}

/** A notice that names no line and no station touches everything. */
export function touches(notice: ServiceNotice, touched: Touched): boolean {
  const { lineIds, stationIds } = notice;
  return (
    lineIds.length + stationIds.length === 0 ||
    lineIds.some((id) => touched.lineIds.includes(id)) ||
    stationIds.some((id) => touched.stationIds.includes(id))
  );
}

export function noticeText(language: Language, notice: ServiceNotice): string {
  return language === 'fa' ? notice.textFa : notice.textEn;
}
