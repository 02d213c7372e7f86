import Constants from 'expo-constants';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { useStrings } from '@/core/i18n/use-language';
import { useIsOnline } from '@/core/platform/use-is-online';

import { DrawnMap } from './drawn-map';
import type * as GoogleMapModule from './google-map';
import { MapNote } from './map-note';
import type { MapViewProps } from './map-view-props';

/** Google's map where it can be had, and otherwise the app's own. */
export function MapView(props: MapViewProps): ReactNode {
  const t = useStrings('geo');
  const common = useStrings('common');
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);
  // Without a key the SDK would crash.
  const hasKey = Constants.expoConfig?.extra?.hasGoogleMapsKey?.[Platform.OS];
  if (hasKey && isOnline === null) return null;
  const isWanted = hasKey === true && isOnline;
  if (isWanted && !hasFailed) {
    // Importing the library starts its native module, so wait until it is needed.
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const { GoogleMap } = require('./google-map') as typeof GoogleMapModule;
    return <GoogleMap {...props} onFail={() => setHasFailed(true)} />;
  }
  return (
    <>
      {isWanted && (
        <MapNote
          text={t('notLoading')}
          action={{
            label: common('tryAgain'),
            onPress: () => setHasFailed(false),
          }}
        />
      )}
      <DrawnMap {...props} />
    </>
  );
}
