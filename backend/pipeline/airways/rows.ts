import {
  ONWARD,
  type Airway,
  type AirwayPoint,
  type PackedAirwayPoint,
  type PackedPoint,
  type PublishedPoint,
  type TerminalRoute,
} from '@/models/airways';
import { boundsOfPlaces } from '@/utils/boundsOfPlaces';

// About a metre.
const rounded = (degrees: number): number => Number(degrees.toFixed(5));

const packPoint = ({ ident, kind, lat, lon }: PublishedPoint): PackedPoint => [
  ident,
  kind === 'navaid' ? 1 : 0,
  rounded(lat),
  rounded(lon),
];

function packAirwayPoint(point: AirwayPoint): PackedAirwayPoint {
  const packed: PackedAirwayPoint = [
    ...packPoint(point),
    ONWARD.indexOf(point.onward),
    point.meaFt,
  ];
  if (point.reverseMeaFt !== point.meaFt) packed.push(point.reverseMeaFt);
  return packed;
}

export const airwayRow = ({ name, points }: Airway): object => ({
  name,
  ...boundsOfPlaces(points),
  points: JSON.stringify(points.map(packAirwayPoint)),
});

export function terminalRouteRow({ name, bodies, transitions, ...rest }: TerminalRoute): object {
  const points = [...new Set([...bodies.flatMap(({ path }) => path), ...transitions.flat()])];
  const indexed = (path: PublishedPoint[]): number[] => path.map((point) => points.indexOf(point));
  const paths: Omit<TerminalRoute<number>, 'name'> = {
    ...rest,
    bodies: bodies.map(({ serves, path }) => ({ serves, path: indexed(path) })),
    transitions: transitions.map(indexed),
  };
  return { name, points: JSON.stringify(points.map(packPoint)), paths: JSON.stringify(paths) };
}
