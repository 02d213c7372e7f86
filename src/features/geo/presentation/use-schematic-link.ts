import { router } from 'expo-router';

import { useStrings } from '@/core/i18n/use-language';

/** The way on from a map that cannot be shown: the one that works offline. */
export function useSchematicLink(): { label: string; onPress: () => void } {
  const t = useStrings('common');
  return { label: t('openMap'), onPress: () => router.dismissTo('/') };
}
