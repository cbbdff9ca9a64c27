import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n/use-translation';
import {
  useDialogStore,
  type ActionListRequest,
  type CloseDialog,
  type ConfirmRequest,
} from '@/store/dialog';
import { spacing } from '@/theme';

import { Button } from './button';
import { Dialog, DialogButtons } from './dialog';
import { OptionPicker } from './option-picker';
import { PromptDialog } from './prompt-dialog';
import { Row } from './row';
import { TouchBlocker } from './touch-blocker';

interface RequestProps<Request> {
  request: Request;
  close: CloseDialog;
}

function ConfirmDialog({ request, close }: RequestProps<ConfirmRequest>): ReactElement {
  const { title, message, ...buttonProps } = request;
  return (
    <Dialog
      title={title}
      message={message}
      onClose={() => close(null)}
      footer={
        <DialogButtons
          {...buttonProps}
          onConfirm={() => close(request.confirmLabel)}
          onCancel={() => close(null)}
        />
      }
    />
  );
}

function ActionListDialog({ request, close }: RequestProps<ActionListRequest>): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={request.title}
      message={request.message}
      onClose={() => close(null)}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={() => close(null)} />}
    >
      <View style={styles.actions}>
        {request.actions.map((action) => (
          <Row
            key={action.value}
            aria-label={action.label}
            accessibilityHint={action.description}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            iconTone={action.isDestructive ? 'danger' : 'accent'}
            titleTone={action.isDestructive ? 'danger' : 'primary'}
            isDisabled={action.isDisabled}
            hasChevron={false}
            onPress={() => close(action.value)}
          />
        ))}
      </View>
    </Dialog>
  );
}

/** Mounted once at the root, where it draws the dialog that the dialog store holds. */
export function DialogHost(): ReactElement {
  const dialog = useDialogStore((state) => state.dialog);
  if (dialog === null) return <TouchBlocker />;

  const { id, request, close } = dialog;
  switch (request.type) {
    case 'confirm':
      return <ConfirmDialog key={id} request={request} close={close} />;
    case 'actionList':
      return <ActionListDialog key={id} request={request} close={close} />;
    case 'prompt':
      return <PromptDialog key={id} request={request} close={close} />;
    case 'picker':
      return <OptionPicker key={id} request={request} close={close} />;
  }
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.lg, marginBottom: -spacing.sm },
});
