/** Several times the longest frame of any supported protocol. */
export const MAX_FRAME_LENGTH = 128;

/** Reassembles lines from chunks that end anywhere, in bounded memory. */
export class LineSplitter {
  private partialLine = '';

  get bufferedLength(): number {
    return this.partialLine.length;
  }

  /** Returns the lines that `chunk` completes, without empty and overlong ones. */
  push(chunk: string): string[] {
    const lines = (this.partialLine + chunk).split(/[\r\n]/);
    // One character past the limit is kept, so that the tail of an overlong line is dropped too.
    this.partialLine = (lines.pop() ?? '').slice(0, MAX_FRAME_LENGTH + 1);
    return lines.filter((line) => line.length > 0 && line.length <= MAX_FRAME_LENGTH);
  }
}
