import { parseScaleFrame } from '@/domain/scale-protocols/parse-scale-frame';
import type { ScaleFrame, ScaleProtocol } from '@/domain/scale-protocols/scale-protocol';
import type { ZeroResult } from '@/services/scale-link';

import { LineSocket } from './line-socket';
import type { Socket } from './socket';

const POLL_INTERVAL_MS = 200;
const REPLY_TIMEOUT_MS = 1000;
/** An indicator waits for the load to settle before it answers a zero. */
const ZERO_TIMEOUT_MS = 5000;
/** Android reports no read errors, so silence is the only sign of a dead connection. */
const SILENCE_TIMEOUT_MS = 3000;
const MAX_SERIAL_NUMBER_REQUESTS = 12;

type Commands = NonNullable<ScaleProtocol['commands']>;
type Timer = ReturnType<typeof setTimeout>;

interface SessionListener {
  /** Precedes the first frame when the device answers in time. */
  onSerialNumber(serialNumber: string): void;
  onFrame(frame: ScaleFrame): void;
  onClose(): void;
}

/** The conversation on one open socket. With a null protocol it only listens. */
export class ScaleSession {
  private readonly socket: LineSocket;
  private isClosed = false;
  private isIdentified: boolean;
  private lastRequest: Promise<unknown> = Promise.resolve();
  /** Takes each line while a request is pending, and null when the socket closes. */
  private handleReply: ((line: string | null) => void) | undefined;
  private pollTimer: Timer | undefined;
  private silenceTimer: Timer | undefined;

  constructor(
    socket: Socket,
    private readonly protocol: ScaleProtocol | null,
    private readonly listener: SessionListener,
  ) {
    this.socket = new LineSocket(socket, {
      onLine: (line) => this.handleLine(line),
      onClose: () => this.handleClose(),
    });
    this.isIdentified = !protocol?.commands;
    this.restartSilenceTimer(SILENCE_TIMEOUT_MS);
    if (protocol?.commands) void this.identifyAndPoll(protocol.commands);
  }

  async zero(): Promise<ZeroResult> {
    const commands = this.protocol?.commands;
    if (!commands) return 'unsupported';
    if (!this.isIdentified) return 'refused';
    const { zeroRequest, parseZeroReply } = commands;
    return (await this.sendRequest(zeroRequest, parseZeroReply, ZERO_TIMEOUT_MS)) ?? 'refused';
  }

  close(): void {
    this.socket.close();
  }

  private async identifyAndPoll(commands: Commands): Promise<void> {
    let request = commands.serialNumberRequest;
    for (let count = 0; count < MAX_SERIAL_NUMBER_REQUESTS; count += 1) {
      const reply = await this.sendRequest(request, commands.parseSerialNumberReply);
      if (reply === null || 'serialNumber' in reply) break;
      request = reply.nextRequest;
    }
    this.isIdentified = true;
    void this.pollWeight(commands);
  }

  private async pollWeight(commands: Commands): Promise<void> {
    if (this.isClosed) return;
    const intervalEnd = new Promise((resolve) => {
      this.pollTimer = setTimeout(resolve, POLL_INTERVAL_MS);
    });
    await this.sendRequest(commands.weightRequest, (line) => line);
    await intervalEnd;
    void this.pollWeight(commands);
  }

  /** Sends one request at a time. Resolves with null after a timeout or a close. */
  private sendRequest<Reply>(
    request: string,
    parseReply: (line: string) => Reply | null,
    timeoutMs = REPLY_TIMEOUT_MS,
  ): Promise<Reply | null> {
    const writeRequest = (resolve: (reply: Reply | null) => void): void => {
      if (this.isClosed) return resolve(null);
      const timer = setTimeout(() => this.handleReply?.(null), timeoutMs);
      this.handleReply = (line) => {
        const reply = line === null ? null : parseReply(line);
        if (line !== null && reply === null) return;
        clearTimeout(timer);
        this.handleReply = undefined;
        resolve(reply);
      };
      if (timeoutMs > SILENCE_TIMEOUT_MS) this.restartSilenceTimer(timeoutMs);
      this.socket.write(request);
    };
    const reply = this.lastRequest.then(() => new Promise(writeRequest));
    this.lastRequest = reply;
    return reply;
  }

  private handleLine(line: string): void {
    this.restartSilenceTimer(SILENCE_TIMEOUT_MS);
    const frame = parseScaleFrame(line);
    // Another kind of device has taken the address: its weight is not ours, and our commands could
    // tare or reset it.
    if (frame.status !== 'error' && this.protocol?.parseFrame(line) === null) return this.close();
    const identity = this.protocol?.commands?.parseSerialNumberReply(line);
    if (identity && 'serialNumber' in identity && identity.serialNumber !== null) {
      this.listener.onSerialNumber(identity.serialNumber);
    }
    if (this.isIdentified && !this.isClosed) this.listener.onFrame(frame);
    this.handleReply?.(line);
  }

  private handleClose(): void {
    this.isClosed = true;
    clearTimeout(this.pollTimer);
    clearTimeout(this.silenceTimer);
    this.handleReply?.(null);
    this.listener.onClose();
  }

  private restartSilenceTimer(timeoutMs: number): void {
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(() => this.close(), timeoutMs);
  }
}
