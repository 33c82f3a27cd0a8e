import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@/constants/units';
import type { TrackPoint } from '@/models/flights';
import type { Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { isRealPlace } from '@/utils/isRealPlace';

// The format is in docs/flights.md. The header is "ITRK" and the version, in a record's length.
const RECORD_BYTES = 16;
const HEADER = Uint8Array.of(0x49, 0x54, 0x52, 0x4b, 1, ...Array<number>(11).fill(0));
const PER_DEGREE = 1e7;
const NO_ALTITUDE = -(2 ** 31);

const SAVE_MS = 5 * SECOND_MS;

export interface TrackFiles {
  /** `failing` while some points would be lost if the app closed. */
  saving: Readable<{ failing: boolean }>;
  /** Up to the first damaged point. Rejects if the file is missing or is no track. */
  read(id: number): Promise<TrackPoint[]>;
  /** Has what is new in the track written within a few seconds, and tried again until it is. */
  save(id: number, track: TrackPoint[]): void;
  remove(id: number): Promise<void>;
}

const nameOf = (id: number): string => `flight-${id}.track`;

function encode(points: TrackPoint[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(points.length * RECORD_BYTES));
  points.forEach(({ at, lat, lon, altitudeFt }, index) => {
    const start = index * RECORD_BYTES;
    view.setUint32(start, at / SECOND_MS, true);
    view.setInt32(start + 4, Math.round(lat * PER_DEGREE), true);
    view.setInt32(start + 8, Math.round(lon * PER_DEGREE), true);
    view.setInt32(start + 12, Math.round(altitudeFt ?? NO_ALTITUDE), true);
  });
  return new Uint8Array(view.buffer);
}

function decode(bytes: Uint8Array): TrackPoint[] {
  if (HEADER.some((byte, index) => bytes[index] !== byte)) throw new Error('This is not a track');
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const points: TrackPoint[] = [];
  for (let start = RECORD_BYTES; start + RECORD_BYTES <= bytes.length; start += RECORD_BYTES) {
    const lat = view.getInt32(start + 4, true) / PER_DEGREE;
    const lon = view.getInt32(start + 8, true) / PER_DEGREE;
    if (!isRealPlace(lat, lon)) break;
    const feet = view.getInt32(start + 12, true);
    const at = view.getUint32(start, true) * SECOND_MS;
    points.push({ at, lat, lon, altitudeFt: feet === NO_ALTITUDE ? null : feet });
  }
  return points;
}

export function createTrackFiles({ clock, files }: Pick<Ports, 'clock' | 'files'>): TrackFiles {
  const saving = createStore(() => ({ failing: false }));
  const unsaved = new Map<number, TrackPoint[]>();
  const savedCounts = new WeakMap<TrackPoint[], number>();
  let lastJob: Promise<unknown> = Promise.resolve();

  /** One at a time, so that no write can bring a removed file back. */
  function inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = lastJob.then(job, job);
    lastJob = result;
    return result;
  }

  async function write([id, track]: [number, TrackPoint[]]): Promise<void> {
    const [from, to] = [savedCounts.get(track) ?? 0, track.length];
    const file = await files.openToWrite(nameOf(id));
    try {
      if (from === 0) await file.write(0, HEADER);
      await file.write((from + 1) * RECORD_BYTES, encode(track.slice(from, to)));
    } finally {
      await file.close();
    }
    savedCounts.set(track, to);
    if (track.length === to && unsaved.get(id) === track) unsaved.delete(id);
  }

  async function writeAll(): Promise<void> {
    const results = await Promise.allSettled([...unsaved].map(write));
    const failing = results.some(({ status }) => status === 'rejected');
    if (failing !== saving.getState().failing) saving.setState({ failing });
  }

  async function readFile(id: number): Promise<TrackPoint[]> {
    const size = (await files.sizeOf(nameOf(id))) ?? 0;
    const file = await files.openToRead(nameOf(id));
    const track = decode(await file.read(0, size).finally(() => file.close()));
    savedCounts.set(track, track.length);
    return track;
  }

  clock.every(SAVE_MS, () => void inTurn(writeAll));

  return {
    saving,
    read: (id) => inTurn(async () => unsaved.get(id) ?? readFile(id)),
    save: (id, track) => void unsaved.set(id, track),
    remove(id) {
      unsaved.delete(id);
      return inTurn(() => files.remove(nameOf(id)));
    },
  };
}
