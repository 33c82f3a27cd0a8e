import type { AirportDetails, Runway } from '@/models/airports';
import type { Plate } from '@/models/plates';
import type { Notam } from '@/models/weather';
import { usableRunways } from '@/utils/usableRunways';
import { isInForce } from '@/utils/weather/schedule';
import { plainEndId, readClosure } from './readClosure';

export interface ClosedRunway {
  runway: Runway;
  /** Both ends, or the one that an approach serves. */
  name: string;
  /** The ends that are surely closed, with no leading zeros. */
  closedEndIds: string[];
  /** False reads "may be closed". */
  isCertain: boolean;
}

export const endIdsOf = ({ ids }: Pick<Runway, 'ids'>): string[] => ids.split('/').map(plainEndId);

/** A runway is renumbered by one as the magnetic pole moves, and the database may be behind. */
const isRenumbered = (a: string, b: string): boolean =>
  [0, 1, 35].includes(Math.abs(parseInt(a, 10) - parseInt(b, 10))) && !/[GUW]$/.test(a);

/** The runways that a field's NOTAMs close now, or may. */
export function closedRunways(runways: Runway[], notams: Notam[], now: number): ClosedRunway[] {
  const closures = notams.flatMap((notam) => {
    const closure = readClosure(notam);
    return closure && isInForce(notam, closure.daily, now) ? closure : [];
  });
  if (closures.length === 0) return [];
  const known = runways.flatMap(endIdsOf);
  const strangers = closures
    .flatMap(({ endIds }) => endIds ?? [])
    .filter((id) => !known.includes(id));

  return runways.flatMap((runway) => {
    const ids = endIdsOf(runway);
    const naming = (id: string) => closures.filter(({ endIds }) => endIds?.includes(id) ?? true);
    const isNamed = ids.some(
      (id) => naming(id).length > 0 || strangers.some((other) => isRenumbered(other, id)),
    );
    const closedEndIds = ids.filter((id) => naming(id).some(({ isCertain }) => isCertain));
    return isNamed
      ? { runway, name: runway.ids, closedEndIds, isCertain: closedEndIds.length === ids.length }
      : [];
  });
}

/** Those that suit the field and are not surely closed, longest first. */
export const openRunways = (field: AirportDetails, closed: ClosedRunway[]): Runway[] =>
  usableRunways(field).filter((runway) => !closureOf(closed, runway)?.isCertain);

export const closureOf = (closed: ClosedRunway[], { ids }: Runway): ClosedRunway | undefined =>
  closed.find(({ runway }) => runway.ids === ids);

export const closureWords = (isCertain: boolean): string =>
  isCertain ? 'closed' : 'may be closed';

/** "Runway 16C/34C closed, 16L/34R may be closed". Empty for none. */
export function describeClosures(closed: ClosedRunway[]): string {
  const each = closed.map(({ name, isCertain }) => `${name} ${closureWords(isCertain)}`);
  return each.length > 0 ? `Runway ${each.join(', ')}` : '';
}

/** Short enough for a chip: "16C/34C closed", "2 runways closed" or "2 runway closures". */
export function summarizeClosures(closed: ClosedRunway[]): string {
  const [{ name, isCertain }] = closed;
  if (closed.length === 1) return `${name} ${closureWords(isCertain)}`;
  const areCertain = closed.every((closure) => closure.isCertain);
  return `${closed.length} ${areCertain ? 'runways closed' : 'runway closures'}`;
}

/** An approach meets those of its runway, such as "16L/R". One that circles, and a diagram, meet all. */
export function closuresOnPlate(
  closed: ClosedRunway[],
  { category, runway: printed }: Pick<Plate, 'category' | 'runway'>,
): ClosedRunway[] {
  if (category !== 'approach' && category !== 'diagram') return [];
  if (printed === null) return closed;
  const endIds = printed.split('/').map((id) => (/\d/.test(id) ? id : parseInt(printed, 10) + id));
  return closed.flatMap((closure) => {
    const served = endIdsOf(closure.runway).filter((id) => endIds.includes(id));
    const isCertain = served.every((id) => closure.closedEndIds.includes(id));
    return served.length > 0 ? { ...closure, name: served.join('/'), isCertain } : [];
  });
}
