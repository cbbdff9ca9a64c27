import { useState, type ReactElement } from 'react';
import { useFieldArray, useFormState, type FieldErrors } from 'react-hook-form';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  announceMessage,
  Button,
  navigateBack,
  Notice,
  playHaptic,
  showToast,
  StackScreen,
  useUnsavedChangesGuard,
} from '@/components/ui';
import { saveTemplate } from '@/db/repositories/templates';
import { useDatabaseMutation } from '@/db/use-database-mutation';
import type { Template } from '@/domain/template';
import { buildUserTemplate } from '@/domain/template-form';
import { adaptPointsToGear } from '@/domain/template-points';
import type { TemplateFormValues, ValidTemplateForm } from '@/domain/template-validation';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';
import { spacing, useTheme } from '@/theme';

import { SourceList } from '../components/source-list';
import { TemplateDiagram } from '../components/template-diagram';
import { getStandardLabels, LOCALIZED_STANDARD_LABELS } from '../template-text';
import { AircraftSections } from './aircraft-sections';
import { FigureSections } from './figure-sections';
import { PointList } from './point-list';
import { useErrorScroll } from './use-error-scroll';
import { useTemplateForm } from './use-template-form';

/** On a shorter screen a pinned drawing and the keyboard would leave no room for a field. */
const MIN_HEIGHT_TO_PIN_DIAGRAM = 780;
const DIAGRAM_CHILD_INDEX = 1;

interface TemplateEditorProps {
  title: string;
  templateId: string;
  /** The template being edited or duplicated. */
  original: Template | null;
  defaultValues: TemplateFormValues;
}

export function TemplateEditor({
  title,
  templateId,
  original,
  defaultValues,
}: TemplateEditorProps): ReactElement {
  const { t, language } = useTranslation();
  const { colors } = useTheme();
  const { createId } = useServices();
  const { height, fontScale } = useWindowDimensions();
  const { form, values, format } = useTemplateForm(templateId, defaultValues);
  const { control } = form;
  const { isDirty, errors } = useFormState({ control });
  const pointArray = useFieldArray({ control, name: 'points' });
  const { allowLeave } = useUnsavedChangesGuard(isDirty);
  const { scrollRef, registerAnchor, scrollToFirstError } = useErrorScroll();
  const [diagramHeight, setDiagramHeight] = useState(0);
  const isDiagramPinned = height / fontScale >= MIN_HEIGHT_TO_PIN_DIAGRAM;
  const { mutateAsync: storeTemplate } = useDatabaseMutation(
    ['templates'],
    (database, validValues: ValidTemplateForm) =>
      saveTemplate(
        database,
        buildUserTemplate(validValues, {
          templateId,
          original,
          storedUnitSystem: format.storedUnitSystem,
          language,
          standardLabels: LOCALIZED_STANDARD_LABELS,
          createId,
          now: Date.now(),
        }),
      ),
  );
  // A user's template needs arms, so a copy of a template without them never keeps its sources.
  const sources = original?.points.every(({ arm }) => arm !== null) ? original.sources : [];

  async function saveAndClose(validValues: ValidTemplateForm): Promise<void> {
    await storeTemplate(validValues);
    playHaptic('success');
    showToast(t('templates.actions.saved'));
    allowLeave();
    navigateBack();
  }

  function showErrors(fieldErrors: FieldErrors<TemplateFormValues>): void {
    Keyboard.dismiss();
    playHaptic('error');
    announceMessage(t('templates.editor.hasErrors'));
    void scrollToFirstError(fieldErrors, isDiagramPinned ? diagramHeight : 0);
  }

  return (
    <StackScreen
      title={title}
      scrollRef={scrollRef}
      stickyHeaderIndices={isDiagramPinned ? [DIAGRAM_CHILD_INDEX] : undefined}
      footerHint={Object.keys(errors).length > 0 ? t('templates.editor.hasErrors') : undefined}
      footerHintTone="danger"
      footer={
        <Button
          label={t('common.save')}
          onPress={() => form.handleSubmit(saveAndClose, showErrors)()}
        />
      }
    >
      <>
        {sources.length > 0 && (
          <Notice icon="book-outline" message={t('templates.editor.citationKept')} />
        )}
        <AircraftSections
          control={control}
          registerAnchor={registerAnchor}
          onGearTypeChange={(gearType) =>
            pointArray.replace(adaptPointsToGear(values.points, gearType, getStandardLabels(t)))
          }
        />
      </>
      <View
        onLayout={(event) => setDiagramHeight(event.nativeEvent.layout.height)}
        style={[styles.diagram, { backgroundColor: colors.background }]}
      >
        <TemplateDiagram figures={values} format={format} />
      </View>
      <PointList
        form={form}
        pointArray={pointArray}
        values={values}
        format={format}
        registerAnchor={registerAnchor}
      />
      <FigureSections control={control} format={format} registerAnchor={registerAnchor} />
      {sources.length > 0 && <SourceList sources={sources} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  diagram: { paddingVertical: spacing.sm, marginBottom: -spacing.md },
});
