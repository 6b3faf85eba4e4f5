import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import type { Device } from '../../types/device';
import { createCipher } from './cipher';
import { systemLanguage } from './language';
import { watchNetwork } from './network';

/** The parts of the device whose modules work in a browser too. */
export function createPortableDevice(): Omit<Device, 'secrets' | 'documents' | 'lock' | 'DateInput'> {
  return {
    storage: AsyncStorage,
    cipher: createCipher(),
    watchNetwork,
    systemLanguage,
    createId: randomUUID,
    now: () => new Date(),
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
