import { numberIn, placeIn } from '../../csvCells';
import type { RunwayRecord } from '../records';
import { surfaceInWords } from '../surfaces';
import { joinPresent } from '../wording';
import { PLACE, SITE, siteOf, type NasrTables } from './tables';

const LIGHTS: Record<string, string | undefined> = {
  HIGH: 'High intensity',
  MED: 'Medium intensity',
  LOW: 'Low intensity',
  NSTD: 'Non-standard',
  PERI: 'Perimeter',
  FLD: 'Flood',
  STRB: 'Strobe',
};

const SLOPE_INDICATORS: [code: RegExp, name: string][] = [
  [/^P\d/, 'PAPI'],
  [/^V/, 'VASI'],
  [/^S\d/, 'SAVASI'],
  [/^PSI/, 'pulsating VASI'],
  [/^TRI/, 'tri-color VASI'],
  [/^PNI/, 'alignment panels'],
];

const RUNWAY = ['RWY_LEN', 'RWY_WIDTH', 'SURFACE_TYPE_CODE', 'COND', 'RWY_LGT_CODE'] as const;
const END = [
  ...PLACE,
  'RWY_END_ID',
  'RIGHT_HAND_TRAFFIC_PAT_FLAG',
  'DISPLACED_THR_LEN',
  'ILS_TYPE',
  'VGSI_CODE',
  'APCH_LGT_SYSTEM_CODE',
  'RWY_END_LGTS_FLAG',
] as const;

export async function addRunways(
  tables: NasrTables,
  sites: Map<string, { runways: RunwayRecord[] }>,
): Promise<void> {
  await tables.read('APT_RWY', [...SITE, 'RWY_ID', ...RUNWAY], (row) => {
    const lights = LIGHTS[row.RWY_LGT_CODE] ?? null;
    sites.get(siteOf(row))?.runways.push({
      ids: row.RWY_ID,
      lengthFt: numberIn(row, 'RWY_LEN') || null,
      widthFt: numberIn(row, 'RWY_WIDTH') || null,
      surface: surfaceInWords(row.SURFACE_TYPE_CODE),
      condition: row.COND.toLowerCase() || null,
      lighted: lights ? true : row.RWY_LGT_CODE === 'NONE' ? false : null,
      lights,
      ends: [],
    });
  });

  await tables.read('APT_RWY_END', [...SITE, 'RWY_ID', ...END], (row) => {
    const runway = sites.get(siteOf(row))?.runways.find(({ ids }) => ids === row.RWY_ID);
    const side = row.RIGHT_HAND_TRAFFIC_PAT_FLAG;
    const aids = [
      row.ILS_TYPE.replace('LOCALIZER', 'LOC'),
      SLOPE_INDICATORS.find(([code]) => code.test(row.VGSI_CODE))?.[1],
      row.APCH_LGT_SYSTEM_CODE.replace('NONE', '').replace('NSTD', 'non-standard approach lights'),
      row.RWY_END_LGTS_FLAG === 'Y' && 'REIL',
    ];
    runway?.ends.push({
      id: row.RWY_END_ID,
      surveyed: placeIn(row, ...PLACE),
      rightTraffic: side ? side === 'Y' : null,
      displacedThresholdFt: numberIn(row, 'DISPLACED_THR_LEN') || null,
      aids: joinPresent(aids, ', ') || null,
    });
  });
}
