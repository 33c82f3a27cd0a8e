import type { PublishedPoint } from '@/models/airways';
import type { RoutePoint } from '@/models/flightRoute';
import type { LatLon } from '@/models/geo';
import { distanceNm } from '@/utils/geodesy';
import { isPublishedAs } from './airwayLegs';
import { waypointPoint } from './lookUp';
import type { Known, Meaning } from './meanings';
import type { RouteWord } from './words';

/** A route while it is being read, word by word. */
export interface Expansion {
  words: RouteWord[];
  meanings: Meaning[];
  known: Known;
  /** The airplane, or the middle of the map. */
  here: LatLon;
  points: RoutePoint[];
}

export const isAirport = (point?: RoutePoint): boolean => point?.waypoint?.kind === 'airport';

export function least<Item>(items: Item[], cost: (item: Item) => number): Item | undefined {
  if (items.length < 2) return items[0];
  const costs = items.map(cost);
  return items[costs.indexOf(Math.min(...costs))];
}

const pathsOf = ({ procedure }: Meaning): PublishedPoint[][] =>
  procedure ? [...procedure.bodies.map(({ path }) => path), ...procedure.transitions] : [];

export const publishedPoints = (meaning: Meaning = {}): PublishedPoint[] =>
  meaning.airways?.flatMap(({ points }) => points) ?? pathsOf(meaning).flat();

/** Of what a word may name: that on the airway beside it, an airport at an end, else the nearer navaid. */
export function pointOf(
  { meanings, known, points, here }: Expansion,
  index: number,
): RoutePoint | undefined {
  const { candidates = [] } = meanings[index] ?? {};
  if (candidates.length < 2) return candidates[0];
  const [before, after] = [meanings[index - 1], meanings[index + 1]];
  const ownsProcedure =
    after?.procedure?.kind === 'departure' || before?.procedure?.kind === 'arrival';
  const beside = ownsProcedure ? [] : [...publishedPoints(before), ...publishedPoints(after)];
  const isBareEnd = (!before || !after) && !before?.airways && !after?.airways;
  const formerEnd = !before ? known.former[0] : !after ? known.former.at(-1) : undefined;
  const preferences: ((point: RoutePoint) => boolean)[] = [
    (point) => beside.some((other) => isPublishedAs(point, other)),
    (point) => point.word === formerEnd?.word,
    (point) => isAirport(point) === (ownsProcedure || isBareEnd),
  ];
  const [best = candidates] = preferences
    .map((test) => candidates.filter(test))
    .filter(({ length }) => length > 0);
  const near = points.at(-1) ?? after?.candidates?.[0] ?? here;
  return least(best, (point) => distanceNm(near, point));
}

/** Where two airways or procedures meet, with no point typed between them. */
export function junctionAfter(
  { meanings, points, here }: Expansion,
  index: number,
): RoutePoint | undefined {
  const pair = [meanings[index], meanings[index + 1]];
  const keyOf = ({ ident, lat }: PublishedPoint): string => ident + lat;
  const onward = new Set(publishedPoints(pair[1]).map(keyOf));
  const shared = publishedPoints(pair[0]).filter((point) => onward.has(keyOf(point)));
  const ends = new Set(pair.flatMap(pathsOf).map((path) => keyOf(path[path.length - 1])));
  const from = points.at(-1);
  const [best = shared] = [
    shared.filter((point) => ends.has(keyOf(point))),
    shared.filter((point) => !from || !isPublishedAs(from, point)),
  ].filter(({ length }) => length > 0);
  const goal = meanings.slice(index + 2).find(({ candidates }) => candidates)?.candidates?.[0];
  // The distance to the junction counts double, so that airways which run together are changed at once.
  const junction = least(
    best,
    (point) => 2 * distanceNm(from ?? here, point) + (goal ? distanceNm(point, goal) : 0),
  );
  return junction && waypointPoint(junction);
}

export function addNote(word: RouteWord, note: string, isCaution = false): void {
  word.note = word.note ? `${word.note}. ${note}` : note;
  if (isCaution) word.isCaution = true;
}

/** An airway's exit is typed again after it, and must not make a second point. */
export function addPoint({ points }: Expansion, point: RoutePoint): void {
  const last = points.at(-1);
  if (last?.word !== point.word || isAirport(last) !== isAirport(point)) points.push(point);
}
