import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import sirv from 'sirv';

/** Serves a built site on loopback, with index.html for any screen's URL. */
export async function serveSite(folder: string, port = 0): Promise<Server> {
  const server = createServer(sirv(folder, { single: true, dev: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}
