import { readFileSync } from 'node:fs';
import type { MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { Bounds, LatLon, LonLatRing } from '@/models/geo';
import { wrap180 } from '@/utils/angles';
import { covers, lonSpan } from '@/utils/bounds';
import { boundsOfPlaces } from '@/utils/boundsOfPlaces';

// Finer than the smallest sheet, so that none can lie between the samples.
const SAMPLE_STEP_DEG = 0.75;

// The atlas dates from before Valdez-Cordova was split and Connecticut took up planning regions.
const RETIRED_COUNTY = /^(02261|09\d{3})$/;
const NEWER_COUNTIES = ['02063', '02066', ...[1, 2, 3, 4, 5, 6, 7, 8, 9].map((n) => `091${n}0`)];

const FORMAL_TITLE = /^(Commonwealth of the|United States(?= Virgin)) /;

export interface Ground {
  bounds: Bounds;
  outline?: LonLatRing;
}

export interface Territory {
  /** A state's FIPS code or a country's ISO number. */
  id: string;
  name: string;
  parts: Ground[];
}

export interface Atlas {
  states: Territory[];
  countries: Territory[];
}

type NamedTopology = Topology<Record<string, GeometryCollection<{ name: string }>>>;

const readTopology = (module: string): NamedTopology =>
  JSON.parse(readFileSync(require.resolve(module), 'utf8'));

function readTerritories(module: string, layer: string): Territory[] {
  const topology = readTopology(module);
  return feature(topology, topology.objects[layer]).features.map(({ id, properties, geometry }) => {
    const shape = geometry as Polygon | MultiPolygon;
    const polygons = shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates;
    const parts = polygons.map(([outer]) => ({
      bounds: boundsOfPlaces(outer.map(([lon, lat]) => ({ lon, lat }))),
      outline: outer as LonLatRing,
    }));
    return { id: String(id), name: properties.name.replace(FORMAL_TITLE, ''), parts };
  });
}

export const readAtlas = (): Atlas => ({
  states: readTerritories('us-atlas/states-10m.json', 'states'),
  countries: readTerritories('world-atlas/countries-50m.json', 'countries').filter(
    ({ name }) => name !== 'Antarctica',
  ),
});

/** The FIPS codes of a state's counties. */
export function countiesOf(state: Territory): string[] {
  return readTopology('us-atlas/counties-10m.json')
    .objects.counties.geometries.map(({ id }) => String(id))
    .filter((county) => !RETIRED_COUNTY.test(county))
    .concat(NEWER_COUNTIES)
    .filter((county) => county.startsWith(state.id))
    .sort();
}

/** Places along the edge of some ground and all over it. */
export function samplePlaces(ground: Ground): LatLon[] {
  const { bounds, outline = [] } = ground;
  const places = outline.map(([lon, lat]) => ({ lon, lat }));
  for (let lat = bounds.south; lat <= bounds.north; lat += SAMPLE_STEP_DEG) {
    for (let east = 0; east <= lonSpan(bounds); east += SAMPLE_STEP_DEG) {
      const place = { lat, lon: wrap180(bounds.west + east) };
      if (covers(ground, place)) places.push(place);
    }
  }
  return places;
}
