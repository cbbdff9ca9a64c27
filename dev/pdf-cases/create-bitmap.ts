const HEADER_SIZE = 54;
const BORDER_WIDTH = 4;

/**
 * A BMP `data:` URI that shows a disc inside a dark border, so that a stretched or cropped image is
 * easy to see. `width` must be a multiple of 4, which leaves the pixel rows unpadded.
 */
export function createBitmap(width: number, height: number, shade: number): string {
  const bytes = Buffer.alloc(HEADER_SIZE + 3 * width * height);
  bytes.write('BM');
  bytes.writeUInt32LE(bytes.length, 2);
  bytes.writeUInt32LE(HEADER_SIZE, 10);
  bytes.writeUInt32LE(40, 14);
  bytes.writeUInt32LE(width, 18);
  bytes.writeUInt32LE(height, 22);
  bytes.writeUInt16LE(1, 26);
  bytes.writeUInt16LE(24, 28);

  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      const isBorder = Math.min(x, y, width - 1 - x, height - 1 - y) < BORDER_WIDTH;
      const isDisc = Math.hypot(x - width / 2, y - height / 2) < Math.min(width, height) / 4;
      const color = isBorder || isDisc ? [90, 60, 30] : [240, 210, shade];
      bytes.set(color, HEADER_SIZE + 3 * (y * width + x));
    }
  }
  return `data:image/bmp;base64,${bytes.toString('base64')}`;
}
