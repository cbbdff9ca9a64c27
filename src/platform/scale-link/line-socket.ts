import { LineSplitter } from '@/domain/scale-protocols/line-splitter';

import type { Socket } from './socket';

interface LineSocketListener {
  onLine(line: string): void;
  onClose(): void;
}

/**
 * A connected socket as lines of text. It keeps its own closed flag, because on Android a write
 * after the peer has closed crashes the app while the socket's `destroyed` is still false.
 */
export class LineSocket {
  private isClosed = false;

  constructor(
    private readonly socket: Socket,
    private readonly listener: LineSocketListener,
  ) {
    const splitter = new LineSplitter();
    socket.setEncoding('latin1');
    socket.on('data', (chunk) => {
      for (const line of splitter.push(chunk.toString())) {
        if (!this.isClosed) listener.onLine(line);
      }
    });
    for (const event of ['end', 'error', 'close'] as const) socket.on(event, () => this.close());
  }

  write(data: string): void {
    if (!this.isClosed) this.socket.write(data);
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.socket.destroy();
    this.listener.onClose();
  }
}
