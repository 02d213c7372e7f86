import { useEffect } from 'react';

import { useFormats, useLanguage, useStrings } from '@/core/i18n/use-language';
import { useRecordStore } from '@/core/storage/use-records';
import { localTimeAt } from '@/features/network/domain/calendar';
import { useBundle } from '@/features/network/presentation/use-bundle';
import { useSetting } from '@/features/preferences/presentation/use-settings';

import {
  announcedNoticeKind,
  announceNotices,
} from '../domain/announce-notices';
import type { ServiceNotice } from '../domain/manifest';
import { notifyIfAllowed } from '../domain/notifier';
import { noticeText } from '../domain/service-notices';
import { useKnownNotices } from './use-known-notices';
import { useUpdateServices } from './use-update-services';

/** Sends a notification for each service notice, when the app learns of it. */
export function NoticeAnnouncer(): null {
  const t = useStrings('settings');
  const language = useLanguage();
  const formats = useFormats();
  const { utcOffsetMinutes } = useBundle().city;
  const { clock, notifier } = useUpdateServices();
  const announced = useRecordStore(announcedNoticeKind);
  const isWanted = useSetting('notifyServiceNotices');
  const notices = useKnownNotices();

  useEffect(() => {
    if (!isWanted || notices.length === 0) return;
    const now = clock.now();
    // "Mellat is closed" would mislead, if it is so only tomorrow.
    const titleOf = ({ validFrom }: ServiceNotice): string => {
      const start = Date.parse(validFrom);
      if (start <= now) return t('serviceNotice');
      const { date, time } = localTimeAt(start, utcOffsetMinutes);
      return t(time === 0 ? 'noticeFromDay' : 'noticeFromTime', {
        day: formats.day(date),
        time: formats.time(time),
      });
    };
    void announceNotices(notices, now, announced, (notice) =>
      notifyIfAllowed(notifier, {
        topic: 'notices',
        topicName: t('notifyServiceNotices'),
        title: titleOf(notice),
        body: noticeText(language, notice),
      }),
    );
  }, [
    isWanted,
    notices,
    announced,
    clock,
    notifier,
    t,
    language,
    formats,
    utcOffsetMinutes,
  ]);

  return null;
}
