import { HOUR_MS } from '@/constants/units';
import type { Advisory, Hazard } from '@/models/advisories';
import { pointsOf } from './advisoryShape';
import { limitMsl } from './readAdvisory';
import { toDayTime, toInstant } from './reportTime';
import { ringBounds } from './tfrAreas';

export const SNAPSHOT_STEP_MS = 3 * HOUR_MS;

export interface GairmetFields extends Pick<Advisory, 'hazard' | 'shape' | 'source'> {
  issuedAt: number;
  validAt: number;
  floorFt: number | null;
  ceilingFt: number | null;
  /** Coded words to follow the hazard's own. */
  remarks: string;
}

/** A G-AIRMET has no text, so each gets the words that define its hazard. */
const DEFINITIONS: Partial<Record<Hazard, string>> = {
  icing: 'MOD ICE',
  turbulence: 'MOD TURB',
  windShear: 'LLWS OF 20KT OR MORE BLW 2000FT AGL',
  ifr: 'CIG BLW 010 AND/OR VIS BLW 3SM',
  mountains: 'MTNS OBSC',
  surfaceWind: 'SUSTAINED SFC WINDS GTR THAN 30KT',
  freezingLevel: 'FRZLVL',
};

/** The others lie along the ground, and their sources fill their limits with placeholders. */
const LAYERED: (Hazard | null)[] = ['icing', 'turbulence', 'freezingLevel', null];

export function gairmet(fields: GairmetFields): Advisory {
  const { hazard, shape, source, validAt } = fields;
  const [floor, ceiling] = [fields.floorFt, fields.ceilingFt].map((feet) =>
    LAYERED.includes(hazard) ? limitMsl(feet) : null,
  );
  // The sources share no id for a G-AIRMET, and the file's tags repeat, so its extent identifies it.
  const extent = shape ? Object.values(ringBounds(pointsOf(fields))) : [];
  return {
    id: [
      hazard,
      toDayTime(validAt),
      ceiling?.feet,
      ...extent.map((edge) => Math.round(2 * edge)),
    ].join(),
    kind: 'gairmet',
    series: null,
    hazard,
    text: [hazard && DEFINITIONS[hazard], fields.remarks].filter(Boolean).join('. '),
    issuedAt: toInstant(fields.issuedAt),
    startAt: toInstant(validAt),
    endAt: toInstant(validAt + SNAPSHOT_STEP_MS),
    floor: shape?.type === 'LineString' ? ceiling : floor,
    ceiling,
    shape,
    source,
  };
}
