import { EventEmitter } from 'node:events';

import type { Socket, SocketOptions } from '@/platform/scale-link/socket';

/**
 * Follows react-native-tcp-socket where Node's `net` differs: a write before the connection throws,
 * and so does one after the peer has closed, which on Android is a native crash.
 */
export class FakeSocket extends EventEmitter implements Socket {
  readonly writes: string[] = [];
  isDestroyed = false;
  private isWritable = false;

  constructor(readonly options: SocketOptions) {
    super();
  }

  setEncoding(): void {}

  write(data: string): void {
    this.writes.push(data);
    if (!this.isWritable) throw new Error(`Wrote ${JSON.stringify(data)} to a closed socket`);
  }

  destroy(): void {
    this.isDestroyed = true;
    this.isWritable = false;
  }

  acceptConnection(): void {
    this.isWritable = true;
    this.emit('connect');
  }

  receive(data: string): void {
    this.emit('data', data);
  }

  closeFromPeer(event: 'end' | 'error' | 'close'): void {
    this.isWritable = false;
    this.emit(event, new Error('Connection closed'));
  }
}
