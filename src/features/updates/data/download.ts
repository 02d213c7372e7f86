import { create, isAxiosError, type AxiosInstance } from 'axios';

import { FeedError } from '../domain/content-feed';

const STALL_MS = 10_000;

async function readWithin(
  body: Response['body'],
  maxBytes: number,
  onProgress: () => void,
): Promise<ArrayBuffer> {
  const reader = body?.getReader();
  const chunks: Uint8Array[] = [];
  let length = 0;
  while (reader) {
    onProgress();
    const { done, value } = await reader.read();
    if (done) break;
    length += value.length;
    if (length > maxBytes) throw new FeedError('tooLarge');
    chunks.push(value);
  }
  const bytes = new Uint8Array(length);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes.buffer;
}

/**
 * A fetch that gives up as soon as a limit is passed. axios's own `timeout`
 * counts the whole transfer, and on a phone it checks `maxContentLength` only
 * once the whole body is in memory.
 */
function fetchWithin(maxBytes: number): typeof fetch {
  return async (url, { headers } = {}) => {
    const controller = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const restartTimer = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), STALL_MS);
    };
    try {
      restartTimer();
      const response = await fetch(url, {
        headers,
        signal: controller.signal,
        cache: 'no-store',
        credentials: 'omit',
        // A browser hides where a redirect leads, so none is followed.
        redirect: 'manual',
      });
      const { status, type } = response;
      if (type === 'opaqueredirect' || (status >= 300 && status < 400)) {
        throw new FeedError('redirected');
      }
      if (status !== 200) throw new FeedError('badStatus');
      if (Number(response.headers.get('content-length')) > maxBytes) {
        throw new FeedError('tooLarge');
      }
      return new Response(
        await readWithin(response.body, maxBytes, restartTimer),
      );
    } catch (error) {
      if (controller.signal.aborted) throw new FeedError('stalled');
      controller.abort();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  };
}

// axios keeps an adapter for each fetch that it is given, so they are reused.
const clients = new Map<number, AxiosInstance>();

function clientFor(maxBytes: number): AxiosInstance {
  const client =
    clients.get(maxBytes) ??
    create({
      adapter: 'fetch',
      responseType: 'arraybuffer',
      // Without a Request class, axios passes fetch a plain address and options.
      env: { fetch: fetchWithin(maxBytes), Request: null as never },
    });
  clients.set(maxBytes, client);
  return client;
}

/** Rejects with a FeedError, or with the network's own error. */
export async function download(
  url: URL,
  maxBytes: number,
): Promise<Uint8Array<ArrayBuffer>> {
  try {
    const { data } = await clientFor(maxBytes).get<ArrayBuffer>(url.href, {
      // Phones and proxies ignore `no-store`, and a header would need CORS's leave.
      params: { at: Date.now() },
    });
    return new Uint8Array(data);
  } catch (error) {
    throw (isAxiosError(error) && error.cause) || error;
  }
}
