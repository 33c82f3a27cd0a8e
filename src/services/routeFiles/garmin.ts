import { MAX_ROUTE_POINTS, type NamedPlace, type RoutePoint } from '@/models/flightRoute';
import { tripChoicesSchema } from '@/models/navLog';
import { groupBy } from '@/utils/groupBy';
import { isSamePlace } from '@/utils/legs';
import { elementsAt, tag, textAt, xmlDocument, type XmlElement } from '@/utils/xml';
import { degreesText, namedPlace, type FilePlaces } from './filePlaces';

const USER = 'USER WAYPOINT';
const OUR_MARK = 'Isogon';
const UNNAMED = /^WP\d{3}$/;
// The format allows 12, but panel units show fewer.
const LONGEST_IDENTIFIER = 6;

export interface GarminPoint extends RoutePoint {
  isNdb: boolean;
}

const word = (element: XmlElement, name: string): string => textAt(element, name).toUpperCase();

export function readGarmin(plan: XmlElement): FilePlaces {
  const table = elementsAt(plan, 'waypoint-table', 'waypoint');
  const stops = elementsAt(plan, 'route', 'route-point');
  const byIdentifier = groupBy(table, (row) => word(row, 'identifier'));
  const isOurs = textAt(plan, 'file-description') === OUR_MARK;

  function placeOf(row: XmlElement, index: number): NamedPlace {
    const identifier = textAt(row, 'identifier');
    const isOwnPoint = isOurs && word(row, 'type') === USER;
    const name = isOwnPoint ? textAt(row, 'waypoint-description') : identifier;
    return namedPlace(index, name, textAt(row, 'lat'), textAt(row, 'lon'));
  }

  function locate(stop: XmlElement, index: number): NamedPlace {
    const identifier = word(stop, 'waypoint-identifier');
    const point = `Point ${index + 1} (${identifier.slice(0, 20)})`;
    const namesakes = byIdentifier.get(identifier) ?? [];
    if (namesakes.length === 0) throw new Error(`${point} is not in the file’s waypoint table`);
    if (namesakes.length > MAX_ROUTE_POINTS) throw new Error(`${point} is listed too often`);
    // Programs leave either field empty, so each narrows the choice only where it can.
    const rows = ['type', 'country-code'].reduce((left, field) => {
      const alike = left.filter((row) => word(row, field) === word(stop, `waypoint-${field}`));
      return alike.length > 0 ? alike : left;
    }, namesakes);
    const isInRouteOrder = table.length === stops.length && rows.includes(table[index]);
    const [place, ...others] = (isInRouteOrder ? [table[index]] : rows).map((row) =>
      placeOf(row, index),
    );
    if (others.every((other) => isSamePlace(place, other))) return place;
    throw new Error(`${point} is in two places in the file’s waypoint table`);
  }

  const altitudeFt = Number(textAt(plan, 'flight-data', 'altitude-ft'));
  return {
    places: stops.map(locate),
    altitudeFt: tripChoicesSchema.shape.altitudeFt.safeParse(altitudeFt).data ?? undefined,
  };
}

function typeOf({ waypoint, isNdb }: GarminPoint): string {
  if (!waypoint) return USER;
  return { airport: 'AIRPORT', navaid: isNdb ? 'NDB' : 'VOR', fix: 'INT', visualWaypoint: 'INT' }[
    waypoint.kind
  ];
}

/** An identifier takes only capitals and digits, so a pilot's own name goes in the description. */
export function writeGarmin(title: string, points: GarminPoint[], now: number): string {
  const taken = new Set(points.map((point) => point.word));

  function identifierOf({ waypoint, word: ident, label }: GarminPoint, index: number): string {
    if (waypoint) return ident;
    const short = (label ?? '')
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, '')
      .slice(0, LONGEST_IDENTIFIER);
    const isFree = short && !taken.has(short) && !UNNAMED.test(short);
    taken.add(short);
    return isFree ? short : `WP${String(index + 1).padStart(3, '0')}`;
  }

  const rows = new Set<string>();
  const stops = points.map((point, index) => {
    const keys = Object.entries({
      identifier: identifierOf(point, index),
      type: typeOf(point),
      'country-code': '',
    });
    rows.add(
      tag('waypoint', [
        ...keys.map(([name, value]) => tag(name, value)),
        tag('lat', degreesText(point.lat)),
        tag('lon', degreesText(point.lon)),
        tag('comment', ''),
        ...(!point.waypoint && point.label ? [tag('waypoint-description', point.label)] : []),
      ]),
    );
    return tag(
      'route-point',
      keys.map(([name, value]) => tag(`waypoint-${name}`, value)),
    );
  });

  const routeName = title
    .toUpperCase()
    .replace(/[^A-Z0-9 ]/g, '')
    .slice(0, 25);
  const parts = [
    tag('file-description', OUR_MARK),
    tag('created', new Date(now).toISOString().replace(/\.\d+/, '')),
    tag('waypoint-table', [...rows]),
    tag('route', [tag('route-name', routeName), tag('flight-plan-index', 1), ...stops]),
  ];
  return xmlDocument(
    tag('flight-plan', parts, { xmlns: 'http://www8.garmin.com/xmlschemas/FlightPlan/v1' }),
  );
}
