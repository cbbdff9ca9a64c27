import { execSync, fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './options';

const PORT = process.env.PREVIEW_PORT ?? '8091';

/** Exports the preview, serves it until this process exits, and returns its URL. */
export async function startPreview(): Promise<string> {
  execSync('npm run preview:export', { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
  const server = fork(path.join(__dirname, '../server/serve-export.ts'), ['--port', PORT], {
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  process.on('exit', () => server.kill());
  server.on('exit', (exitCode) => process.exit(exitCode ?? 1));
  // The server prints one line, once it is listening.
  if (server.stdout) await once(server.stdout, 'data');
  return `http://127.0.0.1:${PORT}`;
}
