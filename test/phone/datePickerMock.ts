/** The real module looks for its native half as soon as it loads on Android. */
export const datePickerMock = { __esModule: true, default: () => null, DateTimePickerAndroid: { open: jest.fn() } };
