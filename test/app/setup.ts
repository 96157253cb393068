import 'react-native-gesture-handler/jestSetup';
import '../../src/i18n';
import { format } from 'node:util';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock('@gorhom/bottom-sheet', () => require('./stillBottomSheet'));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// A first render compiles the modules that React Native loads lazily.
configure({ asyncUtilTimeout: 10_000 });

// The cache's clean-up timers run for days, and must not keep Jest alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: timer => clearInterval(timer),
});

const complaints = [];

beforeEach(() => {
  // Answers arrive in their own time, as they do on a phone, so not every update is inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)));
  }
});

afterEach(() => {
  const logged = complaints.splice(0);

  if (logged.length > 0) throw new Error(`The test logged a warning:\n\n${logged.join('\n\n')}`);
});
