import type { Constellation, Satellite } from '@/models/sky';
import { numberIn, type DecoderListener } from '../decoding';

/** Some receivers list their satellites only every tenth fix. */
export const SKY_LIFETIME_MS = 15_000;

const MAX_SERIES_PARTS = 16;

const BY_TALKER: Record<string, Constellation> = {
  GL: 'GLONASS',
  GA: 'Galileo',
  GB: 'BeiDou',
  BD: 'BeiDou',
  GQ: 'QZSS',
  QZ: 'QZSS',
  GI: 'NavIC',
};

/** By the system id that ends a newer GSA. */
const TALKERS = ['GN', 'GP', 'GL', 'GA', 'GB', 'GQ', 'GI'];

/** Under GP and GN the number tells the system. Each entry is the highest number of its block. */
const NUMBER_BLOCKS: [number, Constellation][] = [
  [32, 'GPS'],
  [64, 'SBAS'],
  [99, 'GLONASS'],
  [192, 'SBAS'],
  [200, 'QZSS'],
  [300, 'BeiDou'],
  [400, 'Galileo'],
];

type Sighted = Omit<Satellite, 'usedInFix'>;

function constellationOf(talker: string, number: number): Constellation {
  return BY_TALKER[talker] ?? NUMBER_BLOCKS.find(([last]) => number <= last)?.[1] ?? 'BeiDou';
}

function readSatellite(talker: string, fields: string[]): Sighted[] {
  const [number, elevationDeg, azimuthDeg, signal] = fields.map(numberIn);
  if (!number) return [];
  // Some receivers write zeros for a satellite that they hear but cannot place yet.
  const isPlaced = elevationDeg !== null && azimuthDeg !== null && (elevationDeg || azimuthDeg);
  const place = isPlaced ? { elevationDeg, azimuthDeg } : null;
  return [
    { constellation: constellationOf(talker, number), number, place, signalDbHz: signal || null },
  ];
}

/** GSV lists the satellites in view, one series for each system and signal. GSA lists those in use. */
export function createNmeaSky(
  listener: DecoderListener,
): Record<'GSV' | 'GSA', (fields: string[]) => void> {
  const inView = new Map<string, { list: Sighted[]; at: number }>();
  const inUse = new Map<string, { list: string[]; at: number }>();
  let gathered: Sighted[] = [];
  let awaited = '';

  function current<Item>(lists: Map<string, { list: Item[]; at: number }>): Item[] {
    lists.forEach(
      ({ at }, key) => Math.abs(listener.now() - at) > SKY_LIFETIME_MS && lists.delete(key),
    );
    return [...lists.values()].flatMap(({ list }) => list);
  }

  function report(): void {
    const used = new Set(current(inUse));
    const strongest = new Map<string, Satellite>();
    for (const satellite of current(inView)) {
      const name = satellite.constellation + satellite.number;
      const other = strongest.get(name);
      if (other && (other.signalDbHz ?? 0) >= (satellite.signalDbHz ?? 0)) continue;
      strongest.set(name, { ...satellite, usedInFix: used.has(name) });
    }
    listener.onSatellites?.([...strongest.values()]);
  }

  return {
    GSV(fields) {
      const talker = fields[0].slice(0, 2);
      const [parts, part] = [Number(fields[1]), Number(fields[2])];
      const signal = fields.length % 4 === 1 ? fields[fields.length - 1].slice(0, 1) : '';
      if (part === 1) gathered = [];
      // A series with a part missing would drop satellites from the plot for a moment.
      else if (awaited !== talker + part || part > MAX_SERIES_PARTS) return;
      awaited = talker + (part + 1);
      for (let at = 4; at + 4 <= fields.length; at += 4) {
        gathered.push(...readSatellite(talker, fields.slice(at, at + 4)));
      }
      if (part !== parts) return;
      inView.set(talker + signal, { list: gathered, at: listener.now() });
      report();
    },
    GSA(fields) {
      const talker = (fields[18] && TALKERS[Number(fields[18])]) || fields[0].slice(0, 2);
      if (fields[2] === '1' && talker === 'GN') inUse.clear();
      const numbers = fields[2] === '1' ? [] : fields.slice(3, 15).map(Number).filter(Boolean);
      if (numbers.length === 0 && talker === 'GN') return;
      const system = constellationOf(talker, numbers[0] ?? 1).replace('SBAS', 'GPS');
      const list = numbers.map((number) => constellationOf(talker, number) + number);
      inUse.set(system, { list, at: listener.now() });
    },
  };
}
