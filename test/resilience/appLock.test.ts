import { stage } from './stage';

const isDue = (phone) => phone.runtime.appLock.getState().isDue;

test('a password passes the lock, and a new start needs it again', async () => {
  const { phone } = await stage();
  expect(isDue(phone)).toBe(false);
  await phone.restart();
  expect(isDue(phone)).toBe(true);
});

test.each([
  [59_999, false],
  [60_000, true],
  [-1, true],
])('figures are covered while away, and after %i ms the lock is due: %s', async (awayMs, expected) => {
  const { appLock, notePresence } = (await stage()).phone.runtime;
  notePresence('inactive');
  expect(appLock.getState().isAway).toBe(true);
  jest.setSystemTime(Date.now() + awayMs);
  notePresence('background');
  notePresence('active');
  expect(appLock.getState()).toEqual({ isAway: false, isDue: expected });
});

test('time spent at the passcode screen does not lock the app again', async () => {
  const { phone } = await stage();
  phone.runtime.notePresence('background');
  jest.setSystemTime(Date.now() + 90_000);
  phone.runtime.appLock.pass();
  phone.runtime.notePresence('active');
  expect(isDue(phone)).toBe(false);
});

test('preferences that cannot be read leave the lock on', async () => {
  const { phone, device } = await stage();
  device.stored.set('preferences', 'damaged');
  await phone.restart();
  expect([phone.runtime.preferences.getState().appLock, isDue(phone)]).toEqual([true, true]);
});
