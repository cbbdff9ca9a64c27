import type { ScaleAddress } from '@/domain/scale';
import { PROTOCOLS_BY_ID } from '@/domain/scale-protocols/protocols';
import type { ScaleFrame } from '@/domain/scale-protocols/scale-protocol';
import type { ScaleEvent, Unsubscribe, ZeroResult } from '@/services/scale-link';

import type { ConnectQueue } from './connect-queue';
import { ScaleSession } from './scale-session';
import type { Socket } from './socket';

const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 4000;

interface ConnectionListener {
  onEvent(event: ScaleEvent): void;
  onSerialNumber(serialNumber: string): void;
}

/** Keeps one session open to one address, reconnecting with backoff, until it is stopped. */
export class ScaleConnection {
  private session: ScaleSession | undefined;
  private cancelAttempt: Unsubscribe | undefined;
  private failureCount = 0;
  private isStopped = false;

  constructor(
    readonly address: ScaleAddress,
    private readonly connectQueue: ConnectQueue,
    private readonly listener: ConnectionListener,
  ) {
    this.connect();
  }

  async zero(): Promise<ZeroResult> {
    return this.session?.zero() ?? 'refused';
  }

  stop(): void {
    this.isStopped = true;
    this.cancelAttempt?.();
    this.session?.close();
  }

  private connect(): void {
    this.cancelAttempt = this.connectQueue.enqueue({
      host: this.address.host,
      port: this.address.port,
      failureCount: this.failureCount,
      onResult: (socket) => (socket ? this.startSession(socket) : this.handleDisconnection()),
    });
  }

  private startSession(socket: Socket): void {
    const { protocol } = this.address;
    this.session = new ScaleSession(socket, protocol && PROTOCOLS_BY_ID[protocol], {
      onSerialNumber: (serialNumber) => this.listener.onSerialNumber(serialNumber),
      onFrame: (frame) => this.handleFrame(frame),
      onClose: () => this.handleDisconnection(),
    });
    this.listener.onEvent({ type: 'connection', state: 'connected' });
  }

  private handleFrame(frame: ScaleFrame): void {
    if (frame.status === 'error') return;
    // Reset by a frame, not by the connection: a busy bridge accepts a client and then drops it.
    this.failureCount = 0;
    if (frame.status !== 'ok') return this.listener.onEvent({ type: frame.status });
    const { weight, unit, isStable, mode } = frame;
    this.listener.onEvent({ type: 'sample', sample: { weight, unit, isStable, mode } });
  }

  private handleDisconnection(): void {
    this.session = undefined;
    if (!this.isStopped) {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
      const timer = setTimeout(() => this.connect(), delayMs);
      this.cancelAttempt = () => clearTimeout(timer);
      this.failureCount += 1;
    }
    this.listener.onEvent({ type: 'connection', state: 'disconnected' });
  }
}
