import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useStrings } from '@/core/i18n/use-language';
import { EmptyLine } from '@/core/widgets/empty-line';
import { ScrollingScreen } from '@/core/widgets/screen';

/** For a link with a mistyped id, or one that an update has removed. */
export function UnknownStationScreen(): ReactNode {
  const t = useStrings('stations');
  return (
    <ScrollingScreen>
      <EmptyLine
        text={t('unknownStation')}
        action={{
          label: t('openList'),
          onPress: () => router.dismissTo('/stations'),
        }}
      />
    </ScrollingScreen>
  );
}
