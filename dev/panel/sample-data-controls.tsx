import { useState, type ReactElement } from 'react';

import type { PreviewHandle } from '../preview/preview-handle';

const REPORT_COUNTS = [30, 1000, 10_000];

export function SampleDataControls({ preview }: { preview: PreviewHandle }): ReactElement {
  const [isLoading, setIsLoading] = useState(false);

  function addReports(reportCount: number): void {
    setIsLoading(true);
    // The generator blocks the page, so the disabled buttons are painted first.
    setTimeout(async () => {
      await preview.addSampleData(reportCount);
      location.reload();
    }, 50);
  }

  return (
    <>
      {REPORT_COUNTS.map((reportCount) => (
        <button
          key={reportCount}
          type="button"
          disabled={isLoading}
          onClick={() => addReports(reportCount)}
        >
          Add {reportCount.toLocaleString('en')} reports
        </button>
      ))}
    </>
  );
}
