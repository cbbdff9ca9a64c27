import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useTranslation } from '@/i18n/use-translation';
import { confirmAction } from '@/store/dialog';

/**
 * Asks before Back, a swipe or any other navigation removes a screen with unsaved changes.
 * After saving, call `allowLeave()` and then navigate.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): { allowLeave: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isLeaveAllowed.current ||
      (await confirmAction({
        title: t('ui.unsavedChanges.title'),
        message: t('ui.unsavedChanges.message'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('ui.unsavedChanges.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return {
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
