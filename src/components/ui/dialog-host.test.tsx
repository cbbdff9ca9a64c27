import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { chooseAction, confirmAction, pickOption, promptText } from '@/store/dialog';

import { pressControl } from '../../../dev/testing/interactions';
import { advanceTime } from '../../../dev/testing/render-app';
import { DialogHost } from './dialog-host';

const CONFIRMATION = { title: 'Delete this report?', confirmLabel: 'Delete' };
const TEMPLATES = [
  { value: 'c152', label: '152', group: 'Cessna' },
  { value: 'c172', label: '172S Skyhawk', group: 'Cessna' },
  { value: 'dr400', label: 'DR400 Régent', group: 'Robin' },
];

/** Returns a mock that receives the dialog's answer. */
function openDialog(open) {
  const onAnswer = jest.fn();
  act(() => void open().then(onAnswer));
  return onAnswer;
}

beforeEach(() => {
  jest.useFakeTimers();
  render(
    <SafeAreaProvider initialSafeAreaInsets={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <DialogHost />
    </SafeAreaProvider>,
  );
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('answers a confirmation closed by %s with %s', async (label, expectedAnswer) => {
  const onAnswer = openDialog(() => confirmAction(CONFIRMATION));
  await pressControl(label);
  expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
  expect(screen.queryByText(CONFIRMATION.title)).toBeNull();
});

test('cancels on the Android back button', async () => {
  const onAnswer = openDialog(() => confirmAction(CONFIRMATION));
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await advanceTime(500);
  expect(onAnswer).toHaveBeenCalledWith(false);
});

test('cancels an open dialog when another is requested', async () => {
  const onFirstAnswer = openDialog(() => confirmAction(CONFIRMATION));
  const onSecondAnswer = openDialog(() => confirmAction(CONFIRMATION));
  await pressControl('Delete');
  expect(onFirstAnswer).toHaveBeenCalledWith(false);
  expect(onSecondAnswer).toHaveBeenCalledWith(true);
});

test('answers an action list with the value of the pressed action', async () => {
  const onAnswer = openDialog(() => chooseAction({ title: 'Template', actions: TEMPLATES }));
  await pressControl('152');
  expect(onAnswer).toHaveBeenCalledWith('c152');
});

test('keeps a prompt open until its text is valid', async () => {
  const validate = async (text) => (text === 'Cessna' ? 'This brand exists.' : null);
  const onAnswer = openDialog(() =>
    promptText({ title: 'Add brand', label: 'Name', confirmLabel: 'Add', validate }),
  );
  fireEvent.changeText(screen.getByLabelText('Name'), 'Cessna');
  await pressControl('Add');
  expect(screen.getByText('This brand exists.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Name'), 'Jodel');
  await pressControl('Add');
  expect(onAnswer).toHaveBeenCalledWith('Jodel');
});

test('searches options by group and label, without case or accents', async () => {
  const onAnswer = openDialog(() => pickOption({ title: 'Template', options: TEMPLATES }));
  fireEvent.changeText(screen.getByLabelText('Search'), 'REGENT robin');
  expect(screen.queryByText('152')).toBeNull();
  await pressControl('DR400 Régent');
  expect(onAnswer).toHaveBeenCalledWith('dr400');
});

test('offers every option again after a search without matches', async () => {
  openDialog(() => pickOption({ title: 'Template', options: TEMPLATES }));
  fireEvent.changeText(screen.getByLabelText('Search'), 'Boeing');
  await pressControl('Show all');
  expect(screen.getByText('152')).toBeOnTheScreen();
});
