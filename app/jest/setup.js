import { runInThisContext } from 'node:vm';

import { configure } from '@testing-library/react-native';

import { applyTheme } from '../src/theme';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-crypto', () => {
  const { getRandomValues, randomUUID } = require('node:crypto');

  return { getRandomValues, randomUUID };
});
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The presets replace fetch with a native stub. Node's own is outside Jest's sandbox.
globalThis.fetch = runInThisContext('fetch');

configure({ asyncUtilTimeout: 60_000 });
applyTheme('light');
