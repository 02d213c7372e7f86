import {
  memo,
  useDeferredValue,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { nameIn } from '@/core/domain/language';
import { useLanguage, useStrings } from '@/core/i18n/use-language';
import { colours, radius } from '@/core/theme';
import { DirectionView } from '@/core/widgets/direction-view';
import { stationOf } from '@/features/network/domain/lookup';
import { useBundle } from '@/features/network/presentation/use-bundle';

import { diagramOf } from '../domain/diagram';
import { routeScene, type RouteLeg } from '../domain/route-scene';
import { SceneDrawing } from './drawing/scene-drawing';

interface Props {
  /** At least one. */
  readonly legs: readonly RouteLeg[];
}

const HEIGHT = 280;

/** A still picture of a journey on the schematic. It takes no touches. */
export const RouteMap = memo(function RouteMap({ legs }: Props): ReactNode {
  const t = useStrings('map');
  const language = useLanguage();
  const bundle = useBundle();
  // Drawn once it has been measured, and so after the screen's first paint.
  const [width, setWidth] = useState(0);
  // Another journey's picture follows its ladder, and never holds it up.
  const drawn = useDeferredValue(
    useMemo(() => ({ bundle, legs }), [bundle, legs]),
  );
  const picture = useMemo(
    () =>
      width > 0 &&
      routeScene(
        diagramOf(drawn.bundle),
        drawn.legs,
        { width, height: HEIGHT },
        language,
      ),
    [drawn, width, language],
  );
  const nameOf = (id: string): string =>
    nameIn(language, stationOf(bundle, id));
  return (
    <View style={styles.frame}>
      <DirectionView
        direction="ltr"
        accessible
        role="img"
        aria-label={t('routeMap', {
          from: nameOf(legs[0].fromStationId),
          to: nameOf(legs[legs.length - 1].toStationId),
        })}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.picture}
      >
        {picture && (
          <View
            aria-hidden
            style={[
              styles.scene,
              { left: -picture.window.left, top: -picture.window.top },
            ]}
          >
            <SceneDrawing {...picture} />
          </View>
        )}
      </DirectionView>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: colours.outline,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
  picture: { height: HEIGHT },
  scene: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    pointerEvents: 'none',
  },
});
