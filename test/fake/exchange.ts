import type { CompanySystem } from '../../src/services/companySystem';
import type { EndpointName } from '../../src/services/endpoints';
import type { Language } from '../../src/types/locale';

export type ArgsOf<Name extends EndpointName> = Parameters<CompanySystem[Name]>;
export type ReplyOf<Name extends EndpointName> = Awaited<ReturnType<CompanySystem[Name]>>;

/** The server's side of a part of the client interface: the same calls, answered at once. */
export type Handlers<Api> = { [Name in keyof Api & EndpointName]: (...args: ArgsOf<Name>) => ReplyOf<Name> };

export type Call = { [Name in EndpointName]: { name: Name; args: ArgsOf<Name> } }[EndpointName];

export type FakeRequest = {
  call: Call;
  language: Language;
  accessToken?: string;
  /** Puts a reply into the transport's shape, before any fault replaces it. */
  wrap?: (reply: unknown) => unknown;
};

export type Success = { ok: true; reply: unknown; wasReplaced?: boolean };
export type Rejection = { ok: false; status: number; message: string; retryAfter?: number };
export type Answer = Success | Rejection;

/** Null where the connection broke. */
export type Receive = (request: FakeRequest) => Promise<Answer | null>;

/** On the wire a list is wrapped in an object. */
export const toWireBody = (reply: unknown): unknown => (Array.isArray(reply) ? { items: reply } : reply);

/** What is left of a value after a trip through JSON, less the fields named. */
export function copyOf<Value>(value: Value, omitted?: readonly string[]): Value {
  if (value === undefined) return value;
  const replacer = omitted && ((key: string, field: unknown) => (omitted.includes(key) ? undefined : field));
  return JSON.parse(JSON.stringify(value, replacer)) as Value;
}

/** An absent cursor is left off, so a call looks the same over either transport. */
export function toCall(name: EndpointName, args: readonly unknown[]): Call {
  return { name, args: copyOf(args.at(-1) === undefined ? args.slice(0, -1) : args) } as Call;
}
