import { AIRSPACE_LAYER_NAMES } from '@/constants/airspace';
import { AIRSPACE_LAYERS } from '@/models/airspace';
import { airspaceTables, volumeRecord, type VolumeRecord } from '../../airspace/airspaceTables';
import { fetchLayers } from '../../airspace/fetchLayers';
import { readExports } from '../../airspace/readExports';
import type { DatabasePart } from './part';

export const airspacePart: DatabasePart = {
  name: 'Airspace',
  // The long column is last, so that SQLite reads the others without passing over it.
  schema: `
CREATE TABLE airspace (
  id INTEGER PRIMARY KEY, kind TEXT NOT NULL,
  west REAL NOT NULL, south REAL NOT NULL, east REAL NOT NULL, north REAL NOT NULL,
  facts TEXT NOT NULL, coarseRings TEXT NOT NULL, rings TEXT NOT NULL
);
CREATE INDEX airspaceByPlace ON airspace (west, east, south, north, kind);
CREATE TABLE airspaceLayers (layer TEXT PRIMARY KEY) WITHOUT ROWID;`,
  source: {
    option: 'airspace',
    help: "a folder of the FAA's class, special-use and boundary airspace, and stadiums, as GeoJSON",
    fetch: fetchLayers,
  },
  // October 2026.
  nationalCounts: { airspace: 3762, airspaceLayers: AIRSPACE_LAYERS.length },
  async read(path, context) {
    const volumes: VolumeRecord[] = [];
    const layers = await readExports(path, (feature) => volumes.push(volumeRecord(feature)));
    for (const layer of AIRSPACE_LAYERS.filter((each) => !layers.includes(each))) {
      console.error(`${path} has no ${AIRSPACE_LAYER_NAMES[layer]}. The app will say so`);
    }
    return { tables: await airspaceTables(volumes, layers, context) };
  },
};
