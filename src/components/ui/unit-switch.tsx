import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinDetails } from '@/domain/text';
import { getOtherUnitSystem, getUnitSymbol, type UnitSystem } from '@/domain/units';
import { useTranslation } from '@/i18n/use-translation';
import { sizes, spacing } from '@/theme';

import { Text } from './text';
import { Touchable } from './touchable';

interface UnitSwitchProps {
  value: UnitSystem;
  onChange: (unitSystem: UnitSystem) => unknown;
}

/** A header action that shows the display units and switches to the other system. */
export function UnitSwitch({ value, onChange }: UnitSwitchProps): ReactElement {
  const { t } = useTranslation();
  const otherUnitSystem = getOtherUnitSystem(value);
  const symbols = joinDetails(getUnitSymbol('weight', value), getUnitSymbol('length', value));
  return (
    <Touchable
      aria-label={symbols}
      accessibilityHint={t(`ui.switchUnits.${otherUnitSystem}`)}
      onPress={() => onChange(otherUnitSystem)}
      style={styles.target}
    >
      <Text variant="bodyStrong" tone="accent" maxFontSizeMultiplier={1.15} numberOfLines={1}>
        {symbols}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingRight: spacing.md },
});
