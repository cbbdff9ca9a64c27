import { showToast } from '@/components/ui';
import { useTranslation } from '@/i18n/use-translation';
import { useServices } from '@/services/services-context';

export type PdfDestination = 'share' | 'print';

/** The system sheets resolve alike on send and on cancel, so only a failure is announced. */
export function useSendPdf(): (path: string, destination: PdfDestination) => Promise<void> {
  const { t } = useTranslation();
  const services = useServices();
  return (path, destination) => {
    const uri = services.files.getUri(path);
    const sending =
      destination === 'share' ? services.shareFile(uri, 'application/pdf') : services.printPdf(uri);
    return sending.catch(() => showToast(t(`reports.sendFailed.${destination}`), 'danger'));
  };
}
