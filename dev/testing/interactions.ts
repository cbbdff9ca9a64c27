import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { advanceTime } from './render-app';

/** Longer than the delay with which a dialog resolves. */
const SETTLE_TIME_MS = 200;

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime(SETTLE_TIME_MS);
}

/** For a dialog's button that has the name of the control that opened it. Dialogs render last. */
export async function pressDialogButton(name: string): Promise<void> {
  await userEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await advanceTime(SETTLE_TIME_MS);
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export function getButton(name: string | RegExp): ReturnType<typeof screen.getByRole> {
  return screen.getByRole('button', { name });
}
