import type { RoutePoint } from '@/models/flightRoute';
import type { LatLon } from '@/models/geo';
import { elementsAt, tag, textAt, xmlDocument, type XmlElement } from '@/utils/xml';
import { degreesText, namedPlace, type FilePlaces } from './filePlaces';

export const GPX_TYPE = 'application/gpx+xml';

/** Its first route, or else its waypoints, or else its first track. A line comes before a lone point. */
export function readGpx(gpx: XmlElement): FilePlaces {
  const lists = [
    ...elementsAt(gpx, 'rte').map((rte) => ({
      what: 'first route',
      points: elementsAt(rte, 'rtept'),
    })),
    { what: 'waypoints', points: elementsAt(gpx, 'wpt') },
    ...elementsAt(gpx, 'trk').map((trk) => ({
      what: 'first track',
      points: elementsAt(trk, 'trkseg', 'trkpt'),
    })),
  ].filter(({ points }) => points.length > 0);
  const taken = lists.find(({ points }) => points.length > 1) ?? lists.at(0);
  if (!taken) return { places: [] };
  return {
    places: taken.points.map((point, index) =>
      namedPlace(index, textAt(point, 'name'), point.attributes.lat, point.attributes.lon),
    ),
    note: lists.length > 1 ? `Read only the file’s ${taken.what}` : undefined,
  };
}

export const gpxPoint = (name: string, { lat, lon }: LatLon, children: string[]): string =>
  tag(name, children, { lat: degreesText(lat), lon: degreesText(lon) });

export const gpxDocument = (content: string): string =>
  xmlDocument(
    tag('gpx', [content], {
      version: '1.1',
      creator: 'Isogon',
      xmlns: 'http://www.topografix.com/GPX/1/1',
    }),
  );

export function writeGpx(title: string, points: RoutePoint[]): string {
  const written = points.map((point) => {
    const name = point.waypoint ? point.word : point.label;
    return gpxPoint('rtept', point, name ? [tag('name', name)] : []);
  });
  return gpxDocument(tag('rte', [tag('name', title), ...written]));
}
