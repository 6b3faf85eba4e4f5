import { getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { createPhoneDevice } from '../../src/lib/phone/device';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => jest.requireActual('./datePickerMock').datePickerMock);
jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const device = createPhoneDevice();

describe('secrets', () => {
  test('are kept for this device only', async () => {
    const options = { keychainAccessible: 'this device only' };

    await device.secrets.set('token', 'abc');
    await device.secrets.remove('token');

    expect(setItemAsync).toHaveBeenCalledWith('token', 'abc', options);
    expect(deleteItemAsync).toHaveBeenCalledWith('token', options);
  });

  test('that cannot be read are not taken for missing', async () => {
    jest.mocked(getItemAsync).mockResolvedValueOnce(null).mockRejectedValueOnce(new Error('Locked'));

    await expect(device.secrets.get('token')).resolves.toBeNull();
    await expect(device.secrets.get('token')).rejects.toThrow('Locked');
  });
});

test('storage keeps, lists and removes', async () => {
  await device.storage.setItem('draft', 'sealed');
  expect(await device.storage.getAllKeys()).toEqual(['draft']);

  await device.storage.multiRemove(['draft']);
  expect(await device.storage.getItem('draft')).toBeNull();
});

test('each change of network is reported once, and one with no internet counts as connected', () => {
  const remove = jest.fn();
  const listener = jest.fn();
  jest.mocked(addNetworkStateListener).mockImplementation((report) => {
    for (const isConnected of [true, true, undefined, false, true]) report({ isConnected, isInternetReachable: false });
    return { remove };
  });

  const stop = device.watchNetwork(listener);
  stop();

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
  expect(remove).toHaveBeenCalled();
});

test.each([
  [['ar', 'en'], 'ar'],
  [['en', 'ar'], 'en'],
  [['fr', 'ar'], 'ar'],
  [['ur', null], 'en'],
])('a phone that prefers %j gets %s', (codes, language) => {
  const locales = codes.map((languageCode) => ({ languageCode }));
  jest.mocked(getLocales).mockReturnValue(locales as ReturnType<typeof getLocales>);

  expect(device.systemLanguage()).toBe(language);
});

test("the version is the build's", () => {
  expect(device.appVersion).toBe('2.3.4');
});
