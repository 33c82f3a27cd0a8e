import type { LatLon } from '@/models/geo';
import { numberIn, placeIn } from '../../csvCells';
import { PLACE, placeOf, SITE, siteOf, withNasr } from './tables';

export interface SurveyedRunway {
  ids: string;
  lengthFt: number | null;
  widthFt: number | null;
  ends: { id: string; surveyed: LatLon | null }[];
}

export interface SurveyedAirport extends LatLon {
  faaId: string;
  icaoId: string | null;
  name: string;
  state: string | null;
  runways: SurveyedRunway[];
}

/** Every facility by its FAA id, with its runways. It needs only APT_BASE, APT_RWY and APT_RWY_END. */
export function readNasrAirports(path: string): Promise<Map<string, SurveyedAirport>> {
  return withNasr(path, async (tables) => {
    const sites = new Map<string, SurveyedAirport>();
    const names = ['ARPT_ID', 'ICAO_ID', 'ARPT_NAME', 'STATE_CODE'] as const;
    await tables.read('APT_BASE', [...SITE, ...PLACE, ...names], (row) =>
      sites.set(siteOf(row), {
        ...placeOf(row),
        faaId: row.ARPT_ID,
        icaoId: row.ICAO_ID || null,
        name: row.ARPT_NAME,
        state: row.STATE_CODE || null,
        runways: [],
      }),
    );
    await tables.read('APT_RWY', [...SITE, 'RWY_ID', 'RWY_LEN', 'RWY_WIDTH'], (row) =>
      sites.get(siteOf(row))?.runways.push({
        ids: row.RWY_ID,
        lengthFt: numberIn(row, 'RWY_LEN') || null,
        widthFt: numberIn(row, 'RWY_WIDTH') || null,
        ends: [],
      }),
    );
    await tables.read('APT_RWY_END', [...SITE, ...PLACE, 'RWY_ID', 'RWY_END_ID'], (row) =>
      sites
        .get(siteOf(row))
        ?.runways.find(({ ids }) => ids === row.RWY_ID)
        ?.ends.push({ id: row.RWY_END_ID, surveyed: placeIn(row, ...PLACE) }),
    );
    return new Map([...sites.values()].map((airport) => [airport.faaId, airport]));
  });
}
