import { createConnection, type Socket } from 'node:net';

import type { Service } from 'react-native-zeroconf';

import { TcpScaleLink } from '@/platform/scale-link/tcp-scale-link';

import { createFakeScale } from '../../fake-scales';
import { SimulatedScale, type SimulatedScaleOptions } from '../../simulator/simulated-scale';
import { buildService, FakeZeroconf } from './fake-zeroconf';

/** The production link with Node's `net` injected, and simulated scales on loopback. */
export class LoopbackNetwork {
  readonly sockets: Socket[] = [];
  readonly link = new TcpScaleLink(
    ({ host, port }) => {
      const socket = createConnection({ host, port });
      this.sockets.push(socket);
      return socket;
    },
    () => new FakeZeroconf(this.services),
  );
  private readonly scales: SimulatedScale[] = [];
  private readonly services: Service[] = [];

  async startScale(options: SimulatedScaleOptions): Promise<SimulatedScale> {
    const scale = new SimulatedScale(options);
    this.scales.push(scale);
    await scale.start();
    return scale;
  }

  /** Starts the next of "Platform A", "Platform B", … and lets discovery find it. */
  async startAnnouncedScale(options: SimulatedScaleOptions): Promise<SimulatedScale> {
    const { id: serial, name } = createFakeScale(this.services.length);
    const scale = await this.startScale({ ...options, serialNumber: serial });
    const { port, protocol } = scale;
    this.services.push(buildService({ name, port, txt: { serial, protocol } }));
    return scale;
  }

  async stopScales(): Promise<void> {
    await Promise.all(this.scales.map((scale) => scale.stop()));
  }
}
