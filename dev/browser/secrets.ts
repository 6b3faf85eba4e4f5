import type { SecretStore } from '../../src/types/device';

const keyOf = (name: string) => `secure-store:${name}`;

/** A browser has no keychain, so these are kept in the clear. */
export const secrets: SecretStore = {
  get: async (name) => localStorage.getItem(keyOf(name)),
  set: async (name, value) => localStorage.setItem(keyOf(name), value),
  remove: async (name) => localStorage.removeItem(keyOf(name)),
};
