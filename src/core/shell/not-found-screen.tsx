import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useStrings } from '../i18n/use-language';
import { EmptyLine } from '../widgets/empty-line';
import { ScrollingScreen } from '../widgets/screen';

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
