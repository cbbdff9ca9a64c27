import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType, type ReactElement } from 'react';

import { EmptyState, StackScreen } from '@/components/ui';
import { useWeighing } from '@/db/use-weighing';
import type { Weighing } from '@/domain/weighing';
import { useTranslation } from '@/i18n/use-translation';

export interface WeighingProps {
  weighing: Weighing;
}

/** Renders `content` with the route's weighing, unless that was saved or discarded. */
export function WeighingLoader({
  content: Content,
}: {
  content: ComponentType<WeighingProps>;
}): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const weighing = useWeighing(id);
  const unfinished = weighing?.state === 'saved' ? null : weighing;
  // A screen keeps its content while it closes after Save or Discard.
  const [lastUnfinished, setLastUnfinished] = useState(unfinished);
  if (unfinished !== null && unfinished !== lastUnfinished) setLastUnfinished(unfinished);
  if (lastUnfinished !== null) return <Content weighing={unfinished ?? lastUnfinished} />;

  return (
    <StackScreen title={weighing?.registration ?? t('settings.weighing')}>
      <EmptyState
        icon={weighing ? 'checkmark-done' : 'trash-outline'}
        title={t(weighing ? 'weighing.alreadySaved' : 'weighing.notFound')}
        action={{ label: t('startup.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </StackScreen>
  );
}
