import 'react-native-gesture-handler/jestSetup';

import { cleanupAsync, configure } from '@testing-library/react-native';

import { closeApp } from './render-app';
import { takeScreenFaults } from './screen-checks';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
// expo-router/testing-library installs this mock, which lacks the CSS easing functions.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  cubicBezier: jest.requireActual('react-native-reanimated').cubicBezier,
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: Number(process.env.FIND_TIMEOUT_MS ?? 20_000) });

let consoleErrors = [];

beforeEach(async () => {
  consoleErrors = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...args) => consoleErrors.push(args.map(String).join(' ')));
  await server.resetTestServer();
});

afterEach(async () => {
  await closeApp();
  await cleanupAsync();
  expect(takeScreenFaults()).toEqual([]);
  // Responses and live events arrive from a real server, at times that no act() call can enclose.
  expect(consoleErrors.filter((message) => !message.includes('act(...)'))).toEqual([]);
});
