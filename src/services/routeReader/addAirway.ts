import type { Airway } from '@/models/airways';
import type { RoutePoint } from '@/models/flightRoute';
import { distanceNm } from '@/utils/geodesy';
import { indexOn, stretchOf } from './airwayLegs';
import {
  addNote,
  addPoint,
  isAirport,
  junctionAfter,
  least,
  pointOf,
  type Expansion,
} from './choosePoint';
import { waypointPoint } from './lookUp';
import type { RouteWord } from './words';

/** An airway further than this from the airport beside it is more likely mistyped. */
const FURTHEST_JOIN_NM = 60;

/** The point itself if it is on the airway. For an airport, the airway's nearest point. */
function accessTo(airway: Airway, point: RoutePoint): RoutePoint | undefined {
  if (!isAirport(point)) return indexOn(airway, point) >= 0 ? point : undefined;
  const nearest = least(airway.points, (other) => distanceNm(point, other));
  return nearest && distanceNm(point, nearest) <= FURTHEST_JOIN_NM
    ? waypointPoint(nearest)
    : undefined;
}

export function addAirway(expansion: Expansion, index: number, namesakes: Airway[]): void {
  const { words, meanings, points } = expansion;
  const [before, word, after] = [words[index - 1], words[index], words[index + 1]];
  const name = word.text;
  if (!before || !after) {
    word.problem = `An airway needs a point ${before ? 'after' : 'before'} it`;
    return;
  }
  const isJunction = after.role !== 'point';
  const from = before.problem ? undefined : points.at(-1);
  const reaching = (point?: RoutePoint): Airway | undefined =>
    point && namesakes.length > 1 ? namesakes.find((each) => accessTo(each, point)) : undefined;
  const entered = reaching(from);
  if (entered) meanings[index] = { airways: [entered] };
  const to = isJunction ? junctionAfter(expansion, index) : pointOf(expansion, index + 1);
  if (!to && after.role !== 'unknown')
    word.problem = `${name} does not meet ${after.text} at any point`;

  const airway = entered ?? reaching(to) ?? namesakes[0];
  const [entry, exit] = [from && accessTo(airway, from), to && accessTo(airway, to)];
  const offAirway = (point: RoutePoint, { role }: RouteWord): string =>
    `${role === 'point' ? 'Not' : `${point.word} is not`} ${isAirport(point) ? 'near' : 'on'} ${name}`;
  if (from && !entry) before.problem = offAirway(from, before);
  if (to && !exit) after.problem = offAirway(to, after);
  if (!entry || !exit) return;

  const { legs, gap, unusable } = stretchOf(airway, entry, exit);
  if (gap) word.problem = `${name} has a gap ${gap}`;
  if (entry !== from) addNote(word, `Joined at ${entry.word}, its nearest point`);
  if (exit !== to) addNote(word, `Left at ${exit.word}, its nearest point`);
  if (isJunction) addNote(word, `Left for ${after.text} at ${exit.word}`);
  if (legs.length === 0) addNote(word, 'None of it is flown');
  if (unusable) addNote(word, `Charted as unusable ${unusable}`, true);
  addPoint(expansion, entry);
  points.push(...legs);
}
