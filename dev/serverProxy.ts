import {
  API_PATH,
  breakConnection,
  hostApi,
  REQUEST_HEADERS,
  type Address,
  type RunningServer,
} from '../test/fake/httpHost';

const REPLY_HEADERS = ['Content-Type', 'Retry-After', 'Server-Timing'];

function only(names: string[], headers: Headers): [string, string][] {
  return [...headers].filter(([header]) => names.some((name) => name.toLowerCase() === header));
}

/** Passes the app's requests on to a real server as a phone would send them, so that the server needs no CORS. */
export function serveProxy(upstream: string, address: Address = {}): Promise<RunningServer> {
  return hostApi(address, (app) => {
    app.all(`${API_PATH}/*`, async (context) => {
      const { method, headers, url, signal } = context.req.raw;
      const { pathname, search } = new URL(url);
      try {
        const reply = await fetch(upstream + pathname.slice(API_PATH.length) + search, {
          method,
          headers: only(REQUEST_HEADERS, headers),
          body: (await context.req.text()) || undefined,
          signal,
        });
        const body = await reply.arrayBuffer();
        return new Response(body.byteLength ? body : null, {
          status: reply.status,
          headers: only(REPLY_HEADERS, reply.headers),
        });
      } catch {
        // A 502 would tell the app that a server had answered.
        return breakConnection(context);
      }
    });
  });
}
