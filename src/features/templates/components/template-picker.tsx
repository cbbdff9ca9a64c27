import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Row, SearchModal } from '@/components/ui';
import { useDatabase } from '@/db/database-context';
import { findTemplate } from '@/db/repositories/templates';
import type { TemplateSnapshot } from '@/domain/template';
import { useTranslation } from '@/i18n/use-translation';
import { waitForModalDismissal } from '@/store/dialog';

import { describeTemplate } from '../template-text';
import { useTemplateIndex } from '../use-templates';
import { TemplateList } from './template-list';

interface TemplatePickerProps {
  selectedId: string | null;
  /** Called once the picker has closed, so that it can open a dialog. */
  onSelect: (template: TemplateSnapshot) => void;
  onClose: () => void;
}

/** Open while it is mounted. */
export function TemplatePicker({
  selectedId,
  onSelect,
  onClose,
}: TemplatePickerProps): ReactElement | null {
  const { t } = useTranslation();
  const database = useDatabase();
  const insets = useSafeAreaInsets();
  const index = useTemplateIndex();
  const isFocused = useIsFocused();
  const [query, setQuery] = useState('');

  async function selectTemplate(templateId: string): Promise<void> {
    onClose();
    await waitForModalDismissal();
    const template = findTemplate(database, templateId);
    if (template !== null) onSelect(template);
  }

  // A modal would cover the editor that "New template" opens. It returns with the same search.
  if (!isFocused) return null;
  return (
    <SearchModal
      title={t('templates.chooseTemplate')}
      searchPlaceholder={t('templates.searchPlaceholder')}
      query={query}
      onQueryChange={setQuery}
      onClose={onClose}
    >
      <TemplateList
        index={index}
        query={query}
        visibility="visible"
        bottomInset={insets.bottom}
        renderRow={(template) => (
          <Row
            aria-selected={template.id === selectedId}
            title={template.name}
            subtitle={describeTemplate(template, t)}
            trailing={template.id === selectedId && <Icon name="checkmark" tone="accent" />}
            hasChevron={false}
            onPress={() => selectTemplate(template.id)}
          />
        )}
      />
    </SearchModal>
  );
}
