import { useStrings } from '@/core/i18n/use-language';
import { wordsFor } from '@/core/i18n/words';
import { useFailureBanner } from '@/core/widgets/banner';
import type { Position } from '@/features/network/domain/distance';

import { openInMapsApp } from './open-in-maps-app';

const NO_MAPS_APP = wordsFor('geo', 'noMapsApp');

/** A button's label and action, which says so if no app can take the place. */
export function useMapsApp(
  position: Position,
  name: string,
): { label: string; onPress: () => void } {
  const t = useStrings('geo');
  const failure = useFailureBanner(NO_MAPS_APP);
  return {
    label: t('openInMaps'),
    onPress: () =>
      void openInMapsApp(position, name).match(failure.withdraw, failure.show),
  };
}
