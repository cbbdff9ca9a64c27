import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';

import type { PaperSize } from '@/domain/settings';

import { printPdf } from './print-pdf';
import { sendFile } from './send-file';

// pdf.js is served unbundled: it needs its own worker, and it would double the bundling time.
const PDFJS_URL_PREFIX = '/pdfjs/';
const PDFJS_DIRECTORY = path.dirname(require.resolve('pdfjs-dist/legacy/build/pdf.mjs'));

async function handlePrint(request: IncomingMessage, response: ServerResponse): Promise<void> {
  try {
    const { html, paperSize } = (await json(request)) as { html: string; paperSize: PaperSize };
    const pdf = await printPdf(html, paperSize);
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    console.error('POST /print failed:', error);
    response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
  }
}

/** The routes that the preview needs besides its bundle, in Metro and in the exported build. */
export function handlePreviewRequest(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  const url = request.url ?? '/';
  if (request.method === 'POST' && url === '/print') {
    void handlePrint(request, response);
    return;
  }
  const isSent =
    url.startsWith(PDFJS_URL_PREFIX) &&
    sendFile(response, PDFJS_DIRECTORY, url.slice(PDFJS_URL_PREFIX.length));
  if (!isSent) next();
}
