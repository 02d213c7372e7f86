import { useEffect } from 'react';

import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { useRecordStore } from '@/core/storage/use-records';
import { useNow } from '@/core/time/use-now';
import { useSetting } from '@/features/preferences/presentation/use-settings';

import {
  announcedNoticeKind,
  announceNotices,
} from '../domain/announce-notices';
import { notifyIfAllowed } from '../domain/notifier';
import { noticeText } from '../domain/service-notices';
import { useKnownNotices } from './manifest-query';
import { useUpdateServices } from './use-update-services';

/** Sends a notification as each service notice comes into force. */
export function NoticeAnnouncer(): null {
  const t = useStrings('settings');
  const language = useLanguage();
  const { notifier } = useUpdateServices();
  const announced = useRecordStore(announcedNoticeKind);
  const isWanted = useSetting('notifyServiceNotices');
  const notices = useKnownNotices();
  const now = useNow();

  useEffect(() => {
    if (!isWanted || notices.length === 0) return;
    void announceNotices(notices, now, announced, (notice) =>
      notifyIfAllowed(notifier, {
        title: t('serviceNotice'),
        body: noticeText(language, notice),
      }),
    );
  }, [isWanted, notices, now, announced, notifier, t, language]);

  return null;
}
