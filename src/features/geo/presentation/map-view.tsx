import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { useIsOnline } from '@/core/platform/use-is-online';
import { space, useScheme } from '@/core/theme';
import { DirectionView } from '@/core/widgets/direction-view';
import { Note } from '@/core/widgets/note';

import { DrawnMap } from './drawn-map';
import type * as GoogleMapModule from './google-map';
import type { MapViewProps } from './map-view-props';
import { placedIn } from './placed-in';

/** Google's map where it can be had, and otherwise the app's own. */
export function MapView(props: MapViewProps): ReactNode {
  const t = useStrings('geo');
  const common = useStrings('common');
  const isOnline = useIsOnline();
  const scheme = useScheme();
  const [hasFailed, setHasFailed] = useState(false);
  // Without a key the SDK would crash.
  const hasKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS];
  if (hasKey && isOnline === null) return null;
  const isWanted = hasKey === true && isOnline;
  if (isWanted && !hasFailed) {
    // Importing the library starts its native module, so wait until it is needed.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { GoogleMap } = require('./google-map') as typeof GoogleMapModule;
    // Android reads the map's theme only when it is made.
    return (
      <GoogleMap key={scheme} {...props} onFail={() => setHasFailed(true)} />
    );
  }
  return (
    <>
      <DrawnMap {...props} />
      {isWanted && (
        <View style={[placedIn(props.area), styles.over]}>
          <DirectionView>
            <Note
              icon="cloud-off"
              tone="warning"
              text={t('notLoading')}
              action={{
                label: common('tryAgain'),
                onPress: () => setHasFailed(false),
              }}
            />
          </DirectionView>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  over: {
    padding: space.gutter,
    paddingTop: space.snug,
    pointerEvents: 'box-none',
  },
});
