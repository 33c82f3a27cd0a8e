import type { WaypointListing } from '@/models/airports';
import type { OutlinedVolume } from '@/models/airspace';
import type { Box } from '@/models/camera';
import type { Bounds } from '@/models/geo';
import { groundBounds } from '@/utils/groundView';
import type { AirspaceService } from '../airspace/airspaceService';
import type { AirwayService } from '../airways/airwayService';
import type { DatabaseService } from '../database/databaseService';
import { volumesAt } from './airspaceShapes';
import { AIRWAY_ZOOMS, legsWithin, type ChartedLeg } from './airwayLegs';
import { createFieldReader, type ChartedField } from './fields';
import { selectNavaids } from './navaids';
import { selectRunways, type ChartedRunway } from './runways';

// Runways are drawn before they can take a symbol's place, since a large screen gets coarser tiles.
const RUNWAY_ZOOMS = { outline: 10, label: 10.5 };

export interface ChartLines {
  volumes: OutlinedVolume[];
  legs: ChartedLeg[];
  runways: ChartedRunway[];
}

/** What is in a box of the Mercator square at a zoom. None of these rejects. */
export interface ChartReader {
  lines(box: Box, zoom: number): Promise<ChartLines>;
  /** The lines that are large enough to name, and the navaids. */
  named(box: Box, zoom: number): Promise<ChartLines & { navaids: WaypointListing[] }>;
  fields(box: Box, zoom: number): Promise<ChartedField[]>;
}

interface Needs {
  database: Pick<DatabaseService, 'all'>;
  airspace: Pick<AirspaceService, 'store' | 'within'>;
  airways: Pick<AirwayService, 'within'>;
}

interface Options {
  hasDatabase: boolean;
  showsAirways: boolean;
  /** A part that cannot be read is reported and left out, and the rest is still given. */
  onFailure(): void;
}

export function createChartReader(
  { database, airspace, airways }: Needs,
  { hasDatabase, showsAirways, onFailure }: Options,
): ChartReader {
  const fieldsIn = createFieldReader(database.all);

  async function readIf<Row>(isWanted: boolean, read: () => Promise<Row[]>): Promise<Row[]> {
    try {
      return hasDatabase && isWanted ? await read() : [];
    } catch {
      onFailure();
      return [];
    }
  }

  async function linesIn(
    bounds: Bounds,
    zoom: number,
    purpose: 'outline' | 'label',
  ): Promise<ChartLines> {
    const [volumes, legs, runways] = await Promise.all([
      readIf(true, () => volumesAt(airspace, bounds, zoom, purpose)),
      readIf(showsAirways && zoom >= AIRWAY_ZOOMS[purpose], async () =>
        legsWithin((await airways.within(bounds)) ?? [], bounds),
      ),
      readIf(zoom >= RUNWAY_ZOOMS[purpose], () => selectRunways(database.all, bounds)),
    ]);
    return { volumes, legs, runways };
  }

  return {
    lines: (box, zoom) => linesIn(groundBounds(box), zoom, 'outline'),
    async named(box, zoom) {
      const bounds = groundBounds(box);
      const navaids = await readIf(true, () => selectNavaids(database.all, bounds, zoom));
      return { ...(await linesIn(bounds, zoom, 'label')), navaids };
    },
    fields: (box, zoom) => readIf(true, () => fieldsIn(groundBounds(box), zoom)),
  };
}
