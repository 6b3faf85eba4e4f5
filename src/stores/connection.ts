import { createStore } from 'zustand/vanilla';
import { RECONNECT_DELAYS_MS } from '../config/limits';
import { ignore } from '../lib/tasks';
import type { Device } from '../types/device';

type Options = {
  watchNetwork: Device['watchNetwork'];
  /** Any request at all. The client reports whether it was answered. */
  probe(): Promise<unknown>;
  onReturn(): void;
};

/** Online means that the server answers, if only with an error. */
export function createConnection({ watchNetwork, probe, onReturn }: Options) {
  const store = createStore(() => ({ isOnline: true }));
  let timer: ReturnType<typeof setTimeout> | undefined;
  let returnTimer: typeof timer;
  let returnedAt = -Infinity;
  let isClosed = false;

  function probeAfter(delayMs: number): void {
    clearTimeout(timer);
    if (isClosed || store.getState().isOnline) return;
    const { first, longest } = RECONNECT_DELAYS_MS;
    const nextDelayMs = Math.min(Math.max(delayMs * 1.5, first), longest);
    timer = setTimeout(
      () =>
        void probe()
          .catch(ignore)
          .then(() => probeAfter(nextDelayMs)),
      delayMs,
    );
  }

  /** Where one request always fails and others do not, each return causes the next. So they are kept apart. */
  function noteReturn(): void {
    const announce = () => {
      returnedAt = Date.now();
      onReturn();
    };
    if (Date.now() - returnedAt >= RECONNECT_DELAYS_MS.first) announce();
    else returnTimer = setTimeout(announce, RECONNECT_DELAYS_MS.first);
  }

  function report(isOnline: boolean): void {
    if (isClosed || isOnline === store.getState().isOnline) return;
    store.setState({ isOnline });
    probeAfter(RECONNECT_DELAYS_MS.first);
    clearTimeout(returnTimer);
    if (isOnline) noteReturn();
  }

  const stopWatching = watchNetwork((isConnected) => (isConnected ? probeAfter(0) : report(false)));

  return {
    ...store,
    report,
    probeNow: () => probeAfter(0),
    close(): void {
      isClosed = true;
      clearTimeout(timer);
      clearTimeout(returnTimer);
      stopWatching();
    },
  };
}
