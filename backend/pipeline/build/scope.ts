import { PLATE_REGIONS } from '@/constants/plateRegions';
import type { LatLon, LonLatRing } from '@/models/geo';
import { trueDeg } from '@/utils/angles';
import { boundsAround, covers } from '@/utils/bounds';
import { destination } from '@/utils/geodesy';
import { CATALOG, sheetsNamed, type CatalogSheet } from '../catalog/catalog';
import { ntsArea } from '../catalog/nts';
import { nameKey } from '../../formats/nameKey';
import { countiesOf, readAtlas, samplePlaces, type Atlas, type Ground } from './atlas';
import { terrainBlocksOver, type TerrainBlock } from './terrainBlocks';

const CIRCLE_STEPS = 72;
const UNITED_STATES = /^(usa?|united states)$/;

/** What one build is to publish. FAA charts and plates bring the database with them. */
export interface Scope {
  sheets: CatalogSheet[];
  /** A state's plates are built if one of its airports is wanted. */
  wantsAirport?(place: LatLon | undefined): boolean;
  terrain: TerrainBlock[];
  /** NTS map areas. */
  canadaTopo: string[];
  /** FIPS codes, for the address index. */
  counties: string[];
}

const NOTHING: Scope = {
  sheets: [],
  terrain: [],
  canadaTopo: [],
  counties: [],
};

export const WHOLE_COUNTRY: Scope = { ...NOTHING, sheets: CATALOG, wantsAirport: () => true };

const terrainOf = (parts: Ground[], atlas: Atlas): Scope => ({
  ...NOTHING,
  terrain: terrainBlocksOver(parts.flatMap(samplePlaces), atlas),
});

function forFlyingOver(parts: Ground[], atlas: Atlas): Scope {
  const places = parts.flatMap(samplePlaces);
  return {
    ...terrainOf(parts, atlas),
    sheets: CATALOG.filter((sheet) => places.some((place) => covers(sheet, place))),
    wantsAirport: (place) => !!place && parts.some((part) => covers(part, place)),
  };
}

export function scopeNear(centre: LatLon, radiusNm: number): Scope {
  const outline: LonLatRing = Array.from({ length: CIRCLE_STEPS }, (_, step) => {
    const { lon, lat } = destination(centre, trueDeg((360 * step) / CIRCLE_STEPS), radiusNm);
    return [lon, lat];
  });
  return forFlyingOver([{ bounds: boundsAround(centre, radiusNm), outline }], readAtlas());
}

/** The atlas shortens long names, so "Dominican Rep." must match "dominican republic". */
const spellingsOf = (name: string): RegExp =>
  new RegExp(`^${name.split('.').map(nameKey).join('[a-z]* ?')}$`);

/** A state, a chart, a country or a Canadian map area: the first that has this name. */
export function scopeOfRegion(name: string): Scope {
  const atlas = readAtlas();
  const key = nameKey(name);

  const stateKey = nameKey(PLATE_REGIONS[key.toUpperCase()] ?? name);
  const state = atlas.states.find((other) => nameKey(other.name) === stateKey);
  if (state) return { ...forFlyingOver(state.parts, atlas), counties: countiesOf(state) };

  const sheets = sheetsNamed(name);
  if (sheets.length > 0) return { ...NOTHING, sheets };

  const countryKey = key
    .replace(/ country$/, '')
    .replace(UNITED_STATES, 'united states of america');
  const country = atlas.countries.find((other) => spellingsOf(other.name).test(countryKey));
  if (country) return terrainOf(country.parts, atlas);

  const area = ntsArea(key.replace(/^nts /, ''));
  if (area) return { ...NOTHING, canadaTopo: [area.name] };

  throw new Error(
    `"${name}" is not a US state, an FAA chart, a country or a Canadian map area such as 041K`,
  );
}
