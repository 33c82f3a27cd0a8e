import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { RouteHandlerMethod } from 'fastify';
import { RADAR_EXPIRED_MS } from '@/constants/radar';
import { SECOND_MS } from '@/constants/units';
import type { RadarFrame, RadarSquare } from '@/models/radar';
import type { Feed } from '../feeds/feed';

export const PIECE_PATH = '/radar/:observedAt/:size/:west/:south';

const HEADERS = {
  'content-type': 'application/json; charset=utf-8',
  'cache-control': `public, max-age=${RADAR_EXPIRED_MS / SECOND_MS}, immutable`,
  vary: 'accept-encoding',
};

/** A piece's address names its frame, so it never changes and any cache may keep it. */
export function pieceRoute(feed: Feed<RadarFrame>): RouteHandlerMethod {
  const gzipped = new WeakMap<RadarSquare[], Promise<Buffer>>();
  return ({ params, headers }, reply) => {
    const { observedAt, size, west, south } = params as Record<string, string>;
    const frame = feed.snapshot().items.find((held) => held.observedAt === observedAt);
    const piece = frame?.pieces[`${size}/${west}/${south}`];
    if (!piece) {
      reply.code(404).header('cache-control', 'no-store');
      return { message: frame ? 'The mosaic has no such piece' : '/radar lists no such frame' };
    }
    reply.headers(HEADERS);
    if (!headers['accept-encoding']?.includes('gzip')) return JSON.stringify(piece);
    if (!gzipped.has(piece)) gzipped.set(piece, promisify(gzip)(JSON.stringify(piece)));
    reply.header('content-encoding', 'gzip');
    return gzipped.get(piece);
  };
}
