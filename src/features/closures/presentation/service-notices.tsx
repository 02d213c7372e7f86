import type { ReactNode } from 'react';

import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { useNow } from '@/core/time/use-now';
import { Note } from '@/core/widgets/note';
import type { ServiceNotice } from '@/features/updates/domain/manifest';
import {
  isInForce,
  noticeText,
  touches,
  type Touched,
} from '@/features/updates/domain/service-notices';
import { useKnownNotices } from '@/features/updates/presentation/manifest-query';

function NoticesInForce({
  notices,
}: {
  notices: readonly ServiceNotice[];
}): ReactNode {
  const t = useStrings('settings');
  const language = useLanguage();
  const now = useNow();
  return notices
    .filter((notice) => isInForce(notice, now))
    .map((notice) => (
      <Note
        key={notice.id}
        icon="campaign"
        tone="warning"
        title={t('serviceNotice')}
        text={noticeText(language, notice)}
      />
    ));
}

export function AllServiceNotices(): ReactNode {
  return <NoticesInForce notices={useKnownNotices()} />;
}

/** The notices in force now that touch any of these lines or stations. */
export function ServiceNotices(touched: Touched): ReactNode {
  const notices = useKnownNotices().filter((each) => touches(each, touched));
  return <NoticesInForce notices={notices} />;
}
