import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/i18n/use-translation';
import type { CloseDialog, PromptRequest } from '@/store/dialog';

import { Dialog, DialogButtons } from './dialog';
import { TextField } from './text-field';
import { getErrorMessage } from './toast';

interface PromptDialogProps {
  request: PromptRequest;
  close: CloseDialog;
}

export function PromptDialog({ request, close }: PromptDialogProps): ReactElement {
  const { t } = useTranslation();
  const { initialText = '', validate } = request;
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);

  async function submitText(): Promise<void> {
    // A toast would be drawn beneath the modal, so a failed check is shown at the field.
    const message = await validate(text).catch((cause: unknown) => getErrorMessage(cause, t));
    if (message === null) close(text);
    else setError(message);
  }

  return (
    <Dialog
      title={request.title}

      onClose={() => close(null)}
      closesOnBackdropPress={text === initialText}
      footer={
        <DialogButtons
          confirmLabel={request.confirmLabel}
          onConfirm={submitText}
          onCancel={() => close(null)}
        />
      }
    >
      <TextField
        autoFocus
        label={request.label}

        value={text}
        error={error ?? undefined}
        onChange={(nextText) => {
          setText(nextText);
          setError(null);
        }}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}
