import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { CameraLimits } from '../../domain/camera';
import type { CameraRig } from './use-camera';

/** Phones have no wheel. */
export function useWheelZoom(
  _surface: RefObject<View | null>,
  _rig: CameraRig,
  _limits: CameraLimits,
): void {}
