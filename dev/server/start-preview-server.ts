import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';

interface PreviewServer {
  url: string;
  stop: () => void;
}

const PORT = process.env.PREVIEW_PORT ?? '8091';

/** Exports the preview, which gives a production bundle, and serves it on loopback. */
export async function startPreviewServer(): Promise<PreviewServer> {
  execSync('npm run preview:export', { stdio: ['ignore', process.stderr, 'inherit'] });
  const server = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/server/serve-export.ts', '--port', PORT],
    { stdio: ['ignore', 'pipe', 'inherit'] },
  );
  process.on('exit', () => server.kill());
  // The server prints one line, once it is listening.
  await Promise.race([once(server.stdout, 'data'), once(server, 'exit')]);
  if (server.exitCode !== null) throw new Error(`The preview server did not start on port ${PORT}`);
  return { url: `http://127.0.0.1:${PORT}`, stop: () => server.kill() };
}
