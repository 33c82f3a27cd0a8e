import { basename } from 'node:path';
import { buildTerrain } from '../terrain/buildTerrain';
import { wholePackages, type Run, type Step } from './run';
import { usingUp } from './sourceCache';
import { elevationUrl } from './sourceUrls';
import type { TerrainBlock } from './terrainBlocks';

// The wording that the licence asks of adapted data.
const COPERNICUS_CREDIT =
  'Produced using Copernicus WorldDEM-90 © DLR e.V. 2010-2014 and © Airbus Defence and Space GmbH ' +
  '2014-2018 provided under COPERNICUS by the European Union and ESA; all rights reserved';

/** Copernicus has no file for open sea. A missing cell that has land in the atlas stays unknown. */
export function terrainStep({ out, now, edition, sources }: Run, block: TerrainBlock): Step {
  const { region, corner, cells, landless } = block;
  const name = `Terrain ${region}`;
  return {
    name,
    async work() {
      const published = await wholePackages(
        out,
        (other) => other.kind === 'terrain' && other.region.endsWith(`, ${corner}`),
      );
      if (published.length > 0) return [];
      const inputs = await sources.fetchExisting(name, cells.map(elevationUrl), edition);
      if (inputs.length === 0) {
        if (landless.length === cells.length) return [];
        throw new Error('Copernicus has no cell there');
      }
      const found = new Set(inputs.map((path) => basename(path)));
      const seaCells = landless
        .filter((cell) => !found.has(basename(elevationUrl(cell))))
        .map(({ lat, lon }) => ({ west: lon, south: lat, east: lon + 1, north: lat + 1 }));
      const request = { inputs, seaCells, region, credit: COPERNICUS_CREDIT, out, now };
      return [await usingUp(inputs, () => buildTerrain(request))];
    },
  };
}
