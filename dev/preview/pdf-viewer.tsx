import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import type { PdfViewerProps } from '@/services/services';

const PDFJS_URL = '/pdfjs/pdf.min.mjs';
const PDFJS_WORKER_URL = '/pdfjs/pdf.worker.min.mjs';
const RENDER_SCALE = 2.5;
const ZOOM_FACTORS = [1, 2, 3];

/** Returns one image URL for each page. */
export async function renderPdfPages(uri: string): Promise<string[]> {
  const pdfJs: typeof PdfJs = await import(/* @metro-ignore */ PDFJS_URL);
  pdfJs.GlobalWorkerOptions.workerSrc = PDFJS_WORKER_URL;
  const response = await fetch(uri);
  const pdf = await pdfJs.getDocument({ data: await response.arrayBuffer() }).promise;
  const pageUrls: string[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({ canvas, viewport }).promise;
    pageUrls.push(canvas.toDataURL());
  }
  await pdf.destroy();
  return pageUrls;
}

/** A double click steps through the zoom factors, as a double tap does in react-native-pdf. */
export function PdfViewer({ uri, onError }: PdfViewerProps): ReactElement {
  const [pageUrls, setPageUrls] = useState<string[]>([]);
  const [zoomIndex, setZoomIndex] = useState(0);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    renderPdfPages(uri).then(
      (urls) => isCurrent && setPageUrls(urls),
      (error: unknown) => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri]);

  return (
    <div
      className="pdf-viewer"
      data-testid="pdf-viewer"
      onDoubleClick={() => setZoomIndex((zoomIndex + 1) % ZOOM_FACTORS.length)}
    >
      <div style={{ width: `${100 * (ZOOM_FACTORS[zoomIndex] ?? 1)}%` }}>
        {pageUrls.map((pageUrl, index) => (
          <img key={index} src={pageUrl} alt={`PDF page ${index + 1}`} draggable={false} />
        ))}
      </div>
    </div>
  );
}
