import type { DeviceLock } from '../../src/types/device';

export const lock: DeviceLock = {
  authenticate: async ({ title }) => (window.confirm(title) ? 'passed' : 'failed'),
  // A browser has no recent-apps picture to block.
  setCaptureBlocked: () => Promise.resolve(),
};
