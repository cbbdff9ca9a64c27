import type { ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { findMisplacedPosition, type PositionedArm } from '@/domain/arms';
import { useTranslation } from '@/i18n/use-translation';

export function MisplacedPointNotice({
  points,
}: {
  points: readonly PositionedArm[];
}): ReactElement | null {
  const { t } = useTranslation();
  const position = findMisplacedPosition(points);

  return (
    position && <Notice tone="warning" message={t(`templates.points.misplaced.${position}`)} />
  );
}
