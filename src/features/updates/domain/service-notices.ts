import type { Language } from '@/core/domain/language';

import type { ServiceNotice } from './manifest';

export function isInForce(notice: ServiceNotice, now: number): boolean {
  return (
    Date.parse(notice.validFrom) <= now && now < Date.parse(notice.validUntil)
  );
}

export function noticeText(language: Language, notice: ServiceNotice): string {
  return language === 'fa' ? notice.textFa : notice.textEn;
}
