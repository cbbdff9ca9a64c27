import { resetStores } from './mocks/zustand';

jest.mock('zustand', () => jest.requireActual('./mocks/zustand'));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }]),
}));

// Resetting before a test, not after it, leaves no mounted component to update.
beforeEach(() => {
  jest.clearAllMocks();
  resetStores();
  // Restored only after the previous test's unmount: StatusBar would pass a fake handle to Node's
  // `clearImmediate`, which then stops running immediates.
  jest.useRealTimers();
});
