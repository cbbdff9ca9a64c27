import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui';
import { getAircraftName, type TemplateSnapshot } from '@/domain/template';
import { useTranslation } from '@/i18n/use-translation';

interface AircraftLineProps {
  template: TemplateSnapshot;
  dateText: string;
  style?: StyleProp<ViewStyle>;
}

/** "Cessna 172S · 8 Jan". A long name is truncated, and the date never is. */
export function AircraftLine({ template, dateText, style }: AircraftLineProps): ReactElement {
  const { language } = useTranslation();
  return (
    <View style={[styles.line, style]}>
      <Text variant="secondary" tone="tertiary" numberOfLines={1} style={styles.name}>
        {getAircraftName(template, language)}
      </Text>
      <Text variant="secondary" tone="tertiary" style={styles.date}>
        {`\u00A0· ${dateText}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  name: { flexShrink: 1 },
  date: { flexShrink: 0 },
});
