import { formatScaleAddress, type ScaleAddress } from '@/domain/scale';
import type {
  DiscoveryEvent,
  FoundScale,
  ScaleEvent,
  ScaleLink,
  Unsubscribe,
  ZeroResult,
} from '@/services/scale-link';

import { AddressRegistry } from './address-registry';
import { ConnectQueue } from './connect-queue';
import { browseScales, type CreateZeroconf } from './scale-browser';
import { ScaleConnection } from './scale-connection';
import type { CreateSocket } from './socket';

interface Subscription {
  listeners: Set<(event: ScaleEvent) => void>;
  /** Absent while the scale has no known address. */
  connection?: ScaleConnection;
}

/** The production link: one TCP connection per subscribed scale, and discovery by mDNS. */
export class TcpScaleLink implements ScaleLink {
  private readonly registry = new AddressRegistry((scaleId) => this.restartConnection(scaleId));
  private readonly subscriptions = new Map<string, Subscription>();
  private readonly discoveryListeners = new Set<(event: DiscoveryEvent) => void>();
  /** Scales that gave their serial number at an address that was registered for another. */
  private readonly identifiedScales = new Map<string, FoundScale>();
  private readonly connectQueue: ConnectQueue;

  constructor(
    createSocket: CreateSocket,
    private readonly createZeroconf: CreateZeroconf,
  ) {
    this.connectQueue = new ConnectQueue(createSocket);
  }

  discover(listener: (event: DiscoveryEvent) => void): Unsubscribe {
    const idsByServiceName = new Map<string, string>();
    this.discoveryListeners.add(listener);
    for (const scale of this.identifiedScales.values()) {
      if (this.registry.findScaleId(scale) === scale.id) listener({ type: 'found', scale });
    }
    const stopBrowsing = browseScales(this.createZeroconf, {
      onAnnouncement: (serviceName, announcement) => {
        const id = announcement.serialNumber ?? this.getScaleIdAt(announcement);
        const protocol = announcement.protocol ?? this.registry.getAddress(id)?.protocol ?? null;
        const scale = { ...announcement, id, protocol };
        idsByServiceName.set(serviceName, id);
        this.registerFoundScale(scale);
        listener({ type: 'found', scale });
      },
      onRemoval: (serviceName) => {
        const scaleId = idsByServiceName.get(serviceName);
        if (scaleId !== undefined) listener({ type: 'removed', scaleId });
      },
      onPermission: (state) => listener({ type: 'permission', state }),
    });
    return () => {
      this.discoveryListeners.delete(listener);
      stopBrowsing();
    };
  }

  subscribe(scaleId: string, listener: (event: ScaleEvent) => void): Unsubscribe {
    const subscription = this.subscriptions.get(scaleId) ?? { listeners: new Set() };
    this.subscriptions.set(scaleId, subscription);
    subscription.listeners.add(listener);
    if (!subscription.connection) this.restartConnection(scaleId);
    return () => {
      if (!subscription.listeners.delete(listener) || subscription.listeners.size > 0) return;
      this.subscriptions.delete(scaleId);
      subscription.connection?.stop();
    };
  }

  async zero(scaleId: string): Promise<ZeroResult> {
    return this.subscriptions.get(scaleId)?.connection?.zero() ?? 'refused';
  }

  addScale({ id, ...address }: ScaleAddress & { id?: string }): string {
    if (id !== undefined) {
      this.registerRememberedScale(id, address);
      return id;
    }
    const scaleId = this.getScaleIdAt(address);
    // A scale that has identified itself keeps the protocol in which it did so.
    const isIdentified = scaleId !== formatScaleAddress(address);
    if (!isIdentified || address.protocol !== null) this.registry.setAddress(scaleId, address);
    return scaleId;
  }

  private getScaleIdAt(address: ScaleAddress): string {
    return this.registry.findScaleId(address) ?? formatScaleAddress(address);
  }

  private registerRememberedScale(scaleId: string, address: ScaleAddress): void {
    const knownAddress = this.registry.getAddress(scaleId);
    if (knownAddress) {
      // An announcement may lack the protocol that the user once picked.
      const protocol = knownAddress.protocol ?? address.protocol;
      this.registry.setAddress(scaleId, { ...knownAddress, protocol });
    } else if (this.registry.findScaleId(address) === undefined) {
      this.registry.setAddress(scaleId, address);
    }
  }

  private registerFoundScale(scale: FoundScale): void {
    const previousId = this.registry.findScaleId(scale);
    this.registry.setAddress(scale.id, scale);
    if (previousId !== undefined && previousId !== scale.id) {
      this.emitDiscoveryEvent({ type: 'removed', scaleId: previousId });
    }
  }

  private restartConnection(scaleId: string): void {
    const subscription = this.subscriptions.get(scaleId);
    if (!subscription) return;
    subscription.connection?.stop();
    const address = this.registry.getAddress(scaleId);
    subscription.connection =
      address &&
      new ScaleConnection(address, this.connectQueue, {
        onEvent: (event) => subscription.listeners.forEach((listener) => listener(event)),
        onSerialNumber: (serialNumber) => {
          if (serialNumber !== scaleId) this.reregisterFoundScale(address, serialNumber);
        },
      });
  }

  /** An address that answers with another serial number is another scale. */
  private reregisterFoundScale(address: ScaleAddress, serialNumber: string): void {
    const scale = { ...address, id: serialNumber, name: serialNumber, serialNumber };
    this.identifiedScales.set(scale.id, scale);
    this.registerFoundScale(scale);
    this.emitDiscoveryEvent({ type: 'found', scale });
  }

  private emitDiscoveryEvent(event: DiscoveryEvent): void {
    this.discoveryListeners.forEach((listener) => listener(event));
  }
}
