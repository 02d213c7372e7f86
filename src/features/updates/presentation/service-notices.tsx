import { createContext, use, type ReactNode } from 'react';

import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { useNow } from '@/core/time/use-now';
import { Note } from '@/core/widgets/note';

import type { ServiceNotice } from '../domain/manifest';
import {
  isInForce,
  noticeText,
  touches,
  type Touched,
} from '../domain/service-notices';

/** The notices of the last manifest that was read. */
export const NoticesContext = createContext<readonly ServiceNotice[]>([]);

/** The notices in force now that touch any of these lines or stations. */
export function ServiceNotices(touched: Touched): ReactNode {
  const t = useStrings('settings');
  const language = useLanguage();
  const now = useNow();
  return use(NoticesContext)
    .filter((notice) => isInForce(notice, now) && touches(notice, touched))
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
