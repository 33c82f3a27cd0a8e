import type { TerminalRoute } from '@/models/airways';
import type { RoutePoint } from '@/models/flightRoute';
import type { LatLon } from '@/models/geo';
import { distanceNm } from '@/utils/geodesy';
import { isPublishedAs } from './airwayLegs';
import {
  addNote,
  addPoint,
  isAirport,
  junctionAfter,
  pointOf,
  publishedPoints,
  type Expansion,
} from './choosePoint';
import { waypointPoint } from './lookUp';
import { runwaysOf, terminalPath } from './terminalPath';
import { splitRunway } from './words';

/** The FAA's own preferred routes send small airports this near onto a neighbor's departure. */
const NEIGHBOR_NM = 60;

function whyNotFor(
  procedure: TerminalRoute,
  airport: LatLon,
  ident: string,
  runway: string | null,
): string | undefined {
  const { name, airports, bodies } = procedure;
  const isNear = (point: LatLon): boolean => distanceNm(airport, point) <= NEIGHBOR_NM;
  if (!airports.includes(ident) && !publishedPoints({ procedure }).some(isNear)) {
    return `${name} serves ${airports.join(', ')}, not ${ident}`;
  }
  const runways = runwaysOf(procedure, ident);
  const servesAll = runways.length === 0 || bodies.some(({ serves }) => serves.includes(ident));
  if (!runway || servesAll || runways.includes(runway)) return undefined;
  return `${name} is for runway ${runways.join(', ')}, not ${runway}`;
}

export function addProcedure(expansion: Expansion, index: number, procedure: TerminalRoute): void {
  const { words, points } = expansion;
  const { name, kind } = procedure;
  const [word, after] = [words[index], words[index + 1]];
  const departs = kind === 'departure';
  const airport = departs ? points.at(-1) : pointOf(expansion, index + 1);
  if (words[departs ? index - 1 : index + 1]?.role === 'unknown') return;
  if (!airport?.waypoint || !isAirport(airport)) {
    word.problem = departs
      ? 'A departure needs its airport before it'
      : 'An arrival needs its airport after it';
    return;
  }
  const { ident } = airport.waypoint;
  const { runway } = splitRunway(airport.word);
  word.problem ??= whyNotFor(procedure, airport, ident, runway);
  if (word.problem) return;
  if (!procedure.airports.includes(ident)) addNote(word, `Not published for ${ident}`, true);

  const isJunction = after !== undefined && after.role !== 'point';
  const outer = !departs
    ? points.at(-1)
    : isJunction
      ? junctionAfter(expansion, index)
      : pointOf(expansion, index + 1);
  const { path, isPartial } = terminalPath(procedure, ident, runway, outer);
  const end = path.at(-1);
  const [example] = runway ? [] : runwaysOf(procedure, ident);
  if (isPartial) {
    addNote(
      word,
      example
        ? `Without its runway’s own part. For that, type ${airport.word}/${example}`
        : 'Only the part that its branches share',
    );
  } else if (!end) addNote(word, 'It has no fixes of its own, so the line is direct');
  if (end && outer && !isPublishedAs(outer, end)) {
    addNote(
      word,
      `No transition ${departs ? 'to' : 'from'} ${outer.word}: direct ${departs ? 'from' : 'to'} ${end.ident}`,
    );
  } else if (end && departs && isJunction) addNote(word, `Left for ${after.text} at ${end.ident}`);

  const flown = (point: RoutePoint): RoutePoint => ({ ...point, via: { kind, name } });
  const own = path.map(waypointPoint);
  if (departs) return void points.push(...own.map(flown));
  const entry = own.pop();
  if (entry) addPoint(expansion, entry);
  points.push(...[...own.reverse(), airport].map(flown));
}
