import type { ReactElement } from 'react';

import { StackScreen } from '@/components/ui';

import { MissingReport } from './components/missing-report';
import { ReportView } from './components/report-view';
import { useDeleteReport } from './use-delete-report';
import { useRouteReport } from './use-route-report';

export function ReportScreen(): ReactElement {
  const savedReport = useRouteReport();
  const { requestDeletion, isDeleting } = useDeleteReport();

  // A report that was just deleted is not announced as missing while its screen slides away.
  if (savedReport === null) return isDeleting ? <StackScreen title="" /> : <MissingReport />;
  return (
    <ReportView
      key={savedReport.report.id}
      savedReport={savedReport}
      onDelete={() => requestDeletion(savedReport)}
    />
  );
}
