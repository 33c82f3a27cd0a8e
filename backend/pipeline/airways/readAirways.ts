import type { Airway, AirwayPoint } from '@/models/airways';
import type { LatLon } from '@/models/geo';
import { wrap180 } from '@/utils/angles';
import { compassPoint } from '@/utils/compassPoint';
import { initialBearing } from '@/utils/geodesy';
import { groupBy } from '@/utils/groupBy';
import { numberIn } from '../csvCells';
import type { NasrTables } from '../database/nasr/tables';
import type { FindPoint } from './pointFinder';

const COLUMNS = [
  ...['AWY_LOCATION', 'AWY_ID', 'POINT_SEQ'],
  ...['FROM_POINT', 'FROM_PT_TYPE', 'STATE_CODE', 'TO_POINT', 'AWY_SEG_GAP_FLAG', 'MEA_GAP'],
  ...['MIN_ENROUTE_ALT', 'MIN_ENROUTE_ALT_DIR', 'MIN_ENROUTE_ALT_OPPOSITE'],
  ...['GPS_MIN_ENROUTE_ALT', 'GPS_MIN_ENROUTE_ALT_DIR', 'GPS_MIN_ENROUTE_ALT_OPPOSITE'],
] as const;

interface Segment extends Pick<AirwayPoint, 'onward'> {
  row: Record<(typeof COLUMNS)[number], string>;
  order: number;
  /** Minimum en route altitudes. The first is for the direction that `bound` names, such as "SW BND". */
  measFt: [number | null, number | null];
  bound: string;
}

const OCTANTS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

const higher = (one: number | null, other: number | null): number | null =>
  one === null ? null : Math.max(one, other ?? 0);

function isAgainst(bound: string, from?: LatLon | null, to?: LatLon | null): boolean {
  const boundDeg = OCTANTS_DEG.find((degrees) => bound.startsWith(`${compassPoint(degrees)} `));
  if (boundDeg === undefined || !from || !to) return false;
  return Math.abs(wrap180(initialBearing(from, to) - boundDeg)) > 90;
}

function pointsOf(segments: Segment[], find: FindPoint): AirwayPoint[] {
  const places = segments.map(({ row }) => find(row.FROM_POINT, row.FROM_PT_TYPE, row.STATE_CODE));
  const points: AirwayPoint[] = [];
  segments.forEach(({ row, measFt, bound, ...segment }, index) => {
    const onward = row.TO_POINT === segments[index + 1]?.row.FROM_POINT ? segment.onward : 'gap';
    const point = places[index];
    const isSwapped = isAgainst(
      bound,
      point ?? points.at(-1),
      places.slice(index + 1).find(Boolean),
    );
    const [meaFt, reverseMeaFt] = isSwapped ? [measFt[1], measFt[0]] : measFt;
    if (point) return points.push({ ...point, onward, meaFt, reverseMeaFt });
    const before = points.at(-1);
    if (!before || before.onward === 'gap') return;
    // A border crossing has no type and no position, and the airway runs straight through it.
    const isBorder = row.FROM_PT_TYPE === '';
    if (!isBorder || onward !== 'open') before.onward = isBorder ? onward : 'gap';
    before.meaFt = higher(before.meaFt, meaFt);
    before.reverseMeaFt = higher(before.reverseMeaFt, reverseMeaFt);
  });
  return points;
}

export async function readAirways(nasr: NasrTables, find: FindPoint): Promise<Airway[]> {
  const segments: Segment[] = [];
  await nasr.read('AWY_SEG_ALT', COLUMNS, (row) => {
    // An RNAV route has only the GPS altitude.
    const mea = row.MIN_ENROUTE_ALT ? 'MIN_ENROUTE_ALT' : 'GPS_MIN_ENROUTE_ALT';
    const meaFt = numberIn(row, mea);
    const isUnusable = row.MEA_GAP.toUpperCase() === 'U';
    segments.push({
      row: { ...row },
      order: numberIn(row, 'POINT_SEQ') ?? 0,
      onward: row.AWY_SEG_GAP_FLAG === 'Y' ? 'gap' : isUnusable ? 'unusable' : 'open',
      measFt: [meaFt, numberIn(row, `${mea}_OPPOSITE`) ?? meaFt],
      bound: row[`${mea}_DIR`].toUpperCase(),
    });
  });
  segments.sort((a, b) => a.order - b.order);
  return [...groupBy(segments, ({ row }) => `${row.AWY_ID} ${row.AWY_LOCATION}`).values()]
    .map((own) => ({ name: own[0].row.AWY_ID, points: pointsOf(own, find) }))
    .filter(({ points }) => points.length > 1);
}
