import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { EmptyLine } from '@/core/widgets/empty-line';
import { ScrollingScreen } from '@/core/widgets/screen';

export function NotFoundScreen(): ReactNode {
  const t = useStrings('common');
  return (
    <ScrollingScreen>
      <EmptyLine
        text={t('pageNotFound')}
        action={{ label: t('openMap'), onPress: () => router.dismissTo('/') }}
      />
    </ScrollingScreen>
  );
}
