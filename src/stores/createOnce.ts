import { isSameJson } from '../lib/json';
import { Failure, isFailure, wasTurnedAway } from '../types/errors';
import type { Attempt } from '../types/stored';

/** Leaves two ways for a write to fail: the server turned it away, or it is unconfirmed. */
export function confirmed<Reply>(write: Promise<Reply>): Promise<Reply> {
  return write.catch((error: unknown) => {
    throw wasTurnedAway(error) ? error : new Failure('unconfirmed');
  });
}

/** How to create one kind of record on a server that may ignore idempotency keys. */
export type Creator<Input, Made> = {
  /** The ids of this user's records that could be the one for `input`. */
  listLookAlikes(input: Input): Promise<string[]>;
  /** The record, where it really holds `input`. */
  readIfSame(id: string, input: Input): Promise<Made | null>;
  create(input: Input, key: string): Promise<Made>;
  /** Resolves once the attempt would survive a kill. */
  remember(attempt: Attempt<Input> | null): Promise<unknown>;
  createKey(): string;
};

export async function findAttempted<Input, Made>(
  creator: Creator<Input, Made>,
  { input, knownIds }: Attempt<Input>,
): Promise<Made | null> {
  for (const id of await creator.listLookAlikes(input)) {
    const made = knownIds.includes(id) ? null : await creator.readIfSame(id, input);
    if (made) return made;
  }
  return null;
}

/** The caller forgets the attempt in the same write that keeps the new record's id. */
export async function attemptCreate<Input, Made extends { id: string }>(
  creator: Creator<Input, Made>,
  input: Input,
  earlier: Attempt<Input> | null,
): Promise<Made> {
  const isResend = earlier && isSameJson(earlier.input, input);
  // Real books have twins, so those that exist are noted first, and never taken for this one.
  const attempt = isResend
    ? earlier
    : { key: creator.createKey(), input, knownIds: await creator.listLookAlikes(input) };
  await creator.remember(attempt);
  const made = await confirmed(creator.create(input, attempt.key)).catch(async (error: unknown) => {
    if (!isFailure(error, 'unconfirmed')) await creator.remember(earlier);
    throw error;
  });
  // A server that honours keys gives back the first try's record, which an unconfirmed twin has since taken.
  return isResend && attempt.knownIds.includes(made.id) ? attemptCreate(creator, input, null) : made;
}
