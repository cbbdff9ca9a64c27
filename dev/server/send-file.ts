import { createReadStream, statSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import path from 'node:path';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript',
  '.mjs': 'text/javascript',
  '.wasm': 'application/wasm',
};

/** Returns false, and sends nothing, when `urlPath` is not a file inside `rootDirectory`. */
export function sendFile(
  response: ServerResponse,
  rootDirectory: string,
  urlPath: string,
): boolean {
  // Normalizing an absolute path first removes any `..` that would leave the root.
  const filePath = path.join(rootDirectory, path.normalize(`/${urlPath}`));
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) return false;

  response.setHeader(
    'Content-Type',
    CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
  );
  createReadStream(filePath).pipe(response);
  return true;
}
