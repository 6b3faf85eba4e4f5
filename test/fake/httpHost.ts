import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener, type HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { Hono, type Context } from 'hono';
import { cors } from 'hono/cors';

type Env = { Bindings: HttpBindings };
export type ApiContext = Context<Env>;
export type Address = { port?: number; host?: string };
export type RunningServer = { origin: string; apiUrl: string; close(): Promise<void> };

export const API_PATH = '/api';
export const LOOPBACK = '127.0.0.1';
/** What the app's client sends. */
export const REQUEST_HEADERS = [
  'Accept',
  'Accept-Language',
  'Authorization',
  'Cache-Control',
  'Content-Type',
  'Idempotency-Key',
];

/** Hosts an API that pages on this computer may call. The fake and the dev proxy each add their routes to it. */
export async function hostApi(
  { port = 0, host = LOOPBACK }: Address,
  addRoutes: (app: Hono<Env>) => void,
): Promise<RunningServer> {
  const ownNames = ['localhost', LOOPBACK, '[::1]', host];
  const isOwn = (origin: string) => URL.canParse(origin) && ownNames.includes(new URL(origin).hostname);
  const app = new Hono<Env>().use(
    `${API_PATH}/*`,
    cors({
      origin: (origin) => (isOwn(origin) ? origin : null),
      allowHeaders: REQUEST_HEADERS,
      exposeHeaders: ['Retry-After', 'Server-Timing'],
      maxAge: 600,
    }),
  );
  addRoutes(app);

  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  // Closing an idle socket just as a client reuses it would be a failure that nobody asked for.
  server.keepAliveTimeout = 0;
  await once(server.listen(port, host), 'listening');

  const origin = `http://${host}:${(server.address() as AddressInfo).port}`;
  const close = () =>
    new Promise<void>((resolve) => {
      server.close(() => resolve());
      server.closeAllConnections();
    });
  return { origin, apiUrl: origin + API_PATH, close };
}

/**
 * Promises a body and hangs up part of the way through it. Hanging up before the first byte would not do: on a socket
 * that it has used before, Chromium then sends the request again without telling anyone.
 */
export function breakConnection({ env: { outgoing }, res }: ApiContext): Response {
  outgoing.writeHead(200, {
    ...Object.fromEntries(res.headers),
    'content-type': 'application/json',
    'content-length': 1024,
    'cache-control': 'no-store',
  });
  outgoing.write('{', () => outgoing.socket?.end());
  return RESPONSE_ALREADY_SENT;
}
