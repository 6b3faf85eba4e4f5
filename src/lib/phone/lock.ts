import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { DeviceLock } from '../../types/device';

export const lock: DeviceLock = {
  async authenticate({ title, cancel }) {
    // The prompt's own errors cannot tell a phone with no lock from one whose sensor is busy.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const { success } = await authenticateAsync({
      promptMessage: title,
      cancelLabel: cancel,
      requireConfirmation: false,
    });
    return success ? 'passed' : 'failed';
  },

  async setCaptureBlocked(blocked) {
    // iOS takes its picture after the app has covered itself. Android takes it before.
    if (Platform.OS !== 'android') return;
    await (blocked ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  },
};
