import { useEffect, useState, type ReactElement } from 'react';

import { Notice } from '@/components/ui';
import { LOSS_TIMEOUT_MS } from '@/domain/live-scale';
import { useLiveScales } from '@/features/scales/live-scales';
import { useTranslation } from '@/i18n/use-translation';

interface NoScalesNoticeProps {
  /** Every scale that has an address, found or remembered. */
  scaleIds: readonly string[];
  /** An announced scale of unknown protocol may be silent although it is in reach. */
  hasUnidentifiedScale: boolean;
  onEnterManually: () => Promise<void>;
}

/** The empty state, once a search has had time to answer. With wifi off, it is what shows. */
export function NoScalesNotice(props: NoScalesNoticeProps): ReactElement | null {
  const { scaleIds, hasUnidentifiedScale, onEnterManually } = props;
  const { t } = useTranslation();
  const [hasSearched, setHasSearched] = useState(false);
  const isEveryScaleLost = useLiveScales((liveScales) =>
    scaleIds.every((id) => liveScales[id]?.status === 'lost'),
  );

  useEffect(() => {
    const timer = setTimeout(() => setHasSearched(true), LOSS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!hasSearched || hasUnidentifiedScale || !isEveryScaleLost) return null;
  return (
    <Notice
      icon="wifi"
      title={t('scales.connection.empty')}
      message={t('scales.connection.emptyHint')}
      actions={[{ label: t('scales.connection.enterManually'), onPress: onEnterManually }]}
    />
  );
}
