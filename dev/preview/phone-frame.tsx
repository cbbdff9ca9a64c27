import { useEffect, useRef, useState, type ReactElement } from 'react';

import { DevPanel } from '../panel/dev-panel';
import { PREVIEW_READY_EVENT, type PreviewHandle } from './preview-handle';

/** The app runs in an iframe so that its modals and window dimensions are the phone's. */
export function PhoneFrame(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  // The count remounts the panel, whose controls belong to one run of the app.
  const [run, setRun] = useState<{ preview: PreviewHandle; count: number } | null>(null);

  useEffect(() => {
    function attachPanel(): void {
      const preview = frameRef.current?.contentWindow?.aplomb;
      if (preview) setRun((previousRun) => ({ preview, count: (previousRun?.count ?? 0) + 1 }));
    }
    window.addEventListener(PREVIEW_READY_EVENT, attachPanel);
    return () => window.removeEventListener(PREVIEW_READY_EVENT, attachPanel);
  }, []);

  return (
    <main className="preview-page">
      <iframe ref={frameRef} title="Aplomb" src={location.href} allow="camera" />
      <aside className="dev-panel">
        {run && <DevPanel key={run.count} preview={run.preview} />}
      </aside>
    </main>
  );
}
