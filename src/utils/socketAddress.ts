const MAX_PORT = 65_535;
const MAX_PORTS = 4;
const MAX_LENGTH = 260;

const IP_ADDRESS = /^\d{1,3}(\.\d{1,3}){3}$/;
const HOST_NAME = /^(?=.*[a-z])[a-z\d-]+(\.[a-z\d-]+)*$/;

/** With a host it has one port, to connect or send to. Without, its ports are listened on. */
export interface SocketAddress {
  host: string | null;
  ports: number[];
}

function parsePort(word: string): number {
  const port = /^\d+$/.test(word) ? Number(word) : 0;
  if (port < 1 || port > MAX_PORT) throw new Error('A port is a number from 1 to 65535');
  return port;
}

function parseHost(word: string): string {
  if (HOST_NAME.test(word)) return word;
  // As numbers, since a system would read 010 as octal.
  const octets = word.split('.').map(Number);
  if (IP_ADDRESS.test(word) && octets.every((octet) => octet <= 255)) return octets.join('.');
  throw new Error(`“${word}” is not an IP address or a host name`);
}

/** Reads an address as people type it. What it throws is fit to show. */
export function parseSocketAddress(text: string): SocketAddress {
  if (text.length > MAX_LENGTH) throw new Error('That is too long to be an address');
  const words = text
    .toLowerCase()
    .split(/[\s,;:/]+/)
    .filter((word) => !['', 'udp', 'tcp', 'port', 'ports'].includes(word));
  const host = words.length > 0 && !/^\d+$/.test(words[0]) ? parseHost(words.shift()!) : null;
  const ports = [...new Set(words.map(parsePort))];
  if (host !== null && ports.length > 1) throw new Error('Give one port after the address');
  if (ports.length > MAX_PORTS) throw new Error(`Give at most ${MAX_PORTS} ports`);
  return { host, ports };
}

export function formatSocketAddress({ host, ports }: SocketAddress): string {
  return host === null ? ports.join(', ') : `${host}:${ports[0]}`;
}
