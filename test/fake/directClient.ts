import * as v from 'valibot';
import type { Endpoint } from '../../src/lib/http';
import type { CompanySystem } from '../../src/services/companySystem';
import { ENDPOINTS, type EndpointName } from '../../src/services/endpoints';
import { Failure, failureForStatus } from '../../src/types/errors';
import type { ServerLink } from '../../src/types/link';
import { toCall, toWireBody, type Answer, type Call, type Receive } from './exchange';

export const ENDPOINT_NAMES = Object.keys(ENDPOINTS) as EndpointName[];

/** The client interface, with every method going through `send`. */
export function systemOver(send: (call: Call) => unknown): CompanySystem {
  const methods = ENDPOINT_NAMES.map((name) => [name, async (...args: unknown[]) => send(toCall(name, args))]);
  return Object.fromEntries(methods) as CompanySystem;
}

/** Reads an answer as the HTTP client would. */
export function replyOrThrow({ name }: Call, answer: Answer | null): unknown {
  if (!answer) throw new Failure('unreachable');
  if (!answer.ok) {
    const retryAfterMs = answer.retryAfter === undefined ? undefined : answer.retryAfter * 1000;
    throw failureForStatus(answer.status, { serverMessage: answer.message, retryAfterMs });
  }
  if (answer.wasReplaced && !v.is(ENDPOINTS[name].reply, toWireBody(answer.reply))) throw new Failure('malformed');
  return answer.reply;
}

export function connectDirectly(receive: Receive, link: ServerLink): CompanySystem {
  async function send(call: Call, accessToken?: string): Promise<unknown> {
    const answer = await receive({ call, accessToken, language: link.language() });
    link.reportAnswered(answer !== null);
    return replyOrThrow(call, answer);
  }

  return systemOver((call) => {
    const endpoint: Endpoint = ENDPOINTS[call.name];
    return endpoint.isPublic ? send(call) : link.withToken((token) => send(call, token));
  });
}
