import type { ReactNode, RefObject } from 'react';
import { View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { RoundButton } from '@/core/widgets/round-button';

import { useFloating } from './floating';
import type { MapHandle } from './network-map';

const ZOOM_STEP = 1.8;

export function ZoomButtons({
  map,
}: {
  map: RefObject<MapHandle | null>;
}): ReactNode {
  const floating = useFloating();
  const t = useStrings('map');
  return (
    <View style={floating.card}>
      <RoundButton
        icon="add"
        fill="none"
        label={t('zoomIn')}
        onPress={() => map.current?.zoomBy(ZOOM_STEP)}
      />
      <RoundButton
        icon="remove"
        fill="none"
        label={t('zoomOut')}
        onPress={() => map.current?.zoomBy(1 / ZOOM_STEP)}
      />
      <RoundButton
        icon="crop-free"
        fill="none"
        label={t('fit')}
        onPress={() => map.current?.showWhole()}
      />
    </View>
  );
}
