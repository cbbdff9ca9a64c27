import { useState, type ReactElement } from 'react';

import { getErrorMessage, TextField } from '@/components/ui';
import { MAX_LINE_LENGTH, normalizeLine } from '@/domain/text';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';
import { updateSettings, useSettings } from '@/store/settings';

interface TextSettingProps {
  name: 'companyName' | 'signerName' | 'signerLicenceNumber';
  label: string;
  autoCapitalize?: 'words' | 'characters';
}

/** Stores every valid edit at once. Text that could not be stored stays, with the reason. */
export function TextSetting({
  name,
  label,
  autoCapitalize = 'words',
}: TextSettingProps): ReactElement {
  const { t } = useTranslation();
  const { keyValueStorage } = useServices();
  const storedText = useSettings((settings) => settings[name]);
  const [draftText, setDraftText] = useState<string | null>(null);
  const [writeError, setWriteError] = useState<unknown>(null);
  const text = draftText ?? storedText;

  function changeText(nextText: string): void {
    setDraftText(nextText);
    setWriteError(null);
    if (isTooLong(nextText)) return;
    updateSettings(keyValueStorage, { [name]: normalizeLine(nextText) }).catch(setWriteError);
  }

  function getError(): string | undefined {
    if (isTooLong(text)) return t('common.tooLong', { max: MAX_LINE_LENGTH });
    return writeError === null ? undefined : getErrorMessage(writeError, t);
  }

  return (
    <TextField
      label={label}
      value={text}
      error={getError()}
      autoCapitalize={autoCapitalize}
      returnKeyType="done"
      onChange={changeText}
      onBlur={() => {
        if (normalizeLine(text) === storedText) setDraftText(null);
      }}
    />
  );
}

function isTooLong(text: string): boolean {
  return normalizeLine(text).length > MAX_LINE_LENGTH;
}
