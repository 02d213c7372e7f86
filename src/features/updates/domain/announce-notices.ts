import { isInstant, isText, type RecordKind } from '@/core/domain/record-kind';
import type { RecordStore } from '@/core/storage/record-store';

import type { ServiceNotice } from './manifest';
import { isOver } from './service-notices';

interface AnnouncedNotice {
  readonly noticeId: string;
  readonly validUntil: string;
}

export const announcedNoticeKind: RecordKind<AnnouncedNotice> = {
  name: 'announced-notices',
  format: 1,
  fields: { noticeId: isText, validUntil: isInstant },
  keyOf: ({ noticeId }) => noticeId,
};

/** An id that comes back for a later period is another notice. */
function isNews(notice: ServiceNotice, announced?: AnnouncedNotice): boolean {
  return !announced || isOver(announced, Date.parse(notice.validFrom));
}

/** Announces each notice that is not over, once, as soon as it is known. */
export async function announceNotices(
  notices: readonly ServiceNotice[],
  now: number,
  announced: RecordStore<AnnouncedNotice>,
  notify: (notice: ServiceNotice) => Promise<boolean>,
): Promise<void> {
  for (const notice of notices.filter((each) => !isOver(each, now))) {
    const { id, validUntil } = notice;
    // Recorded first, so that two checks or two tabs do not both announce it.
    const before = await announced.change(id, (stored) =>
      isNews(notice, stored) ? { noticeId: id, validUntil } : stored,
    );
    if (before.isErr() || !isNews(notice, before.value)) continue;
    if (!(await notify(notice))) await announced.change(id, () => undefined);
  }
  for (const record of announced.snapshot().items) {
    const isListed = notices.some(({ id }) => id === record.noticeId);
    if (isListed || !isOver(record, now)) continue;
    await announced.change(record.noticeId, () => undefined);
  }
}
