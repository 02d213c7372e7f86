import { FRAME_MS } from '../engine/event-loop';
import type { Callback } from '../engine/runtime';
import type { Machine } from '../machine';
import { EMITTER, ignoring } from './turbo-module';

/** For a spring, which has no list of frames. */
const SPRING_FRAMES = 18;

/** Moves nothing: each animation ends on time, and React then draws its last frame. */
export function nativeAnimated({ js, loop }: Machine): object {
  return {
    ...EMITTER,
    ...ignoring(
      'startOperationBatch',
      'finishOperationBatch',
      'createAnimatedNode',
      'updateAnimatedNodeConfig',
      'dropAnimatedNode',
      'connectAnimatedNodes',
      'disconnectAnimatedNodes',
      'connectAnimatedNodeToView',
      'disconnectAnimatedNodeFromView',
      'addAnimatedEventToView',
      'removeAnimatedEventFromView',
      'startListeningToAnimatedNodeValue',
      'stopListeningToAnimatedNodeValue',
      'restoreDefaultValues',
      'setAnimatedNodeValue',
      'getValue',
      'stopAnimation',
    ),
    startAnimatingNode(
      _animation: number,
      _node: number,
      { frames, toValue }: { frames?: number[]; toValue: number },
      onEnd: Callback,
    ) {
      loop.after((frames?.length ?? SPRING_FRAMES) * FRAME_MS, () =>
        js.callBack(onEnd, { finished: true, value: toValue }),
      );
    },
  };
}
