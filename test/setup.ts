import 'react-native-gesture-handler/jestSetup';
import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import WebSocket from 'ws';

// Each factory replaces a native module with the mock that its library ships.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// Jest has no layout engine, and FlashList renders nothing into a viewport without a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// The test renderer has no native views, and so no handles.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'en' }] }));

globalThis.WebSocket = WebSocket;

configure({ asyncUtilTimeout: 20_000 });

// Responses from the real server update the app at any time, not only inside `act`.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const consoleProblems = [];

for (const level of ['warn', 'error']) {
  const writeToConsole = console[level];
  console[level] = (...values) => {
    consoleProblems.push(`console.${level}: ${format(...values)}`);
    writeToConsole(...values);
  };
}

// Throwing from `console` itself would be caught by the code under test.
afterEach(() => {
  expect(consoleProblems.splice(0)).toEqual([]);
});
