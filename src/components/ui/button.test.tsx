import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { StorageFullError } from '@/domain/errors';

import { Button } from './button';
import { ToastHost } from './toast-host';

const pressSave = () => act(async () => fireEvent.press(screen.getByRole('button')));

beforeEach(() => jest.useFakeTimers());

test('ignores presses until the promise of its handler settles', async () => {
  let resolveSave = () => {};
  const onPress = jest.fn(() => new Promise((resolve) => (resolveSave = resolve)));
  render(<Button label="Save" onPress={onPress} />);
  await pressSave();
  await pressSave();
  expect(onPress).toHaveBeenCalledTimes(1);

  await act(async () => resolveSave());
  await pressSave();
  expect(onPress).toHaveBeenCalledTimes(2);
});

test.each(['isDisabled', 'isLoading'])('cannot be pressed with %s', async (propName) => {
  const onPress = jest.fn();
  render(<Button label="Save" onPress={onPress} {...{ [propName]: true }} />);
  await pressSave();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(onPress).not.toHaveBeenCalled();
});

test.each([
  [new StorageFullError('write'), /storage is full/],
  [new Error('SQLITE_IOERR'), /did not work/],
])('shows the rejection "%s" in the words of the user', async (error, message) => {
  render(
    <SafeAreaProvider initialSafeAreaInsets={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Button label="Save" onPress={() => Promise.reject(error)} />
      <ToastHost />
    </SafeAreaProvider>,
  );
  await pressSave();
  expect(screen.getByText(message)).toBeOnTheScreen();
});
