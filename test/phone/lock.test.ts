import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { lock } from '../../src/lib/phone/lock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({ allowScreenCaptureAsync: jest.fn(), preventScreenCaptureAsync: jest.fn() }));

const PROMPT = { title: 'Unlock Safi', cancel: 'Cancel' };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
});

test('a passcode with no biometrics is enough', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await lock.authenticate(PROMPT)).toBe('passed');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock Safi',
    cancelLabel: 'Cancel',
    requireConfirmation: false,
  });
});

test.each(['user_cancel', 'lockout', 'not_available'] as const)('%s keeps the app locked', async (error) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  expect(await lock.authenticate(PROMPT)).toBe('failed');
});

test('a phone with no lock of its own is not prompted', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await lock.authenticate(PROMPT)).toBe('unavailable');
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('capture is blocked and allowed again on Android only', async () => {
  const times = Platform.OS === 'android' ? 1 : 0;

  await lock.setCaptureBlocked(true);
  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(times);
  await lock.setCaptureBlocked(false);
  expect(allowScreenCaptureAsync).toHaveBeenCalledTimes(times);
});
