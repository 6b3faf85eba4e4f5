import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getItemAsync } from 'expo-secure-store';
import '../../index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn(async () => null), deleteItemAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => jest.requireActual('../phone/datePickerMock').datePickerMock);
jest.mock('expo-crypto', () => ({}));

test("the phone's own entry starts on the phone's modules, and asks for the server", async () => {
  const [[Root]] = jest.mocked(registerRootComponent).mock.calls;
  render(<Root />);
  expect(await screen.findByLabelText('Server address')).toBeOnTheScreen();
  expect(getItemAsync).toHaveBeenCalledWith('refresh-token', expect.anything());
});
