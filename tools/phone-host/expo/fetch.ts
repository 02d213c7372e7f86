import { Buffer } from 'node:buffer';

import type { Machine } from '../machine';
import { emit, nativeClass, type NativeClass } from './classes';

const CHUNK_BYTES = 16_384;

/** Expo's `fetch`, answered from the device's `web`. It opens no connection. */
export function fetchModule(
  { js, device }: Machine,
  SharedObject: NativeClass,
): object {
  const responses = new WeakMap<object, object>();
  const bodies = new WeakMap<object, string | undefined>();

  const start = js.later((request: object, url: string) => {
    if (device.isOffline) throw new Error('The phone is offline.');
    const [address] = url.split('?');
    bodies.set(responses.get(request) ?? {}, device.web.get(address));
  });

  const stream = js.later((response: object) => {
    const bytes = Buffer.from(bodies.get(response) ?? '');
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
      const chunk = new js.globals.Uint8Array(
        bytes.subarray(at, at + CHUNK_BYTES),
      );
      js.post(() => emit(response, 'didReceiveResponseData', chunk));
    }
    js.post(() => emit(response, 'didComplete'));
    return null;
  });

  return {
    NativeRequest: nativeClass<object>(
      SharedObject,
      {
        cancel() {},
        start(url: string) {
          return start(this, url);
        },
      },
      (request, response: object) => responses.set(request, response),
    ),
    NativeResponse: nativeClass<object>(SharedObject, {
      statusText: '',
      get status() {
        return bodies.get(this) === undefined ? 404 : 200;
      },
      get _rawHeaders() {
        return js.copy([]);
      },
      cancelStreaming() {},
      startStreaming() {
        return stream(this);
      },
    }),
  };
}
