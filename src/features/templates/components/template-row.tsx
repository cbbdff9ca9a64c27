import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, IconButton, Row } from '@/components/ui';
import type { TemplateEntry } from '@/domain/template-search';
import { useTranslation } from '@/i18n/use-translation';
import { spacing, useTheme } from '@/theme';

import { describeTemplate } from '../template-text';
import type { TemplateActions } from '../use-template-actions';
import { SwipeToDelete } from './swipe-to-delete';

interface TemplateRowProps {
  template: TemplateEntry;
  actions: TemplateActions;
}

/** A screen reader cannot reach a control inside a pressable row, so it sits beside the row. */
function RowWithControl({ row, children }: { row: ReactNode; children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.card }]}>
      <View style={styles.row}>{row}</View>
      <View style={[styles.control, { borderTopColor: colors.border }]}>{children}</View>
    </View>
  );
}

export function TemplateRow({ template, actions }: TemplateRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, name, isPredefined, isHidden } = template;
  const isLocked = isPredefined && !isHidden;
  const renderRow = (isPressIgnored = false): ReactElement => (
    <Row
      title={name}
      subtitle={describeTemplate(template, t)}
      trailing={isLocked && <Badge icon="lock-closed" label={t('templates.predefined')} />}
      hasChevron={isLocked}
      onPress={() => {
        if (!isPressIgnored) router.push({ pathname: '/templates/[id]', params: { id } });
      }}
    />
  );

  if (isLocked) return renderRow();
  if (isHidden) {
    return (
      <RowWithControl row={renderRow()}>
        <Button
          variant="tinted"
          size="compact"
          label={t('templates.actions.restore')}
          accessibilityLabel={t('templates.actions.restoreNamed', { name })}
          onPress={() => actions.setHidden(id, false)}
          style={styles.restore}
        />
      </RowWithControl>
    );
  }
  return (
    <SwipeToDelete
      itemId={id}
      accessibilityLabel={t('templates.actions.deleteNamed', { name })}
      onDelete={() => actions.requestDeletion(template)}
    >
      {(isRevealed) => (
        <RowWithControl row={renderRow(isRevealed)}>
          <IconButton
            icon="ellipsis-horizontal"
            iconSize={18}
            tone="accent"
            label={t('templates.actions.more', { name })}
            onPress={() => actions.openMenu(template)}
          />
        </RowWithControl>
      )}
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row' },
  row: { flex: 1 },
  control: { justifyContent: 'center', borderTopWidth: 1 },
  restore: { marginRight: spacing.sm },
});
