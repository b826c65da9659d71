import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';
import { i18n } from '../src/i18n';
import { takeContractViolations } from './openApiContract';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: 5000 });

i18n.options.saveMissing = true;
i18n.options.missingKeyHandler = (languages, namespace, key) => {
  throw new Error(`Missing translation key ${key}`);
};

// With fake timers, `findBy` queries advance time instead of waiting for it.
beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

afterEach(() => {
  cleanup();
  jest.clearAllTimers();
  expect(takeContractViolations()).toEqual([]);
});
