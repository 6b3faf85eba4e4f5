import type { EndpointName } from '../../src/services/endpoints';
import type { ArgsOf, Call, ReplyOf } from './exchange';

type Target = EndpointName | '*';

type Scope<Name extends Target> = {
  /** How many requests the fault strikes. One, unless it says otherwise. */
  times?: number;
  when?: (...args: Name extends EndpointName ? ArgsOf<Name> : unknown[]) => boolean;
};

type ForcedStatus = {
  status: number;
  message?: string;
  /** In seconds, as in the header. */
  retryAfter?: number;
};

/** Faults of one kind. A request uses up one strike of the first that matches it. */
function createQueue<Effect>() {
  let waiting: { matches(call: Call): boolean; left: number; effect: Effect }[] = [];
  return {
    add<Name extends Target>(target: Name, { times = 1, when }: Scope<Name>, effect: Effect): void {
      const accepts = when as ((...args: unknown[]) => boolean) | undefined;
      const matches = ({ name, args }: Call) => (target === '*' || target === name) && (accepts?.(...args) ?? true);
      waiting.push({ matches, left: times, effect });
    },
    take(call: Call): Effect | undefined {
      const fault = waiting.find(({ left, matches }) => left > 0 && matches(call));
      if (fault) fault.left--;
      return fault?.effect;
    },
    clear(): void {
      waiting = [];
    },
  };
}

function createSignal() {
  let give = (): void => undefined;
  const given = new Promise<void>((resolve) => (give = resolve));
  return { give, given };
}

export function createFaults() {
  const queues = {
    failures: createQueue<ForcedStatus>(),
    lostRequests: createQueue<true>(),
    lostReplies: createQueue<true>(),
    delays: createQueue<number>(),
    holds: createQueue<() => Promise<void>>(),
    replacements: createQueue<(reply: unknown) => unknown>(),
  };
  const releases: (() => void)[] = [];

  const controls = {
    /** Answers with this status, and does none of the work. */
    fail<Name extends Target>(name: Name, { status, message, retryAfter, ...scope }: ForcedStatus & Scope<Name>) {
      queues.failures.add(name, scope, { status, message, retryAfter });
    },
    /** The request is logged, then lost before anything is stored. */
    dropRequest<Name extends Target>(name: Name, scope: Scope<Name> = {}) {
      queues.lostRequests.add(name, scope, true);
    },
    /** Waits for a request that succeeds, and loses its reply. */
    dropReply<Name extends Target>(name: Name, scope: Scope<Name> = {}) {
      queues.lostReplies.add(name, scope, true);
    },
    /** Does the work at once, and answers late. */
    delay<Name extends Target>(name: Name, ms: number, scope: Scope<Name> = {}) {
      queues.delays.add(name, scope, ms);
    },
    /** Does the work at once, and answers on `release`. */
    hold<Name extends Target>(name: Name, scope: Scope<Name> = {}) {
      const [arrival, release] = [createSignal(), createSignal()];
      queues.holds.add(name, scope, () => {
        arrival.give();
        return release.given;
      });
      releases.push(release.give);
      return { arrived: arrival.given, release: () => release.give() };
    },
    /** Maps a successful reply. Over HTTP that is the wire body, where a list is `{items}`. */
    replaceReply<Name extends EndpointName, Reply = ReplyOf<Name>>(
      name: Name,
      replace: (reply: Reply) => unknown,
      scope: Scope<Name> = {},
    ) {
      queues.replacements.add(name, scope, (reply) => replace(reply as Reply));
    },
    /** Also lets every held reply go. */
    clear() {
      Object.values(queues).forEach((queue) => queue.clear());
      releases.splice(0).forEach((release) => release());
    },
  };

  return { queues, controls };
}
