import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconSquare, RowBlock, SegmentedControl, Text, type IconName } from '@/components/ui';
import type { Settings } from '@/domain/settings';
import { useServices } from '@/services/services-context';
import { updateSettings, useSettings } from '@/store/settings';
import { spacing } from '@/theme';

type ChoiceName =
  'unitSystem' | 'decimals' | 'language' | 'appearance' | 'stabilitySeconds' | 'paperSize';

interface ChoiceSettingProps<Name extends ChoiceName> {
  name: Name;
  icon: IconName;
  title: string;
  subtitle?: string;
  values: readonly Settings[Name][];
  getLabel: (value: Settings[Name]) => string;
  children?: ReactNode;
}

export function ChoiceSetting<Name extends ChoiceName>({
  name,
  icon,
  title,
  subtitle,
  values,
  getLabel,
  children,
}: ChoiceSettingProps<Name>): ReactElement {
  const { keyValueStorage } = useServices();
  const selectedValue = useSettings((settings) => settings[name]);
  return (
    <RowBlock>
      <View style={styles.header}>
        <IconSquare name={icon} />
        <View style={styles.titles}>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle !== undefined && (
            <Text variant="secondary" tone="tertiary">
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      <SegmentedControl
        isLabelHidden
        label={title}
        options={values.map((value) => ({ value, label: getLabel(value) }))}
        value={selectedValue}
        onChange={(value) => updateSettings(keyValueStorage, { [name]: value })}
      />
      {children}
    </RowBlock>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
});
