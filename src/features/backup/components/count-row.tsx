import type { ReactElement } from 'react';

import { Row, Text, type IconName } from '@/components/ui';
import { getCountParameters } from '@/i18n/count-parameters';
import { useTranslation } from '@/i18n/use-translation';

const ICONS = {
  reports: 'document-text-outline',
  unfinishedWeighings: 'hourglass-outline',
  templates: 'airplane-outline',
  scales: 'scale-outline',
  files: 'images-outline',
} satisfies Record<string, IconName>;

interface CountRowProps {
  kind: keyof typeof ICONS;
  count: number;
  subtitle?: string;
}

export function CountRow({ kind, count, subtitle }: CountRowProps): ReactElement {
  const { t, language } = useTranslation();
  const title = t(`backup.records.${kind}`);
  const { number } = getCountParameters(count, language);
  return (
    <Row
      accessible
      aria-label={[title, number, subtitle].filter(Boolean).join(', ')}
      icon={ICONS[kind]}
      iconTone={count === 0 ? 'neutral' : 'accent'}
      title={title}
      subtitle={subtitle}
      trailing={
        <Text variant="rowFigure" tone={count === 0 ? 'tertiary' : 'primary'}>
          {number}
        </Text>
      }
    />
  );
}
