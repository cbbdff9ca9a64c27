import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Figure, Row, RowBlock, RowGroup, Section, Text } from '@/components/ui';
import { formatHeadlineWeight, formatQuantity, type FigureFormat } from '@/domain/format-quantity';
import { resolveText, type LocalizedText } from '@/domain/language';
import { FIGURE_QUANTITIES, type FigureName, type Template } from '@/domain/template';
import { useTranslation } from '@/i18n/use-translation';
import { spacing } from '@/theme';

interface SheetProps {
  template: Template;
  format: FigureFormat;
}

const LOADING_FIGURES: readonly FigureName[] = [
  'maxTakeoffWeight',
  'usableFuelVolume',
  'usableFuelArm',
  'unusableFuelWeight',
  'unusableFuelArm',
];

function NoteRow({ label, note }: { label?: string; note: LocalizedText }): ReactElement | null {
  const { language } = useTranslation();
  if (note === '') return null;
  return (
    <RowBlock>
      <View style={styles.note}>
        {label !== undefined && <Text variant="bodyStrong">{label}</Text>}
        <Text tone="secondary">{resolveText(note, language)}</Text>
      </View>
    </RowBlock>
  );
}

function FigureRow({
  template,
  format,
  name,
}: SheetProps & { name: FigureName }): ReactElement | null {
  const { t } = useTranslation();
  const value = template[name];
  if (value === null) return null;
  const quantity = FIGURE_QUANTITIES[name];
  const figure =
    quantity === 'weight'
      ? formatHeadlineWeight(value, format)
      : formatQuantity(value, quantity, format);
  return (
    <Row
      accessible
      title={t(`templates.fields.${name}`)}
      trailing={<Figure size="small" {...figure} />}
    />
  );
}

/** The fields of a template, read-only. */
export function SheetSections(props: SheetProps): ReactElement {
  const { template, format } = props;
  const { t, language } = useTranslation();
  const hasLimits = template.fwdLimit !== null || template.aftLimit !== null;
  const hasChord = template.lemac !== null && template.macLength !== null;
  return (
    <>
      <Section
        label={t('templates.sections.points')}
        footnote={template.armBasis === null ? t('templates.sheet.armsToMeasure') : undefined}
        trailingText={template.armBasis ? t(`balance.armsOrigin.${template.armBasis}`) : undefined}
      >
        <RowGroup>
          {template.points.map(({ id, label, arm }) => (
            <Row
              key={id}
              accessible
              title={resolveText(label, language)}
              trailing={
                arm === null ? (
                  <Badge label={t('templates.sheet.toMeasure')} />
                ) : (
                  <Figure size="small" {...formatQuantity(arm, 'length', format)} />
                )
              }
            />
          ))}
        </RowGroup>
      </Section>
      <Section label={t('templates.sections.reference')}>
        <RowGroup>
          <NoteRow label={t('balance.datum')} note={template.datumNote} />
          <NoteRow label={t('balance.levelling')} note={template.levellingNote} />
        </RowGroup>
      </Section>
      <Section label={t('templates.sections.chord')}>
        <RowGroup>
          <FigureRow {...props} name="lemac" />
          <FigureRow {...props} name="macLength" />
          {!hasChord && <NoteRow note={t('templates.sheet.noChord')} />}
        </RowGroup>
      </Section>
      <Section
        label={t('templates.sections.limits')}
        trailingText={hasLimits ? t(`balance.limitRange.${template.limitBasis}`) : undefined}
        footnote={template.limitBasis === 'flight' ? t('balance.loadingCheck') : undefined}
      >
        <RowGroup>
          <FigureRow {...props} name="fwdLimit" />
          <FigureRow {...props} name="aftLimit" />
          <NoteRow note={hasLimits ? template.limitNote : t('templates.sheet.noLimits')} />
        </RowGroup>
      </Section>
      {LOADING_FIGURES.some((name) => template[name] !== null) && (
        <Section label={t('templates.sections.loading')}>
          <RowGroup>
            {LOADING_FIGURES.map((name) => (
              <FigureRow key={name} {...props} name={name} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { gap: spacing.xs },
});
