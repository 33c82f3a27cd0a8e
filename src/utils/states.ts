import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { LatLon, LonLatRing } from '@/models/geo';
import { ringContains } from './bounds';

type Atlas = Topology<{ states: GeometryCollection<{ name: string }> }>;

/** By the Census Bureau's outline at 1:10 million, so it can be wrong within a mile of a border. */
export function stateContains(name: string, place: LatLon): boolean {
  // Unpacked at first use, not at launch.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const atlas: Atlas = require('us-atlas/states-10m.json');
  const { states } = atlas.objects;
  const geometries = states.geometries.filter(
    ({ properties }) => properties && 'name' in properties && properties.name === name,
  );
  const rings = feature(atlas, { ...states, geometries }).features.flatMap(({ geometry }) => {
    if (geometry.type === 'MultiPolygon') return geometry.coordinates.flat();
    return geometry.type === 'Polygon' ? geometry.coordinates : [];
  });
  return rings.some((ring) => ringContains(ring as LonLatRing, place));
}
