import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';
import type { SecretStore } from '../../types/device';

const THIS_DEVICE_ONLY = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  get: (name) => getItemAsync(name, THIS_DEVICE_ONLY),
  set: (name, value) => setItemAsync(name, value, THIS_DEVICE_ONLY),
  remove: (name) => deleteItemAsync(name, THIS_DEVICE_ONLY),
};
