import { DEMO_PASSWORD } from '../../dev/demo/logins';
import { createDemoWorld } from '../../dev/demo/world';
import { dateOf } from '../../src/domain/days';
import { connectOverHttp } from '../../src/services/httpSystem';
import { Failure } from '../../src/types/errors';
import type { EntryInput, LineInput } from '../../src/types/journal';
import type { ServerLink } from '../../src/types/link';
import type { Language } from '../../src/types/locale';
import type { Day } from '../../src/types/wire';
import { createFakeSystem, type FakeOptions } from '../fake/fakeSystem';
import type { RunningServer } from '../fake/httpHost';
import { serveFake } from '../fake/httpServer';
import type { World } from '../fake/world';

export const TODAY = '2027-01-07';

export const SERVER_KINDS = [
  { kind: 'with the optional parts', optionalParts: true },
  { kind: 'with only the required parts', optionalParts: false },
];

type Setup = FakeOptions & { today?: Day; world?: World; transport?: 'http' | 'direct' };

const running: RunningServer[] = [];
afterEach(() => Promise.all(running.splice(0).map((server) => server.close())));

export function closedAfterTest(server: RunningServer): RunningServer {
  running.push(server);
  return server;
}

/** A client that is signed in, and never renews its token. */
export async function signInTo(
  address: string,
  identifier: string,
  language: Language = 'en',
  connect = connectOverHttp,
) {
  let accessToken = '';
  const reportAnswered = jest.fn();
  const link: ServerLink = {
    address,
    reportAnswered,
    language: () => language,
    withToken: (call) => call(accessToken),
  };
  const system = connect(link);
  const session = await system.signIn({ identifier, password: DEMO_PASSWORD });
  accessToken = session.accessToken;
  return { ...system, session, reportAnswered };
}

export async function startFake({ today = TODAY, world, transport = 'http', ...options }: Setup = {}) {
  const fake = createFakeSystem(world ?? createDemoWorld(today), { now: () => dateOf(today), ...options });
  const server = closedAfterTest(await serveFake(fake));
  const signIn = (identifier: string, language?: Language) =>
    signInTo(server.apiUrl, identifier, language, transport === 'http' ? connectOverHttp : fake.connect);
  return { fake, server, signIn };
}

export async function startAs(identifier: string, setup?: Setup) {
  const started = await startFake(setup);
  return { ...started, client: await started.signIn(identifier) };
}

export async function failureOf(call: Promise<unknown>) {
  const error = await call.then(() => new Error('The call succeeded.')).catch((reason: unknown) => reason);
  if (!(error instanceof Failure)) throw error;
  return { kind: error.kind, ...error.details };
}

export const statusOf = async (call: Promise<unknown>) => (await failureOf(call)).status;

export const refusalSaying = (words: string) => ({ status: 422, serverMessage: expect.stringContaining(words) });

/** A positive amount is a debit. */
export function line(accountId: string, minor: number): LineInput {
  return { accountId, description: '', debitMinor: Math.max(minor, 0), creditMinor: Math.max(-minor, 0) };
}

export function sale(changes: Partial<EntryInput> = {}, companyId = 'sa'): EntryInput {
  const lines = [line(`${companyId}-1101`, 10_000), line(`${companyId}-4102`, -10_000)];
  return { date: TODAY, memo: 'Cash sale', lines, ...changes };
}

export async function allPages<Item>(read: (cursor?: string) => Promise<{ items: Item[]; nextCursor: string | null }>) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await read(cursor);
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
