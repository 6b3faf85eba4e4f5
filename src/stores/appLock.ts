import { createStore } from 'zustand/vanilla';
import { LOCK_AFTER_MS } from '../config/limits';

export type Presence = 'active' | 'inactive' | 'background';

/** `isDue` says that the lock, where it is on, must be passed. It starts due, and a password passes it too. */
export function createAppLock(now: () => Date) {
  const store = createStore(() => ({ isDue: true, isAway: false }));
  let leftAt: number | null = null;

  return {
    ...store,

    pass(): void {
      // The passcode screen takes the app out of the foreground, and that time must not count.
      if (leftAt !== null) leftAt = now().getTime();
      store.setState({ isDue: false });
    },

    notePresence(presence: Presence): void {
      if (presence !== 'active') {
        leftAt ??= now().getTime();
        return store.setState({ isAway: true });
      }
      const awayMs = leftAt === null ? 0 : now().getTime() - leftAt;
      leftAt = null;
      // Setting the phone's clock back does not get round the lock.
      store.setState(({ isDue }) => ({ isAway: false, isDue: isDue || awayMs >= LOCK_AFTER_MS || awayMs < 0 }));
    },
  };
}
