import { act, render } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { DeviceDatePicker } from './device-date-picker';

// Only the native module is replaced; the library's own JavaScript runs.
jest.mock('react-native-date-picker', () => {
  jest.requireActual('react-native').NativeModules.RNDatePicker = {
    openPicker: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-date-picker');
});

function openPicker() {
  const onConfirm = jest.fn();
  render(
    <DeviceDatePicker
      mode="datetime"
      value={new Date('2027-01-10T09:30:00Z')}
      language="fr"
      colorScheme="dark"
      title="Date de la pesée"
      confirmLabel="Valider"
      cancelLabel="Annuler"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  const [options, confirmOnIos] = NativeModules.RNDatePicker.openPicker.mock.lastCall;
  const confirmDate = (date) =>
    Platform.OS === 'ios'
      ? confirmOnIos({ timestamp: date.getTime() })
      : DeviceEventEmitter.emit('onConfirm', { id: options.id, date: date.toISOString() });
  return { options, confirmDate, onConfirm };
}

test("opens on mount, in the app's language and colour scheme", () => {
  expect(openPicker().options).toMatchObject({
    locale: 'fr-FR',
    theme: 'dark',
    title: 'Date de la pesée',
    confirmText: 'Valider',
    cancelText: 'Annuler',
  });
});

test('passes on the confirmed date', () => {
  const { confirmDate, onConfirm } = openPicker();
  const date = new Date('2026-12-24T08:00:00Z');
  act(() => confirmDate(date));
  expect(onConfirm).toHaveBeenCalledWith(date);
});
