import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, SearchField, SegmentedControl, TabScreen } from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';
import { spacing } from '@/theme';

import { TemplateList } from './components/template-list';
import { TemplateRow } from './components/template-row';
import { getNewTemplateRoute } from './template-routes';
import { useBrandActions } from './use-brand-actions';
import { useTemplateActions } from './use-template-actions';
import { useTemplateIndex, useTemplateSummaries } from './use-templates';

export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation();
  const index = useTemplateIndex();
  const hiddenCount = useTemplateSummaries().filter(({ isHidden }) => isHidden).length;
  const templateActions = useTemplateActions();
  const { addBrand, openBrandMenu } = useBrandActions();
  const [query, setQuery] = useState('');
  const [visibility, setVisibility] = useState<'visible' | 'hidden'>('visible');
  if (visibility === 'hidden' && hiddenCount === 0) setVisibility('visible');

  return (
    <TabScreen title={t('ui.tabs.templates')} isScrollable={false}>
      <View style={styles.controls}>
        <SearchField
          placeholder={t('templates.searchPlaceholder')}
          value={query}
          onChange={setQuery}
        />
        <ButtonRow>
          <Button
            size="compact"
            icon="add"
            label={t('templates.newTemplate')}
            onPress={() => router.push(getNewTemplateRoute())}
          />
          <Button
            size="compact"
            variant="secondary"
            label={t('templates.brand.add')}
            onPress={addBrand}
          />
        </ButtonRow>
        {hiddenCount > 0 && (
          <SegmentedControl
            isLabelHidden
            label={t('templates.list.filter')}
            options={[
              { value: 'visible', label: t('templates.list.visible') },
              { value: 'hidden', label: t('templates.list.hidden', { count: hiddenCount }) },
            ]}
            value={visibility}
            onChange={setVisibility}
          />
        )}
      </View>
      <TemplateList
        index={index}
        query={query}
        visibility={visibility}
        renderRow={(template) => <TemplateRow template={template} actions={templateActions} />}
        onOpenBrandMenu={openBrandMenu}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
