import Toast from 'react-native-toast-message';

import { StorageFullError, WeighingChangedError } from '@/domain/errors';
import { getTranslator, type Translate } from '@/i18n/translate';
import { useSettings } from '@/store/settings';

import { announceMessage } from './feedback';

export type ToastTone = 'success' | 'warning' | 'danger';

const CONFIRMATION_DURATION_MS = 2500;
const PROBLEM_DURATION_MS = 6000;

export function showToast(message: string, tone: ToastTone = 'success'): void {
  const isProblem = tone === 'warning' || tone === 'danger';
  Toast.show({
    type: 'message',
    props: { message, tone },
    visibilityTime: isProblem ? PROBLEM_DURATION_MS : CONFIRMATION_DURATION_MS,
    onPress: () => Toast.hide(),
  });
  announceMessage(message);
}

/** The user's wording for a failed action. */
export function getErrorMessage(error: unknown, t: Translate): string {
  if (error instanceof WeighingChangedError) return t('reports.weighingChanged');
  return t(error instanceof StorageFullError ? 'common.storageFull' : 'common.actionFailed');
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error, getTranslator(useSettings.getState().language)), 'danger');
}
