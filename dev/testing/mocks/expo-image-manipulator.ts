import { readCacheFile, writeCacheFile } from '../cache-directory';
import { decodeTestImage, encodeTestImage } from '../test-image';

interface Size {
  width: number;
  height: number;
}

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

class ImageRef {
  constructor(
    readonly width: number,
    readonly height: number,
  ) {}

  async saveAsync({ format = SaveFormat.JPEG } = {}): Promise<Size & { uri: string }> {
    const { width, height } = this;
    const uri = writeCacheFile(`image.${format}`, encodeTestImage({ format, width, height }));
    return { uri, width, height };
  }

  release(): void {}
}

class ImageManipulatorContext {
  private targetSize: Partial<Size> = {};

  constructor(private readonly source: string | ImageRef) {}

  resize(size: Partial<Size>): this {
    this.targetSize = size;
    return this;
  }

  reset(): this {
    return this.resize({});
  }

  /** Like the library, decodes the source only now, and keeps the ratio for a missing dimension. */
  async renderAsync(): Promise<ImageRef> {
    const { source, targetSize } = this;
    const { width, height } =
      typeof source === 'string' ? decodeTestImage(readCacheFile(source)) : source;
    const targetWidth = targetSize.width ?? ((targetSize.height ?? height) * width) / height;
    const targetHeight = targetSize.height ?? (targetWidth * height) / width;
    return new ImageRef(Math.round(targetWidth), Math.round(targetHeight));
  }

  release(): void {}
}

export const ImageManipulator = {
  manipulate: jest.fn((source: string | ImageRef) => new ImageManipulatorContext(source)),
};
