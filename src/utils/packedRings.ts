import type { FlatRing } from '@/models/airspace';

// About a metre.
const STEPS_PER_DEGREE = 1e5;

/** As JSON, which a phone parses natively. Each corner is its steps from the one before. */
export function packRings(rings: FlatRing[]): string {
  const steps = (degrees = 0): number => Math.round(degrees * STEPS_PER_DEGREE);
  return JSON.stringify(
    rings.map((ring) => ring.map((degrees, at) => steps(degrees) - steps(ring[at - 2]))),
  );
}

export function unpackRings(text: string): FlatRing[] {
  const rings: FlatRing[] = JSON.parse(text);
  for (const ring of rings) {
    for (let at = 0, lon = 0, lat = 0; at < ring.length; at += 2) {
      ring[at] = (lon += ring[at]) / STEPS_PER_DEGREE;
      ring[at + 1] = (lat += ring[at + 1]) / STEPS_PER_DEGREE;
    }
  }
  return rings;
}
