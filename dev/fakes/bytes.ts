const BASE64_CHUNK_LENGTH = 0x8000;

export function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function encodeBase64(bytes: Uint8Array): string {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += BASE64_CHUNK_LENGTH) {
    binaryText += String.fromCharCode(...bytes.subarray(offset, offset + BASE64_CHUNK_LENGTH));
  }
  return btoa(binaryText);
}
