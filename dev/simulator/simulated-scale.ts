import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';

import type { ScaleProtocolId } from '@/domain/scale';
import { LineSplitter } from '@/domain/scale-protocols/line-splitter';

import { INDICATORS } from './indicators';
import { LoadCell, type LoadCellState } from './load-cell';

export const LOOPBACK_HOST = '127.0.0.1';

export interface SimulatedScaleOptions extends Partial<LoadCellState> {
  protocol: ScaleProtocolId;
  load: number;
  host?: string;
  /** Defaults to any free port. */
  port?: number;
  streamIntervalMs?: number;
}

/** A weight indicator on a TCP port. Like a serial bridge, it serves one client at a time. */
export class SimulatedScale {
  readonly protocol: ScaleProtocolId;
  readonly host: string;
  readonly loadCell: LoadCell;
  port: number;
  /** Keeps the socket open and sends nothing. */
  isSilent = false;
  private client: Socket | undefined;
  private readonly streamIntervalMs: number;
  private readonly server = createServer({ noDelay: true }, (socket) => this.serveClient(socket));

  constructor(options: SimulatedScaleOptions) {
    const { protocol, load, host, port, streamIntervalMs, ...state } = options;
    this.protocol = protocol;
    this.host = host ?? LOOPBACK_HOST;
    this.port = port ?? 0;
    this.streamIntervalMs = streamIntervalMs ?? 200;
    this.loadCell = new LoadCell(
      {
        serialNumber: null,
        unit: 'lb',
        noise: 0,
        settlingMs: 0,
        range: 'normal',
        isNet: false,
        refusesZero: false,
        ...state,
      },
      load,
    );
  }

  get hasClient(): boolean {
    return this.client !== undefined;
  }

  /** Listens on the same port again after `stop`. */
  async start(): Promise<void> {
    if (this.server.listening) return;
    await once(this.server.listen(this.port, this.host), 'listening');
    this.port = (this.server.address() as AddressInfo).port;
  }

  async stop(): Promise<void> {
    if (!this.server.listening) return;
    this.client?.destroy();
    await once(this.server.close(), 'close');
  }

  resetConnection(): void {
    this.client?.resetAndDestroy();
  }

  /** Sends latin1 `data` as it is, even when the scale is silent. */
  sendRaw(data: string): void {
    if (this.client?.writable) this.client.write(data, 'latin1');
  }

  private send(data: string): void {
    if (!this.isSilent) this.sendRaw(data);
  }

  private serveClient(socket: Socket): void {
    socket.on('error', () => socket.destroy());
    if (this.client?.writable) {
      socket.destroy();
      return;
    }
    this.client = socket;
    const indicator = INDICATORS[this.protocol];
    const respond = indicator.createResponder?.(this.loadCell);
    const splitter = new LineSplitter();
    const streamFrame = (): void => this.send(indicator.encodeFrame(this.loadCell.readDisplay()));
    const streamTimer = respond ? undefined : setInterval(streamFrame, this.streamIntervalMs);
    socket.setEncoding('latin1');
    socket.on('data', (data: string) => {
      if (respond) splitter.push(data).forEach((request) => this.send(respond(request)));
    });
    socket.on('close', () => {
      clearInterval(streamTimer);
      if (this.client === socket) this.client = undefined;
    });
  }
}
