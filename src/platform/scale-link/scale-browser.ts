import type Zeroconf from 'react-native-zeroconf';
import type { Service, ZeroconfError } from 'react-native-zeroconf';

import { SCALE_PROTOCOLS } from '@/domain/scale';
import { MAX_LINE_LENGTH, normalizeLine } from '@/domain/text';
import type { FoundScale, PermissionState, Unsubscribe } from '@/services/scale-link';

export const SERVICE_TYPE = 'aplomb-scale';
/** The iOS permission check announces a service of its own under the app's type. */
const PERMISSION_CHECK_PREFIX = 'rnzeroconf-';
const DENIAL_CODES: Partial<Record<ZeroconfError['domain'], number>> = {
  DNSSD: -65570,
  NsdManager: 7,
};

export type CreateZeroconf = () => Pick<
  Zeroconf,
  'subscribe' | 'scan' | 'stop' | 'checkLocalNetworkAccess' | 'removeDeviceListeners'
>;

type Announcement = Omit<FoundScale, 'id'>;

interface BrowserListener {
  /** Can repeat for one `serviceName`. */
  onAnnouncement(serviceName: string, announcement: Announcement): void;
  onRemoval(serviceName: string): void;
  onPermission(state: PermissionState): void;
}

function cleanText(text: string): string {
  return normalizeLine(text).slice(0, MAX_LINE_LENGTH);
}

function parseAnnouncement({ name, ipv4: [host], port, txt }: Service): Announcement | null {
  if (host === undefined || name.startsWith(PERMISSION_CHECK_PREFIX)) return null;
  // "mt-sics", "MT-SICS" and "mtSics" all name one protocol.
  const protocolName = (txt.protocol ?? '').replace(/[^a-z]/gi, '').toLowerCase();
  return {
    name: cleanText(name),
    serialNumber: cleanText(txt.serial ?? '') || null,
    host,
    port,
    protocol: SCALE_PROTOCOLS.find((id) => id.toLowerCase() === protocolName) ?? null,
  };
}

/** Runs one mDNS scan, on an instance of its own, and checks the local network permission. */
export function browseScales(
  createZeroconf: CreateZeroconf,
  listener: BrowserListener,
): Unsubscribe {
  const zeroconf = createZeroconf();
  let isStopped = false;
  let isDenied = false;
  const reportPermission = (state: PermissionState): void => {
    // An inconclusive check does not withdraw the scan's own refusal.
    if (isStopped || (isDenied && state === 'unknown')) return;
    isDenied = state === 'denied';
    listener.onPermission(state);
  };
  const subscriptions = [
    zeroconf.subscribe('resolved', (service) => {
      const announcement = parseAnnouncement(service);
      if (announcement) listener.onAnnouncement(service.name, announcement);
    }),
    zeroconf.subscribe('remove', (serviceName) => listener.onRemoval(serviceName)),
    // Any other error leaves the scan without results, which the screen already explains.
    zeroconf.subscribe('error', ({ domain, code }) => {
      if (code !== undefined && DENIAL_CODES[domain] === code) reportPermission('denied');
    }),
  ];
  zeroconf.scan({ type: SERVICE_TYPE, protocol: 'tcp', domain: 'local.' });
  zeroconf
    .checkLocalNetworkAccess({ type: SERVICE_TYPE })
    .then(reportPermission, () => reportPermission('unknown'));
  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    zeroconf.stop();
    zeroconf.removeDeviceListeners();
  };
}
