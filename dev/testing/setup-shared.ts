import { resetStores } from './mocks/zustand';

jest.mock('zustand', () => jest.requireActual('./mocks/zustand'));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }]),
}));

// Resetting before a test, not after it, leaves no mounted component to update.
beforeEach(() => {
  jest.clearAllMocks();
  resetStores();
});

afterEach(() => {
  jest.useRealTimers();
});
