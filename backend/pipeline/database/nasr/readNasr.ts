import { editionInEffect } from '@/utils/cycles';
import type { Essentials } from '../parts/part';
import { noonOn } from './effectiveDays';
import { readFacilities } from './facilities';
import { addFrequencies } from './frequencies';
import { addNotes } from './notes';
import { addRunways } from './runways';
import type { NasrTables } from './tables';
import { readWaypoints } from './waypoints';
import { addWeatherStations } from './weatherStations';

export async function readNasr(tables: NasrTables): Promise<Essentials> {
  const { sites, effectiveDay } = await readFacilities(tables);
  const edition = editionInEffect('database', noonOn(effectiveDay));
  const airports = [...sites.values()];
  const byFaaId = new Map(airports.map((airport) => [airport.ident, airport]));
  await addRunways(tables, sites);
  await addFrequencies(tables, byFaaId);
  await addNotes(tables, sites);
  await addWeatherStations(tables, sites, byFaaId);
  return { edition, airports, waypoints: await readWaypoints(tables) };
}
