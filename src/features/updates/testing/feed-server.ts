import { once } from 'node:events';
import { createServer } from 'node:http';

export const MANIFEST_PATH = '/feed/manifest.json';
export const BUNDLE_PATH = '/feed/bundle.json';

/** As cacheable as a careless host would make it. */
export const send = (body) => (response) =>
  response.writeHead(200, { 'Cache-Control': 'max-age=31536000' }).end(body);

const status = (code, headers?) => (response) =>
  response.writeHead(code, headers).end();

/** Ways for a host to misbehave, each with the failure that it causes. */
export const HTTP_FAULTS = {
  'a 404': { reply: status(404), failure: 'badStatus' },
  'a 500': { reply: status(500), failure: 'badStatus' },
  'a redirect': {
    reply: status(302, { Location: '/elsewhere' }),
    failure: 'redirected',
  },
  'a cut-off body': {
    reply: (response) =>
      response
        .writeHead(200, { 'Content-Length': 5000 })
        .write('{"version":', () => response.destroy()),
    failure: 'noConnection',
  },
  'an oversized length': {
    reply: (response) =>
      response.writeHead(200, { 'Content-Length': 10_000_001 }).write('{'),
    failure: 'tooLarge',
  },
  'a body that never ends': {
    reply(response) {
      const pour = () => response.write(' '.repeat(256_000));
      response.on('drain', pour);
      pour();
    },
    failure: 'tooLarge',
  },
};

export const loginPage = send('<!doctype html><title>Wi-Fi login</title>');
export const stall = (response) => response.writeHead(200).write('{');

/** A real host on loopback. `serveRest` answers what is outside /feed/. */
export async function startFeedServer(serveRest?) {
  const replies = new Map();
  const requests = [];
  const server = createServer((request, response) => {
    const [path] = request.url.split('?');
    if (serveRest && !path.startsWith('/feed/')) {
      return serveRest(request, response);
    }
    requests.push(path);
    (replies.get(path) ?? status(404))(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    requests,
    answer: (path, reply) => void replies.set(path, reply),
    publish({ manifest, body }) {
      replies.set(MANIFEST_PATH, send(JSON.stringify(manifest)));
      replies.set(BUNDLE_PATH, send(body));
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
