import { HOUR_MS } from '@/constants/units';
import { editionInEffect, type Edition } from '@/utils/cycles';
import type { DatabaseContents } from '../writeDatabase';
import { readFacilities } from './facilities';
import { addFrequencies } from './frequencies';
import { addNotes } from './notes';
import { addRunways } from './runways';
import type { NasrTables } from './tables';
import { readWaypoints } from './waypoints';
import { addWeatherStations } from './weatherStations';

function editionOf(effectiveDay: string): Edition {
  const isoDay = effectiveDay.replaceAll('/', '-');
  const midnight = /^\d{4}-\d\d-\d\d$/.test(isoDay) ? Date.parse(isoDay) : NaN;
  if (Number.isNaN(midnight)) {
    throw new Error(`APT_BASE.csv: EFF_DATE is "${effectiveDay}", not YYYY/MM/DD`);
  }
  return editionInEffect('database', midnight + 12 * HOUR_MS);
}

export async function readNasr(
  tables: NasrTables,
): Promise<Pick<DatabaseContents, 'edition' | 'airports' | 'waypoints'>> {
  const { sites, effectiveDay } = await readFacilities(tables);
  const edition = editionOf(effectiveDay);
  const airports = [...sites.values()];
  const byFaaId = new Map(airports.map((airport) => [airport.ident, airport]));
  await addRunways(tables, sites);
  await addFrequencies(tables, byFaaId);
  await addNotes(tables, sites);
  await addWeatherStations(tables, sites, byFaaId);
  return { edition, airports, waypoints: await readWaypoints(tables) };
}
