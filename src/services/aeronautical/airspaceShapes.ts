import { AIRSPACE_KINDS, type AirspaceKind, type OutlinedVolume } from '@/models/airspace';
import type { Bounds, Point } from '@/models/geo';
import { mercator } from '@/utils/mercator';
import type { AirspaceService } from '../airspace/airspaceService';

/** The zooms from which a kind is outlined, and labelled. */
const AIRSPACE_ZOOMS: Record<AirspaceKind, { outline: number; label: number }> = {
  prohibited: { outline: 5, label: 7 },
  restricted: { outline: 5, label: 7 },
  specialRules: { outline: 5, label: 7 },
  classB: { outline: 4, label: 7.5 },
  classC: { outline: 5, label: 8 },
  classD: { outline: 7, label: 9 },
  moa: { outline: 5, label: 7 },
  warning: { outline: 5, label: 7 },
  danger: { outline: 5, label: 7 },
  alert: { outline: 6, label: 7.5 },
  classE: { outline: 8, label: 10 },
  modeC: { outline: 6, label: 8 },
};

/** The volumes to draw or label at a zoom. None where the database has none; rejects if it fails. */
export async function volumesAt(
  airspace: Pick<AirspaceService, 'store' | 'within'>,
  bounds: Bounds,
  zoom: number,
  purpose: 'outline' | 'label',
): Promise<OutlinedVolume[]> {
  const kinds = AIRSPACE_KINDS.filter((kind) => AIRSPACE_ZOOMS[kind][purpose] <= zoom);
  if (kinds.length === 0) return [];
  // Up to here the coarse outlines are within a point of the fine.
  const volumes = await airspace.within(bounds, { kinds, isCoarse: zoom < 8 });
  if (!volumes && airspace.store.getState().status === 'unreadable') {
    throw new Error('The airspace could not be read');
  }
  return volumes ?? [];
}

const projected = new WeakMap<OutlinedVolume, Point[][]>();

/** On the Mercator square. */
export function ringsOnPlane(volume: OutlinedVolume): Point[][] {
  const rings =
    projected.get(volume) ??
    volume.rings.map((ring) => {
      const corners: Point[] = [];
      for (let at = 0; at < ring.length; at += 2) {
        const [lon, lat] = [ring[at], ring[at + 1]];
        const [east, up] = [(ring[at + 2] ?? lon) - lon, (ring[at + 3] ?? lat) - lat];
        // An edge is straight in degrees, so a long slanting one bends on the Mercator square.
        const steps = Math.max(1, Math.ceil(10 * Math.sqrt(Math.abs(east * up))));
        for (let step = 0; step < steps; step++) {
          const share = step / steps;
          corners.push(mercator.toPlane({ lat: lat + share * up, lon: lon + share * east }));
        }
      }
      return corners;
    });
  projected.set(volume, rings);
  return rings;
}
