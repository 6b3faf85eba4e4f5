import type { CompanySystem } from '../../src/services/companySystem';
import type { ServerLink } from '../../src/types/link';
import { createBackend, type Settings } from './backend';
import { connectDirectly, replyOrThrow, systemOver } from './directClient';
import type { Answer, Call, FakeRequest, Receive } from './exchange';
import { createFaults } from './faults';
import { MESSAGES } from './wording';
import { advance, announce } from './workflow';
import { BACK_OFFICE_ID, booksOf, type World } from './world';

export type FakeOptions = Partial<Settings>;
export type FakeSystem = ReturnType<typeof createFakeSystem>;

/** A company's accounting and HR system in memory, behind a network that fails on demand. */
export function createFakeSystem(world: World, options: FakeOptions = {}) {
  const {
    optionalParts = true,
    honoursIdempotencyKeys = optionalParts,
    now = () => new Date(),
    pageSize = 30,
  } = options;
  const { auth, answer } = createBackend(world, { optionalParts, honoursIdempotencyKeys, now, pageSize });
  const { queues, controls } = createFaults();
  const calls: Call[] = [];
  let isReachable = true;

  function answerWithFaults({ call, language, accessToken, wrap = (reply) => reply }: FakeRequest): Answer | null {
    if (queues.lostRequests.take(call)) return null;
    const failure = queues.failures.take(call);
    if (failure) return { ok: false, ...failure, message: failure.message ?? MESSAGES.failedOnDemand[language] };

    const result = answer(call, language, () => auth.identify(accessToken));
    if (!result.ok) return result;
    if (queues.lostReplies.take(call)) return null;
    const reply = wrap(result.reply);
    const replace = queues.replacements.take(call);
    return replace ? { ok: true, reply: replace(reply), wasReplaced: true } : { ok: true, reply };
  }

  const receive: Receive = async (request) => {
    if (!isReachable) return null;
    calls.push(request.call);
    const result = answerWithFaults(request);
    const delayMs = queues.delays.take(request.call);
    await queues.holds.take(request.call)?.();
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    return isReachable ? result : null;
  };

  return {
    world,
    /** Each request that arrived, oldest first. */
    calls,
    faults: controls,
    /** Where a transport hands in its requests. */
    receive,
    books: (companyId: string) => booksOf(world, companyId),
    connect: (link: ServerLink): CompanySystem => connectDirectly(receive, link),
    expireAccessTokens: auth.expireAccessTokens,
    revokeRefreshTokens: auth.revokeRefreshTokens,

    /** While it is false nothing arrives, and a reply that falls due is lost. */
    setReachable(reachable: boolean): void {
      isReachable = reachable;
    },

    /** For arranging a test. The rules hold, but there is no token, fault or call log. */
    as(userId: string): CompanySystem {
      const user = world.users.find(({ id }) => id === userId);
      if (!user) throw new Error(`The world has no user "${userId}".`);
      const identify = () => user;
      return systemOver((call) => replyOrThrow(call, answer(call, 'en', identify)));
    },

    /** What the back office does with an approved entry. */
    postEntry(companyId: string, id: string): void {
      const books = booksOf(world, companyId);
      const entry = books.entries.find((candidate) => candidate.id === id);
      if (entry?.status !== 'approved') throw new Error(`"${id}" is not an approved entry.`);
      const event = advance(books, entry, { action: 'posted', actorId: BACK_OFFICE_ID, at: now().toISOString() });
      announce(books, entry, event);
    },
  };
}
