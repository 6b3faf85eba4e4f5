import { dayOf } from '../../src/domain/days';
import type { Language } from '../../src/types/locale';
import { accountHandlers } from './accounts';
import { createAuth } from './auth';
import type { Caller } from './caller';
import { copyOf, type Answer, type Call } from './exchange';
import { figureHandlers } from './figures';
import { createKeyStore } from './idempotency';
import { journalHandlers } from './journal';
import { optionalFieldsOf, requiredPartOf } from './optionalParts';
import { Refusal } from './refusal';
import { selfServiceHandlers } from './selfService';
import type { StoredUser, World } from './world';

export type Settings = {
  /** False: no `features`, no optional field and no optional call. */
  optionalParts: boolean;
  honoursIdempotencyKeys: boolean;
  now: () => Date;
  pageSize: number;
};

/** The company's system as it behaves when nothing goes wrong on the way. */
export function createBackend(world: World, { optionalParts, honoursIdempotencyKeys, now, pageSize }: Settings) {
  const auth = createAuth(world, optionalParts);
  const keysOf = createKeyStore(honoursIdempotencyKeys);

  function run(call: Call, language: Language, identify: () => StoredUser): unknown {
    if (call.name === 'signIn') return auth.handlers.signIn(...call.args);
    if (call.name === 'refresh') return auth.handlers.refresh(...call.args);

    const user = identify();
    const time = now();
    const runOnce = keysOf(user.id);
    const caller: Caller = { world, user, language, now: time.toISOString(), today: dayOf(time), pageSize, runOnce };
    const handlers = {
      ...auth.handlers,
      ...journalHandlers(caller),
      ...accountHandlers(caller),
      ...figureHandlers(caller),
      ...selfServiceHandlers(caller),
    };
    return (handlers[call.name] as (...args: unknown[]) => unknown)(...call.args);
  }

  function answer(call: Call, language: Language, identify: () => StoredUser): Answer {
    try {
      if (optionalParts) return { ok: true, reply: copyOf(run(call, language, identify)) };
      return { ok: true, reply: copyOf(run(requiredPartOf(call), language, identify), optionalFieldsOf(call.name)) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { ok: false, status: error.status, message: error.text[language] };
    }
  }

  return { auth, answer };
}
