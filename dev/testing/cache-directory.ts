const cacheFiles = new Map<string, Uint8Array>();
let fileCount = 0;

/** Stores a file as the camera, the document picker or the PDF renderer does; returns its URI. */
export function writeCacheFile(name: string, bytes: Uint8Array): string {
  fileCount += 1;
  const uri = `file:///cache/${fileCount}/${encodeURIComponent(name)}`;
  cacheFiles.set(uri, bytes);
  return uri;
}

export function readCacheFile(uri: string): Uint8Array {
  const bytes = cacheFiles.get(uri);
  if (bytes === undefined) throw new Error(`Cache file "${uri}" does not exist`);
  return bytes;
}

export async function takeCacheFile(uri: string): Promise<Uint8Array> {
  const bytes = readCacheFile(uri);
  cacheFiles.delete(uri);
  return bytes;
}
