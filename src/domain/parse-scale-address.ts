import { normalizeLine } from './text';

type ParsedAddress =
  | { ok: true; host: string; port: number }
  | { ok: false; field: 'host'; error: 'missingHost' | 'invalidHost' }
  | { ok: false; field: 'port'; error: 'missingPort' | 'invalidPort' | 'conflictingPorts' };

const MAX_HOST_LENGTH = 253;
const MAX_PORT = 65535;
const HOST_NAME_PATTERN = /^(?:[a-z\d](?:[a-z\d-]*[a-z\d])?\.)*[a-z](?:[a-z\d-]*[a-z\d])?$/;

function parseHost(text: string): string | null {
  if (text.length > MAX_HOST_LENGTH) return null;
  if (HOST_NAME_PATTERN.test(text)) return text;
  // Indicators pad octets with zeros, which a resolver would read as octal.
  const octets = text.split(/ ?[.,] ?/);
  const isIpv4 =
    octets.length === 4 && octets.every((octet) => /^\d{1,3}$/.test(octet) && Number(octet) <= 255);
  return isIpv4 ? octets.map(Number).join('.') : null;
}

function parsePort(text: string): number | null {
  const port = /^\d{1,5}$/.test(text) ? Number(text) : 0;
  return port >= 1 && port <= MAX_PORT ? port : null;
}

/** `hostText` is an IPv4 address or a host name, and may be pasted with a scheme and a port. */
export function parseScaleAddress(hostText: string, portText: string): ParsedAddress {
  const authority = normalizeLine(hostText)
    .toLowerCase()
    .replace(/^[a-z]+:\/\/|\/$/g, '');
  if (authority === '') return { ok: false, field: 'host', error: 'missingHost' };
  const [hostPart = '', pastedPort, ...extraParts] = authority.split(/ ?: ?/);
  const host = extraParts.length === 0 ? parseHost(hostPart) : null;
  if (host === null) return { ok: false, field: 'host', error: 'invalidHost' };

  const portTexts = [pastedPort ?? '', normalizeLine(portText)].filter((text) => text !== '');
  const [port, otherPort = port] = portTexts.map(parsePort);
  if (port === undefined) return { ok: false, field: 'port', error: 'missingPort' };
  if (port === null || otherPort === null)
    return { ok: false, field: 'port', error: 'invalidPort' };
  if (port !== otherPort) return { ok: false, field: 'port', error: 'conflictingPorts' };
  return { ok: true, host, port };
}
