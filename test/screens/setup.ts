import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 60_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The whole app runs, with its requests and timers, so tests wait for what they expect and not for each update.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
