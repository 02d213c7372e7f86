import { version } from 'react-native/package.json';

import { INSETS, PIXEL_RATIO, SCREEN } from '../device';
import type { Callback } from '../engine/runtime';
import type { Machine } from '../machine';
import { nativeAnimated } from './animated';
import { featureFlags } from './feature-flags';
import {
  EMITTER,
  ignoring,
  withConstants,
  type TurboModules,
} from './turbo-module';

interface Exception {
  readonly message: string;
  readonly stack: { file: string; lineNumber: number; column: number }[];
}

/** React Native's modules that have one name on both platforms. */
function sharedModules(machine: Machine): TurboModules {
  const { js, device, effects, faults } = machine;
  const [major, minor, patch] = version.split('.').map(Number);
  const { fontScale } = device;
  const window = { ...SCREEN, scale: PIXEL_RATIO, fontScale };
  const vibrate = (): number => (effects.vibrations += 1);
  return {
    AppState: {
      ...EMITTER,
      ...withConstants(machine, { initialAppState: 'active' }),
      getCurrentAppState: (answer: Callback) =>
        js.callBack(answer, { app_state: 'active' }),
    },
    BlobModule: {
      ...withConstants(machine, { BLOB_URI_SCHEME: 'blob' }),
      ...ignoring('addNetworkingHandler', 'createFromParts'),
    },
    DeviceInfo: withConstants(machine, {
      Dimensions: { window, screen: window },
      isEdgeToEdge: true,
    }),
    ExceptionsManager: {
      reportException({ message, stack }: Exception) {
        const places = stack.map(
          ({ file, lineNumber, column }) =>
            `    at ${file}:${lineNumber}:${column}`,
        );
        faults.add([message, ...places].join('\n'));
      },
    },
    FileReaderModule: {},
    I18nManager: withConstants(machine, {
      isRTL: false,
      doLeftAndRightSwapInRTL: true,
    }),
    ImageLoader: {},
    NativeReactNativeFeatureFlagsCxx: featureFlags(),
    Networking: EMITTER,
    PlatformConstants: withConstants(machine, {
      reactNativeVersion: { major, minor, patch },
      isTesting: false,
      ...(device.platform === 'ios'
        ? { systemName: 'iOS', osVersion: '18.0', interfaceIdiom: 'phone' }
        : { Version: 35, Release: '15', uiMode: 'normal' }),
    }),
    SourceCode: withConstants(machine, { scriptURL: 'file:///app/main.js' }),
    StatusBarManager: {
      ...EMITTER,
      setStyle: (style: string) => (effects.statusBarStyle = style),
      ...withConstants(machine, {
        HEIGHT: INSETS.top,
        DEFAULT_BACKGROUND_COLOR: 0,
      }),
      ...ignoring(
        'setHidden',
        'setColor',
        'setTranslucent',
        'setNetworkActivityIndicatorVisible',
      ),
    },
    Vibration: { vibrate, vibrateByPattern: vibrate, cancel() {} },
    WebSocketModule: EMITTER,
  };
}

export function coreModules(machine: Machine): TurboModules {
  const { js, device, effects } = machine;
  const isOff = (answer: Callback): void => js.callBack(answer, false);
  const announce = (text: string): number => effects.announcements.push(text);
  const linking = {
    ...EMITTER,
    getInitialURL: js.later(() => device.link ?? null),
    canOpenURL: js.later(() => true),
    openURL: js.later((url: string) => effects.openedLinks.push(url)),
  };

  const android = {
    AccessibilityInfo: {
      announceForAccessibility: announce,
      isReduceMotionEnabled: isOff,
      isTouchExplorationEnabled: isOff,
    },
    DeviceEventManager: {
      invokeDefaultBackPressHandler: () => (effects.hasLeftApp = true),
    },
    IntentAndroid: linking,
    NativeAnimatedModule: nativeAnimated(machine),
    ShareModule: {
      share: js.later(({ message }: { message: string }) => {
        effects.shares.push(message);
        return { action: 'sharedAction' };
      }),
    },
    SoundManager: ignoring('playTouchSound'),
  };

  const ios = {
    AccessibilityManager: {
      announceForAccessibility: announce,
      announceForAccessibilityWithOptions: announce,
      getCurrentReduceMotionState: isOff,
      getCurrentVoiceOverState: isOff,
    },
    ActionSheetManager: {
      showShareActionSheetWithOptions(
        { message }: { message: string },
        _onFailure: Callback,
        onSuccess: Callback,
      ) {
        effects.shares.push(message);
        js.callBack(onSuccess, true);
      },
    },
    KeyboardObserver: EMITTER,
    LinkingManager: linking,
    ModalManager: EMITTER,
    NativeAnimatedTurboModule: nativeAnimated(machine),
    SettingsManager: withConstants(machine, { settings: {} }),
  };

  return { ...sharedModules(machine), ...{ android, ios }[device.platform] };
}
