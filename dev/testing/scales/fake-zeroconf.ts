import { EventEmitter } from 'node:events';

import type { ScanOptions, Service, ZeroconfEvents } from 'react-native-zeroconf';

import type { PermissionState } from '@/services/scale-link';

/** The part of react-native-zeroconf that the link uses. It sends no multicast. */
export class FakeZeroconf extends EventEmitter {
  scanOptions: ScanOptions | null = null;
  hasDeviceListeners = true;

  /** Each scan resolves `services` at once. */
  constructor(
    private readonly services: readonly Service[] = [],
    private readonly permission: Promise<PermissionState> = Promise.resolve('granted'),
  ) {
    super();
  }

  subscribe<Name extends keyof ZeroconfEvents>(
    event: Name,
    listener: ZeroconfEvents[Name],
  ): () => void {
    this.on(event, listener);
    return () => this.off(event, listener);
  }

  scan(options?: ScanOptions | string): void {
    this.scanOptions = typeof options === 'object' ? options : {};
    this.services.forEach((service) => this.emit('resolved', service));
  }

  stop(): void {
    this.scanOptions = null;
  }

  checkLocalNetworkAccess(): Promise<PermissionState> {
    return this.permission;
  }

  removeDeviceListeners(): void {
    this.hasDeviceListeners = false;
  }
}

export function buildService(overrides: Partial<Service> = {}): Service {
  return {
    name: 'Platform A',
    fullName: 'Platform A._aplomb-scale._tcp.local.',
    host: 'platform-a.local.',
    port: 10001,
    addresses: ['127.0.0.1'],
    ipv4: ['127.0.0.1'],
    ipv6: [],
    txt: { serial: '24-0117', protocol: 'sma' },
    ...overrides,
  };
}
