interface TestImage {
  format: string;
  width: number;
  height: number;
}

/** A test image holds only its format and dimensions, which the manipulator mock reads. */
export function encodeTestImage({ format, width, height }: TestImage): Uint8Array {
  return new Uint8Array(Buffer.from(`image/${format} ${width}x${height}`));
}

export function decodeTestImage(bytes: Uint8Array): TestImage {
  const [, format, width, height] =
    /^image\/(\w+) (\d+)x(\d+)$/.exec(Buffer.from(bytes).toString()) ?? [];
  if (format === undefined) throw new Error('Could not decode the image');
  return { format, width: Number(width), height: Number(height) };
}
