import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, ButtonRow, Notice, StackScreen, Text, UnitSwitch } from '@/components/ui';
import { resolveText } from '@/domain/language';
import type { TemplateSnapshot } from '@/domain/template';
import { useTranslation } from '@/i18n/use-translation';
import { spacing } from '@/theme';

import { getNewTemplateRoute } from '../template-routes';
import { describeTemplate } from '../template-text';
import { useTemplateActions } from '../use-template-actions';
import { SheetSections } from './sheet-sections';
import { SourceList } from './source-list';
import { TemplateDiagram } from './template-diagram';

/** Shows every digit of the catalogue, whatever the decimals setting, for checking against a manual. */
const CATALOGUE_DECIMALS = 1;

export function PredefinedSheet({ template }: { template: TemplateSnapshot }): ReactElement {
  const { t, language } = useTranslation();
  const { setHidden } = useTemplateActions();
  const [displayUnitSystem, setDisplayUnitSystem] = useState(template.unitSystem);
  const format = {
    language,
    decimals: CATALOGUE_DECIMALS,
    storedUnitSystem: template.unitSystem,
    displayUnitSystem,
  };
  const points = template.points.map((point) => ({
    ...point,
    label: resolveText(point.label, language),
  }));
  const drawnFigures = [template.macLength, ...points.map(({ arm }) => arm)];

  return (
    <StackScreen
      title={template.brandName}
      headerAction={<UnitSwitch value={displayUnitSystem} onChange={setDisplayUnitSystem} />}
      footerHint={t('templates.sheet.readOnly')}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t(template.isHidden ? 'templates.actions.restore' : 'templates.actions.hide')}
            onPress={() => setHidden(template.id, !template.isHidden)}
          />
          <Button
            icon="copy-outline"
            label={t('templates.actions.duplicate')}
            onPress={() => router.replace(getNewTemplateRoute({ sourceId: template.id }))}
          />
        </ButtonRow>
      }
    >
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {resolveText(template.model, language)}
        </Text>
        <View style={styles.details}>
          <Badge icon="lock-closed" label={t('templates.predefined')} />
          {template.isHidden && <Badge icon="eye-off" label={t('templates.sheet.hidden')} />}
          <Text variant="secondary" tone="tertiary">
            {describeTemplate({ ...template, pointCount: points.length }, t)}
          </Text>
        </View>
      </View>
      {drawnFigures.some((figure) => figure !== null) && (
        <TemplateDiagram figures={{ ...template, points }} format={format} />
      )}
      <Notice
        icon="book-outline"
        title={t('templates.sheet.checkTitle')}
        message={t('templates.sheet.checkMessage')}
      />
      <SheetSections template={template} format={format} />
      <SourceList sources={template.sources} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.sm, paddingBottom: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
