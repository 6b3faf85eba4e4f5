import { create, type AxiosResponse } from 'axios';
import * as v from 'valibot';
import { REQUEST_TIMEOUT_MS } from '../config/limits';
import { Failure, failureForStatus, waitAskedFor } from '../types/errors';
import type { ServerLink } from '../types/link';
import { ErrorBodySchema } from '../types/wire';

export type Endpoint<Reply = unknown> = {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** May hold `{id}`. */
  path: string;
  reply: v.GenericSchema<unknown, Reply>;
  isPublic?: boolean;
};

type Request = {
  id?: string;
  query?: Record<string, string | undefined>;
  body?: object;
  idempotencyKey?: string;
};

export type Http = <Reply>(endpoint: Endpoint<Reply>, request: Request) => Promise<Reply>;

export function createHttp(link: ServerLink): Http {
  // With credentials, a phone would keep the server's cookies on disk, and send them for the next user.
  const client = create({ baseURL: link.address, validateStatus: null, withCredentials: false });
  let readsResumeAt = 0;

  async function exchange(endpoint: Endpoint, request: Request, accessToken?: string): Promise<AxiosResponse<unknown>> {
    // Not axios's own time-out: iOS counts only idle time, and Android reports it as a network error.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), REQUEST_TIMEOUT_MS);
    try {
      const response = await client.request<unknown>({
        signal: deadline.signal,
        method: endpoint.method,
        url: endpoint.path.replace('{id}', () => encodeURIComponent(request.id ?? '')),
        params: request.query,
        data: request.body,
        headers: {
          'Accept-Language': link.language(),
          Authorization: accessToken && `Bearer ${accessToken}`,
          'Idempotency-Key': request.idempotencyKey,
          // The phone's own HTTP cache would keep replies on disk, unencrypted.
          'Cache-Control': 'no-store',
        },
      });
      link.reportAnswered(true);
      return response;
    } catch {
      link.reportAnswered(false);
      // Axios's error holds the token and the body, so it ends here.
      throw new Failure(deadline.signal.aborted ? 'timeout' : 'unreachable');
    } finally {
      clearTimeout(timer);
    }
  }

  async function send<Reply>(endpoint: Endpoint<Reply>, request: Request, accessToken?: string): Promise<Reply> {
    const { status, data, headers } = await exchange(endpoint, request, accessToken);
    if (status >= 200 && status < 300) return parseReply(endpoint.reply, data);
    // A proxy's own "not found" page says nothing about the record, or about the refresh token.
    if (status === 404 && data && typeof data === 'string') throw new Failure('server');

    const serverMessage = v.is(ErrorBodySchema, data) ? data.message : undefined;
    throw failureForStatus(status, { serverMessage, retryAfterMs: readRetryAfter(headers) });
  }

  return async (endpoint, request) => {
    const waitMs = readsResumeAt - Date.now();
    if (endpoint.method === 'GET' && waitMs > 0) throw new Failure('busy', { retryAfterMs: waitMs });
    try {
      return await (endpoint.isPublic
        ? send(endpoint, request)
        : link.withToken((token) => send(endpoint, request, token)));
    } catch (error) {
      // Out here, a busy answer to the token's refresh counts too.
      const askedMs = waitAskedFor(error);
      if (askedMs) readsResumeAt = Date.now() + askedMs;
      throw error;
    }
  };
}

function parseReply<Reply>(schema: v.GenericSchema<unknown, Reply>, data: unknown): Reply {
  const result = v.safeParse(schema, data);
  if (result.success) return result.output;
  const fields = result.issues.map((issue) => {
    const path = v.getDotPath(issue)?.replace(/\.\d+/g, '[]') ?? '(body)';
    const expected = issue.kind === 'schema' ? issue.expected : issue.type.replaceAll('_', ' ');
    return `${path}: ${issue.input === undefined ? 'missing' : `expected ${expected}`}`;
  });
  throw new Failure('malformed', { fields: [...new Set(fields)] });
}

/** The header holds either seconds or a date. A date is by the server's clock, which the phone's may not match. */
function readRetryAfter({ 'retry-after': header, date }: AxiosResponse['headers']): number | undefined {
  if (typeof header !== 'string') return undefined;
  const serverNow = Date.parse(String(date)) || Date.now();
  const waitMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - serverNow;
  return Number.isNaN(waitMs) ? undefined : Math.max(0, waitMs);
}
