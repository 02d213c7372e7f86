import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { EmptyLine } from '@/core/widgets/empty-line';
import { ScrollingScreen } from '@/core/widgets/screen';
import { TitleSlab } from '@/core/widgets/title-slab';

/** Stands in for one screen that threw, and leaves the rest of the app usable. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useStrings('common');
  return (
    <ScrollingScreen>
      <TitleSlab hasBackButton title={t('appName')} />
      <EmptyLine
        text={t('crashed')}
        action={{ label: t('tryAgain'), onPress: () => void retry() }}
      />
    </ScrollingScreen>
  );
}
