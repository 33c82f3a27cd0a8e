import type { PublishedPoint, TerminalRoute } from '@/models/airways';
import type { RoutePoint } from '@/models/flightRoute';
import { isPublishedAs } from './airwayLegs';

type Path = PublishedPoint[];

export interface TerminalPath {
  /** From the airport outward. It ends at the outer point if the procedure reaches that. */
  path: Path;
  /** It has several branches by the airport, of which the path holds only what they share. */
  isPartial: boolean;
}

/** The outer part that all of them share. */
function sharedEnd(paths: Path[]): Path {
  const [first = []] = paths;
  let length = 0;
  while (
    length < first.length &&
    paths.every((path) => path.at(-1 - length) === first.at(-1 - length))
  )
    length++;
  return first.slice(first.length - length);
}

/** Those that reach a point, each cut off there. */
const upTo = (paths: Path[], isEnd: (point: PublishedPoint) => boolean): Path[] =>
  paths.map((path) => path.slice(0, path.findIndex(isEnd) + 1)).filter(({ length }) => length > 0);

export const runwaysOf = ({ bodies }: TerminalRoute, airport: string): string[] => [
  ...new Set(
    bodies.flatMap(({ serves }) =>
      serves.filter((each) => each.startsWith(`${airport}/`)).map((each) => each.split('/')[1]),
    ),
  ),
];

/** `outer` is the point after a departure, or before an arrival. */
export function terminalPath(
  procedure: TerminalRoute,
  airport: string,
  runway: string | null,
  outer: RoutePoint | undefined,
): TerminalPath {
  const isServed = (each: string): boolean =>
    each === airport || (runway ? each === `${airport}/${runway}` : each.startsWith(`${airport}/`));
  const bodies = procedure.bodies
    .filter(({ serves }) => serves.length === 0 || serves.some(isServed))
    .map(({ path }) => path);
  const isOuter = (point: PublishedPoint): boolean =>
    outer !== undefined && isPublishedAs(outer, point);

  const withinBody = upTo(bodies, isOuter);
  // A transition is named for its outer end, so that one outranks any other that passes there.
  const named = procedure.transitions.filter((path) => isOuter(path[path.length - 1]));
  const transition =
    withinBody.length > 0
      ? []
      : sharedEnd(named.length > 0 ? named : upTo(procedure.transitions, isOuter));
  const leading =
    withinBody.length > 0 ? withinBody : upTo(bodies, (point) => point === transition[0]);
  const possible = leading.length > 0 ? leading : bodies;
  const body = sharedEnd(possible);
  return {
    path: [...body, ...transition.filter((point) => point !== body.at(-1))],
    isPartial: possible.some(({ length }) => length > body.length),
  };
}
