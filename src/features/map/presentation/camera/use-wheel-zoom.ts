import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { CameraLimits } from '../../domain/camera';
import type { CameraMoves } from './use-camera';

/** Phones have no wheel. */
export function useWheelZoom(
  _surface: RefObject<View | null>,
  _rig: CameraMoves,
  _limits: CameraLimits,
): void {}
