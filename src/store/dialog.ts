import type Ionicons from '@expo/vector-icons/Ionicons';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface ConfirmRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DialogAction<Value extends string> {
  value: Value;
  label: string;
  description?: string;
  icon?: keyof typeof Ionicons.glyphMap;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export interface ActionListRequest<Value extends string = string> {
  title: string;
  message?: string;
  actions: readonly DialogAction<Value>[];
}

export interface PromptRequest {
  title: string;
  label: string;
  confirmLabel: string;
  initialText?: string;

  /** Returns the error to show at the field, or null to accept the text. */
  validate: (text: string) => Promise<string | null>;
}

export interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  icon?: keyof typeof Ionicons.glyphMap;
  /** Adjacent options of one group are listed under its name, which search also matches. */
  group?: string;
  /** Listed whatever the search is, for an action such as adding an option. */
  isPinned?: boolean;
}

export interface PickerRequest<Value extends string = string> {
  title: string;
  options: readonly PickerOption<Value>[];
  /** The option that is marked as selected. */
  value?: Value | null;
}

type DialogRequest =
  | ({ type: 'confirm' } & ConfirmRequest)
  | ({ type: 'actionList' } & ActionListRequest)
  | ({ type: 'prompt' } & PromptRequest)
  | ({ type: 'picker' } & PickerRequest);

/** Closes the dialog with the user's answer, which is null for a cancellation. */
export type CloseDialog = (answer: string | null) => void;

interface OpenDialog {
  id: number;
  request: DialogRequest;
  close: CloseDialog;
}

const DISMISSAL_DELAY_MS = 100;

/** iOS cannot present a share sheet, a picker or another modal while a modal is closing. */
export function waitForModalDismissal(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, DISMISSAL_DELAY_MS));
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

let lastDialogId = 0;

/** One dialog is open at a time: a new request cancels the previous one. */
function openDialog(request: DialogRequest): Promise<string | null> {
  useDialogStore.getState().dialog?.close(null);
  Keyboard.dismiss();
  lastDialogId += 1;
  const id = lastDialogId;
  return new Promise((resolve) => {
    function closeDialog(answer: string | null): void {
      if (useDialogStore.getState().dialog?.id !== id) return;
      useDialogStore.setState({ dialog: null });
      void waitForModalDismissal().then(() => resolve(answer));
    }
    useDialogStore.setState({ dialog: { id, request, close: closeDialog } });
  });
}

export async function confirmAction(request: ConfirmRequest): Promise<boolean> {
  return (await openDialog({ type: 'confirm', ...request })) !== null;
}

/** Resolves with null when the user cancels, as do `promptText` and `pickOption`. */
export async function chooseAction<Value extends string>(
  request: ActionListRequest<Value>,
): Promise<Value | null> {
  const answer = await openDialog({ type: 'actionList', ...request });
  return request.actions.find((action) => action.value === answer)?.value ?? null;
}

export function promptText(request: PromptRequest): Promise<string | null> {
  return openDialog({ type: 'prompt', ...request });
}

export async function pickOption<Value extends string>(
  request: PickerRequest<Value>,
): Promise<Value | null> {
  const answer = await openDialog({ type: 'picker', ...request });
  return request.options.find((option) => option.value === answer)?.value ?? null;
}
