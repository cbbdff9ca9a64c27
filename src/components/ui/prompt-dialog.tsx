import { useState, type ReactElement } from 'react';

import { useTranslation } from '@/i18n/use-translation';
import type { CloseDialog, PromptRequest } from '@/store/dialog';

import { Button, ButtonRow } from './button';
import { Dialog } from './dialog';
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

  async function validateText(): Promise<string | null> {
    return validate ? validate(text) : null;
  }

  async function submitText(): Promise<void> {
    // A toast would be drawn beneath the modal, so a failed check is shown at the field.
    const message = await validateText().catch((cause: unknown) => getErrorMessage(cause, t));
    if (message === null) close(text);
    else setError(message);
  }

  return (
    <Dialog
      title={request.title}
      message={request.message}
      onClose={() => close(null)}
      closesOnBackdropPress={text === initialText}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('common.cancel')} onPress={() => close(null)} />
          <Button label={request.confirmLabel} onPress={submitText} />
        </ButtonRow>
      }
    >
      <TextField
        autoFocus
        label={request.label}
        placeholder={request.placeholder}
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
