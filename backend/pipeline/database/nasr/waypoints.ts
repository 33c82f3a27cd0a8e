import { FIX_CHARTS } from '@/constants/fixCharts';
import { decimalIn, numberIn } from '../../csvCells';
import type { WaypointRecord } from '../records';
import { titleCase } from '../wording';
import { PLACE, placeOf, type NasrTables } from './tables';

const FIX = ['STATE_CODE', 'FIX_ID', 'FIX_USE_CODE', 'CHARTS'] as const;
const NAVAID = [
  'NAV_ID',
  'NAV_TYPE',
  'NAV_STATUS',
  'NAME',
  'FREQ',
  'MAG_VARN',
  'MAG_VARN_HEMIS',
] as const;

// A test signal or a marker is nothing to fly to, and often shares a VOR's identifier.
const NOT_FOR_NAVIGATION = ['VOT', 'FAN MARKER'];

export async function readWaypoints(tables: NasrTables): Promise<WaypointRecord[]> {
  const waypoints: WaypointRecord[] = [];
  if (tables.has('NAV_BASE')) {
    await tables.read('NAV_BASE', [...PLACE, 'STATE_CODE', ...NAVAID], (row) => {
      if (NOT_FOR_NAVIGATION.includes(row.NAV_TYPE) || row.NAV_STATUS === 'SHUTDOWN') return;
      const variation = /VOR|TACAN/.test(row.NAV_TYPE) ? numberIn(row, 'MAG_VARN') : null;
      waypoints.push({
        kind: 'navaid',
        ident: row.NAV_ID,
        name: titleCase(row.NAME),
        type: row.NAV_TYPE,
        state: row.STATE_CODE || null,
        frequency: decimalIn(row, 'FREQ'),
        stationVariationDeg: variation && row.MAG_VARN_HEMIS === 'W' ? -variation : variation,
        ...placeOf(row),
      });
    });
  }
  if (tables.has('FIX_BASE')) {
    await tables.read('FIX_BASE', [...PLACE, ...FIX], (row) =>
      waypoints.push({
        kind: row.FIX_USE_CODE === 'VFR' ? 'visualWaypoint' : 'fix',
        ident: row.FIX_ID,
        name: null,
        type: Object.values(FIX_CHARTS)
          .filter((chart) => row.CHARTS.toUpperCase().includes(chart))
          .join(),
        state: row.STATE_CODE || null,
        frequency: null,
        stationVariationDeg: null,
        ...placeOf(row),
      }),
    );
  }
  return waypoints;
}
