import { existsSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { createStreamDecoder } from '@/services/devices/streamDecoder';
import { realData } from './realData';

export const FISB_CAPTURES = [
  'tfr-dayton-2020',
  'tfr-indianapolis-2020',
  'indiana-2020',
  'chicago-2018',
  'michigan-2015-07',
  'michigan-2015-09',
  'philadelphia-2015',
  'copyleft/bayarea-2015',
  'copyleft/dallas-2012',
  'copyleft/lancaster-2021',
];

/** A file of the real device data, whether or not it is kept gzipped. */
export function deviceFile(name: string) {
  const path = realData('devices', name);
  return existsSync(path) ? readFileSync(path) : gunzipSync(readFileSync(`${path}.gz`));
}

export const linesOf = (name: string) => deviceFile(name).toString('latin1').trim().split(/\r?\n/);

export const jsonLinesOf = (name: string) =>
  linesOf(name)
    .filter((line) => line.startsWith('{'))
    .map((line) => JSON.parse(line));

/** The same numbers from 0 up to 1 for the same seed. */
export function seededRandom(seed: number) {
  return () => (seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0) / 2 ** 32;
}

/** Mostly small pieces, with some up to `longest`. */
export function raggedPieces(bytes: Uint8Array, longest: number, seed = 1) {
  const random = seededRandom(seed);
  const pieces = [];
  for (let at = 0; at < bytes.length;) {
    pieces.push(bytes.subarray(at, (at += Math.floor(longest ** random()))));
  }
  return pieces;
}

/** A decoder that notes all that it hears. Its clock follows the device's, as a recording needs. */
export function listeningDecoder(startAt = '2027-01-07T18:00:00Z') {
  const heard = {
    fixes: [],
    own: [],
    skies: [],
    traffic: [],
    weather: [],
    notams: [],
    cancelled: [],
    advisories: [],
    radar: [],
    lists: [],
  };
  const clock = { now: Date.parse(startAt) };
  const decoder = createStreamDecoder({
    now: () => clock.now,
    onTime: (at) => (clock.now = at),
    onFix: (fix) => heard.fixes.push(fix),
    onFixRevised: (fix) => heard.fixes.splice(-1, 1, fix),
    onSimulatedFix: (fix) => heard.fixes.push(fix),
    onOwnReport: (own) => heard.own.push(own),
    onSatellites: (sky) => heard.skies.push(sky),
    onTraffic: (traffic) => heard.traffic.push(traffic),
    onWeather: (report) => heard.weather.push(report),
    onNotam: (notam) => heard.notams.push(notam),
    onNotamCancelled: (id) => heard.cancelled.push(id),
    onAdvisory: (advisory) => heard.advisories.push(advisory),
    onAdvisoryCancelled: (id) => heard.cancelled.push(id),
    onRadar: (block) => heard.radar.push(block),
    onReportList: (list) => heard.lists.push(list),
  });
  return { decoder, heard, clock };
}

export function decodeAll(pieces: (Uint8Array | string)[], startAt?: string) {
  const { decoder, heard } = listeningDecoder(startAt);
  for (const piece of pieces)
    decoder.push(typeof piece === 'string' ? Buffer.from(piece, 'latin1') : piece);
  decoder.finish();
  return { ...heard, counts: decoder.counts() };
}
