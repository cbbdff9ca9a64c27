import { createServer } from 'node:http';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { handlePreviewRequest } from './preview-middleware';
import { sendFile } from './send-file';

const EXPORT_DIRECTORY = path.join(__dirname, '../../output/preview');
const HOST = '127.0.0.1';

const { port } = parseArgs({ options: { port: { type: 'string', default: '8090' } } }).values;

createServer((request, response) => {
  handlePreviewRequest(request, response, () => {
    const [urlPath = '/'] = (request.url ?? '/').split('?');
    // Any other path is a route of the single-page app.
    const isSent =
      sendFile(response, EXPORT_DIRECTORY, urlPath) ||
      sendFile(response, EXPORT_DIRECTORY, 'index.html');
    if (!isSent) response.writeHead(404).end('No exported preview: run "npm run preview:export".');
  });
}).listen(Number(port), HOST, () => console.log(`Serving the preview on http://${HOST}:${port}`));
