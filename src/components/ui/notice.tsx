import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColors, radius, spacing, useTheme, type Tone } from '@/theme';

import { TONE_ICONS } from './badge';
import { Button, type Action } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface NoticeProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  actions?: readonly Action[];
}

export function Notice({
  title,
  message,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  actions = [],
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: getToneColors(colors, tone).tint }]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <View style={styles.body}>
        {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
        <Text variant="secondary" tone={title === undefined ? 'primary' : 'secondary'}>
          {message}
        </Text>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="text" style={styles.action} {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, borderRadius: radius.card },
  body: { flex: 1, gap: 2 },
  action: { justifyContent: 'flex-start' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginBottom: -spacing.sm,
  },
});
