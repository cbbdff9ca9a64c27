import { isToday } from 'date-fns/isToday';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import { getAircraftName } from '@/domain/template';
import type { Weighing } from '@/domain/weighing';
import { useDiscardWeighing } from '@/features/weighing/use-discard-weighing';
import { getResumeRoute } from '@/features/weighing/weighing-routes';
import { formatDate } from '@/i18n/format-date';
import { useTranslation } from '@/i18n/use-translation';
import { spacing } from '@/theme';

export function UnfinishedWeighingCard({ weighing }: { weighing: Weighing }): ReactElement {
  const { t, language } = useTranslation();
  const discardWeighing = useDiscardWeighing();
  const { registration, templateSnapshot, createdAt } = weighing;
  const aircraftName = getAircraftName(templateSnapshot, language);
  const name = registration || aircraftName;
  const time = formatDate(createdAt, isToday(createdAt) ? 'time' : 'shortDate', language);
  return (
    <Card tone="accent" style={styles.card}>
      <View accessible style={styles.texts}>
        <Text variant="label" tone="accent">
          {t('home.unfinished.label')}
        </Text>
        <Text variant="heading" tone={registration ? 'primary' : 'tertiary'}>
          {registration || t('home.unfinished.noRegistration')}
        </Text>
        <Text variant="secondary" tone="tertiary" numberOfLines={2}>
          {aircraftName}
        </Text>
        <Text variant="secondary" tone="tertiary">
          {t('home.unfinished.started', { time })}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="compact"
          label={t('home.unfinished.resume')}
          accessibilityLabel={t('home.unfinished.resumeLabel', { name })}
          onPress={() => router.push(getResumeRoute(weighing))}
        />
        <Button
          variant="text"
          label={t('common.discard')}
          accessibilityLabel={t('home.unfinished.discardLabel', { name })}
          onPress={() => discardWeighing(weighing)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  texts: { flexGrow: 1, flexBasis: 130, minWidth: 0, gap: 2 },
  actions: { marginBottom: -spacing.md },
});
