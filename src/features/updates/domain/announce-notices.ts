import { isInstant, isText, type RecordKind } from '@/core/domain/record-kind';
import type { RecordStore } from '@/core/storage/record-store';

import type { ServiceNotice } from './manifest';
import { isInForce } from './service-notices';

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

/** Announces each notice in force, once for each id. */
export async function announceNotices(
  notices: readonly ServiceNotice[],
  now: number,
  announced: RecordStore<AnnouncedNotice>,
  notify: (notice: ServiceNotice) => Promise<boolean>,
): Promise<void> {
  for (const notice of notices.filter((each) => isInForce(each, now))) {
    const { id, validUntil } = notice;
    // Recorded first, so that two checks or two tabs do not both announce it.
    const before = await announced.change(
      id,
      (stored) => stored ?? { noticeId: id, validUntil },
    );
    if (before.isErr() || before.value) continue;
    if (!(await notify(notice))) await announced.change(id, () => undefined);
  }
  for (const { noticeId, validUntil } of announced.snapshot().items) {
    const isOver =
      Date.parse(validUntil) <= now &&
      !notices.some(({ id }) => id === noticeId);
    if (isOver) await announced.change(noticeId, () => undefined);
  }
}
