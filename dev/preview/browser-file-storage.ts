import { FakeFileStorage } from '../fakes/fake-file-storage';
import { fileStore } from './browser-store';

const MIME_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  pdf: 'application/pdf',
  png: 'image/png',
};

/** Gives each file an object URL that the browser can display, with the path as its fragment. */
class BrowserFileStorage extends FakeFileStorage {
  private readonly objectUrls = new WeakMap<Uint8Array, string>();

  override getUri(path: string): string {
    const objectUrl = this.getFileSize(path) === null ? 'blob:missing' : this.getObjectUrl(path);
    return `${objectUrl}#${encodeURIComponent(path)}`;
  }

  /** An object URL is bound to one content, whereas a phone's URI outlives a rewrite of its file. */
  refreshUri(uri: string): string {
    return this.getUri(this.getPath(uri));
  }

  protected override getPath(uri: string): string {
    return decodeURIComponent(uri.slice(uri.indexOf('#') + 1));
  }

  private getObjectUrl(path: string): string {
    const bytes = this.readFile(path);
    const type = MIME_TYPES[path.slice(path.lastIndexOf('.') + 1)];
    const objectUrl =
      this.objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()], { type }));
    this.objectUrls.set(bytes, objectUrl);
    return objectUrl;
  }
}

/** In the browser, a cache file is an object URL or a data URL. */
async function takeCacheFile(uri: string): Promise<Uint8Array> {
  const response = await fetch(uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  URL.revokeObjectURL(uri);
  return bytes;
}

export async function openBrowserFileStorage(): Promise<BrowserFileStorage> {
  return new BrowserFileStorage({
    takeCacheFile,
    initialFiles: await fileStore.readAll(),
    onChange: fileStore.write,
  });
}
