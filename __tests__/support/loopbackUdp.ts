import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';
import { createUdpLink } from '@/native/links/udpLink';

export const LOOPBACK = '127.0.0.1';

export async function boundUdp() {
  const socket = createSocket('udp4').bind(0, LOOPBACK);
  await once(socket, 'listening');
  return socket;
}

/** The phone's UDP link on Node's sockets. Even its broadcasts go only to loopback. */
export const loopbackUdpLink = (create: () => Socket, isOnWifi = async () => true) =>
  createUdpLink({
    createSocket: create,
    localAddress: LOOPBACK,
    broadcastAddress: LOOPBACK,
    isOnWifi,
  });
