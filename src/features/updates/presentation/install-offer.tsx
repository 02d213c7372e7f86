import type { ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { useInstallWay } from '@/core/platform/offline-site';
import { Note } from '@/core/widgets/note';

/** For a rider who has saved something: a browser may erase what a mere tab stored. */
export function InstallOffer(): ReactNode {
  const t = useStrings('settings');
  const way = useInstallWay();
  if (!way) return null;
  if (way === 'shareMenu') {
    return <Note icon="download" text={t('installInSafari')} />;
  }
  return (
    <Note
      icon="download"
      text={t('installToKeep')}
      action={{ label: t('install'), onPress: way.prompt }}
    />
  );
}
