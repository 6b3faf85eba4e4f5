import { TODAY } from '../contract/harness';

/** Time stands still until a test moves it. Sockets go on working. */
export const stopTheClock = () =>
  jest.useFakeTimers({
    now: new Date(`${TODAY}T09:00:00`),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'],
  });

/** Lets all work finish that needs neither a socket nor a timer. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

export async function pass(ms) {
  jest.advanceTimersByTime(ms);
  await settle();
}

export async function until(isSo) {
  const giveUpAt = performance.now() + 30_000;
  while (!isSo()) {
    if (performance.now() > giveUpAt) throw new Error(`This never came about: ${isSo}`);
    await settle();
  }
}
