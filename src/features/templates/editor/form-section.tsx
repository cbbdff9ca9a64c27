import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Section } from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';
import { spacing } from '@/theme';

interface FormSectionProps {
  label: string;
  footnote?: string;
  isOptional?: boolean;
  ref: Ref<View>;
  children: ReactNode;
}

export function FormSection({
  isOptional,
  ref,
  children,
  ...sectionProps
}: FormSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View ref={ref} collapsable={false}>
      <Section
        {...sectionProps}
        trailingText={isOptional ? t('templates.editor.optional') : undefined}
      >
        <Card style={styles.card}>{children}</Card>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
