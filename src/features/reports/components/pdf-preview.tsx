import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Section, Text } from '@/components/ui';
import { LANGUAGE_NAMES } from '@/domain/language';
import type { Report } from '@/domain/report';
import { joinDetails } from '@/domain/text';
import { formatUnitSymbols } from '@/domain/units';
import { useTranslation } from '@/i18n/use-translation';
import { sizes, spacing, useTheme } from '@/theme';

import { getPdfRoute } from '../report-routes';
import type { PdfFile } from '../use-pdf-file';
import { PdfContent } from './pdf-content';

interface PdfPreviewProps {
  report: Report;
  pdfFile: PdfFile;
}

/** The top of the first page. It takes no gestures, so the screen scrolls over it. */
export function PdfPreview({ report, pdfFile }: PdfPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { language, unitSystem } = report.printedDetails.presentation;
  const presentationText = joinDetails(LANGUAGE_NAMES[language], formatUnitSymbols(unitSystem));
  const openPdf = (): void => router.push(getPdfRoute(report.id));

  return (
    <Section label={t('reports.pdf.title')} trailingText={presentationText}>
      {pdfFile.status === 'ready' ? (
        <Card accessibilityLabel={t('reports.pdf.open')} onPress={openPdf} style={styles.card}>
          <View aria-hidden style={styles.page}>
            <PdfContent pdfFile={pdfFile} />
          </View>
          <View style={[styles.caption, { borderTopColor: colors.border }]}>
            <Icon name="expand-outline" size={18} tone="accent" />
            <Text variant="bodyStrong" tone="accent" style={styles.captionText}>
              {t('reports.pdf.open')}
            </Text>
          </View>
        </Card>
      ) : (
        <Card>
          <PdfContent pdfFile={pdfFile} />
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  page: { aspectRatio: 1.35, pointerEvents: 'none' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    padding: spacing.sm,
    borderTopWidth: 1,
  },
  captionText: { flexShrink: 1 },
});
