import { ImageManipulator, type ImageRef, type SaveOptions } from 'expo-image-manipulator';

import type { FileStorage } from './file-storage';
import { guardStorageSpace, storeFile } from './write-file';

export class ImageDecodeError extends Error {
  constructor(options: ErrorOptions) {
    super('The source file could not be decoded as an image', options);
    this.name = 'ImageDecodeError';
  }
}

interface StoreImageOptions extends Pick<SaveOptions, 'format' | 'compress'> {
  /** In pixels. A smaller image is not enlarged. */
  maxLongEdge: number;
}

/** The dimensions are read after decoding, because only then is the EXIF orientation applied. */
async function renderBoundedImage(sourceUri: string, maxLongEdge: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) <= maxLongEdge) return image;
    image.release();
    const size = width >= height ? { width: maxLongEdge } : { height: maxLongEdge };
    return await context.resize(size).renderAsync();
  } catch (cause) {
    throw new ImageDecodeError({ cause });
  } finally {
    context.release();
  }
}

/** Re-encodes the cache file at `sourceUri`, which drops its EXIF data, and stores it at `path`. */
export function storeImage(
  files: FileStorage,
  sourceUri: string,
  path: string,
  { maxLongEdge, ...saveOptions }: StoreImageOptions,
): Promise<void> {
  return guardStorageSpace(files, `write ${path}`, async () => {
    const image = await renderBoundedImage(sourceUri, maxLongEdge);
    const { uri } = await image.saveAsync(saveOptions).finally(() => image.release());
    await storeFile(files, uri, path);
  });
}
