import type { LatLon } from '@/models/geo';
import { isComFrequency } from '@/utils/airband';
import { distanceNm } from '@/utils/geodesy';
import { decimalIn, placeIn } from '../csvCells';
import { PLACE, type NasrTables } from '../database/nasr/tables';
import type { AirportRecord } from '../database/records';
import { titleCase } from '../database/wording';

const GUARD_MHZ = 121.5;
const CENTER = /ARTCC|CENTER|CERAP|CONTROL FACILITY/;
const APPROACH = /APPROACH|APCH|TRACON|RAPCON|RATCF|ATCT|TOWER/;
// Beyond these, an outlet is unlikely to serve the area.
const REACH_NM = { Center: 120, Approach: 60 };

export interface Outlet extends LatLon {
  /** In capitals: "SEATTLE". */
  name: string;
  service: keyof typeof REACH_NM;
  mhz: number;
}

/** The radios through which each Center works low traffic. */
export async function readCenterOutlets(nasr: NasrTables): Promise<Outlet[]> {
  const names = new Map<string, string>();
  await nasr.read('APT_BASE', ['RESP_ARTCC_ID', 'ARTCC_NAME'], (row) =>
    names.set(row.RESP_ARTCC_ID, row.ARTCC_NAME.replace(' CONTROL FACILITY', '')),
  );
  const outlets: Outlet[] = [];
  const columns = ['FACILITY_TYPE', 'ARTCC_OR_FSS_ID', 'SECTORIZATION', 'FREQ', ...PLACE] as const;
  await nasr.read('FRQ', columns, (row) => {
    const name = names.get(row.ARTCC_OR_FSS_ID);
    const isLowOutlet = row.FACILITY_TYPE === 'RCAG' && row.SECTORIZATION.includes('LOW');
    if (!name || !isLowOutlet || !/^[\d.,]+$/.test(row.FREQ)) return;
    const [place, mhz] = [placeIn(row, ...PLACE), decimalIn(row, 'FREQ')];
    if (place && mhz) outlets.push({ ...place, name, service: 'Center', mhz });
  });
  return outlets;
}

/** Each approach control, at the airports that it serves. */
export const approachOutlets = (airports: AirportRecord[]): Outlet[] =>
  airports.flatMap(({ lat, lon, frequencies }) =>
    frequencies
      .filter(({ type, isSecondary }) => type.startsWith('Approach') && !isSecondary)
      .map(({ description, mhz }): Outlet => {
        const name = description.split(/[(,]/)[0].trim().toUpperCase();
        return { lat, lon, name, service: 'Approach', mhz };
      })
      .filter(({ name }) => name !== '' && !CENTER.test(name)),
  );

const inWords = (agency: string): string =>
  titleCase(agency.replace(/^FAA,? |\.$/g, '')).replace(
    /\b(Acc|Atct|Cerap|Rapcon|Tracon)\b|, \w\w$/g,
    (initials) => initials.toUpperCase(),
  );

/** The FAA names an area's controlling agency but no frequency, so its nearest outlet stands in. */
export function contactFor(
  agency: string,
  place: LatLon,
  outlets: Outlet[],
): { agency: string; agencyMhz: number | null } {
  const service = APPROACH.test(agency) ? 'Approach' : CENTER.test(agency) && 'Center';
  const words = ` ${agency.replace(/[,./]/g, ' ').replace('LAKE ARTCC', 'LAKE CITY')} `;
  const [nearest] = outlets
    .filter((outlet) => outlet.service === service && words.includes(` ${outlet.name} `))
    .filter(({ mhz }) => isComFrequency(mhz) && mhz !== GUARD_MHZ)
    .map((outlet) => ({ ...outlet, nm: distanceNm(place, outlet) }))
    .sort((a, b) => a.nm - b.nm);
  if (!nearest) return { agency: inWords(agency), agencyMhz: null };
  return {
    agency: `${titleCase(nearest.name)} ${nearest.service}`,
    agencyMhz: nearest.nm <= REACH_NM[nearest.service] ? nearest.mhz : null,
  };
}
