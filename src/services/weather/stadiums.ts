import type { Stadium } from '@/models/weather';
import type { Query } from '../database/databaseService';

/** The FAA's standing notice for sporting events sets these for every stadium. */
export const STADIUM_RADIUS_NM = 3;
export const STADIUM_CEILING_FT_AGL = 3000;

/** All of them, which is a few hundred. None from a database that was built without them. */
export async function selectStadiums(query: Query): Promise<Stadium[]> {
  const tables = await query("SELECT 1 FROM sqlite_master WHERE name = 'stadiums'");
  return tables.length === 0 ? [] : query<Stadium>('SELECT id, name, lat, lon FROM stadiums');
}
