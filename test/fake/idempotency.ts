import { refuseUnless } from './refusal';
import { MESSAGES } from './wording';

/** Runs `create` once for a key, and answers a repeat with the record that the first call made. */
export type RunOnce = <Created>(key: string, request: unknown, create: () => Created) => Created;

export function createKeyStore(honoursKeys: boolean): (userId: string) => RunOnce {
  const seen = new Map<string, { fingerprint: string; created: unknown }>();

  return (userId) =>
    <Created>(key: string, request: unknown, create: () => Created) => {
      if (!honoursKeys || !key) return create();
      const fingerprint = JSON.stringify(request);
      const first = seen.get(`${userId} ${key}`) ?? { fingerprint, created: create() };
      refuseUnless(first.fingerprint === fingerprint, 422, MESSAGES.keyReused);
      seen.set(`${userId} ${key}`, first);
      return first.created as Created;
    };
}
