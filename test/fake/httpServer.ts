import { serveStatic } from '@hono/node-server/serve-static';
import { ENDPOINTS, type EndpointName } from '../../src/services/endpoints';
import type { Language } from '../../src/types/locale';
import { ENDPOINT_NAMES } from './directClient';
import { toWireBody, type Answer } from './exchange';
import type { FakeSystem } from './fakeSystem';
import { API_PATH, breakConnection, hostApi, type Address, type ApiContext, type RunningServer } from './httpHost';
import { readCall } from './httpRequests';
import { MESSAGES } from './wording';

const languageOf = ({ req }: ApiContext): Language => (req.header('Accept-Language')?.startsWith('ar') ? 'ar' : 'en');

async function ask(fake: FakeSystem, name: EndpointName, context: ApiContext): Promise<Answer | null> {
  const { req } = context;
  const language = languageOf(context);
  const call = readCall(name, {
    id: req.param('id') ?? '',
    query: req.query(),
    body: await req.json<unknown>().catch(() => undefined),
    idempotencyKey: req.header('Idempotency-Key') ?? '',
  });
  if (!call) return { ok: false, status: 422, message: MESSAGES.invalidRequest[language] };
  const accessToken = req.header('Authorization')?.match(/^Bearer (.+)$/)?.[1];
  return fake.receive({ call, language, accessToken, wrap: toWireBody });
}

function toResponse(answer: Answer, durationMs: number): Response {
  const headers = new Headers({ 'Server-Timing': `app;dur=${durationMs.toFixed(1)}`, 'Cache-Control': 'no-store' });
  if (!answer.ok) {
    if (answer.retryAfter !== undefined) headers.set('Retry-After', String(answer.retryAfter));
    return Response.json({ message: answer.message }, { status: answer.status, headers });
  }
  if (answer.reply === undefined) return new Response(null, { status: 204, headers });
  if (typeof answer.reply !== 'string') return Response.json(answer.reply, { headers });
  headers.set('Content-Type', 'text/html; charset=utf-8');
  return new Response(answer.reply, { headers });
}

/** Serves the fake under /api and, if asked, a built app at /. */
export function serveFake(fake: FakeSystem, options: Address & { staticDir?: string } = {}): Promise<RunningServer> {
  return hostApi(options, (app) => {
    for (const name of ENDPOINT_NAMES) {
      const { method, path } = ENDPOINTS[name];
      app.on(method, API_PATH + path.replace('{id}', ':id'), async (context) => {
        const startedAt = performance.now();
        const answer = await ask(fake, name, context);
        return answer ? toResponse(answer, performance.now() - startedAt) : breakConnection(context);
      });
    }
    app.all(`${API_PATH}/*`, (context) => context.json({ message: MESSAGES.notFound[languageOf(context)] }, 404));
    if (options.staticDir) app.use(serveStatic({ root: options.staticDir }));
  });
}
