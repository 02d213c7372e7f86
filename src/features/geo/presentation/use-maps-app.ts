import { useStrings } from '@/core/i18n/use-language';
import { useShowBanner } from '@/core/widgets/banner';
import type { Position } from '@/features/network/domain/distance';

import { openInMapsApp } from './open-in-maps-app';

/** A button's label and action, which says so if no app can take the place. */
export function useMapsApp(
  position: Position,
  name: string,
): { label: string; onPress: () => void } {
  const t = useStrings('geo');
  const showBanner = useShowBanner();
  return {
    label: t('openInMaps'),
    onPress: () =>
      void openInMapsApp(position, name).mapErr((failure) =>
        showBanner({ tone: 'danger', text: t(failure) }),
      ),
  };
}
