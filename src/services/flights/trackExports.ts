import { METRES_PER_FOOT } from '@/constants/units';
import type { SharedFile } from '@/models/documents';
import type { TrackedFlight, TrackPoint } from '@/models/flights';
import { fileName } from '@/utils/fileName';
import { inBatches } from '@/utils/inBatches';
import { paced } from '@/utils/paced';
import { tag, xmlDocument } from '@/utils/xml';
import { degreesText } from '../routeFiles/filePlaces';
import { GPX_TYPE, gpxDocument, gpxPoint } from '../routeFiles/gpx';
import { flightName } from './flightWords';

export type TrackFormat = 'gpx' | 'kml';

const KML_TYPE = 'application/vnd.google-earth.kml+xml';
const POINTS_AT_ONCE = 500;

const metres = (feet: number): string => (feet * METRES_PER_FOOT).toFixed(1);
const instant = (at: number): string => new Date(at).toISOString().replace('.000', '');

/** A day's flying has tens of thousands of points. */
async function writeEach(
  track: TrackPoint[],
  write: (point: TrackPoint) => string,
): Promise<string[]> {
  const batches = inBatches(track, POINTS_AT_ONCE).map((batch) => paced(() => batch.map(write)));
  return (await Promise.all(batches)).flat();
}

async function gpxOf(title: string, track: TrackPoint[]): Promise<string> {
  const points = await writeEach(track, (point) =>
    gpxPoint('trkpt', point, [
      ...(point.altitudeFt === null ? [] : [tag('ele', metres(point.altitudeFt))]),
      tag('time', instant(point.at)),
    ]),
  );
  return gpxDocument(tag('trk', [tag('name', title), tag('trkseg', points)]));
}

/** KML reads a missing altitude as sea level. So a few such points are left out, and with many the line lies on the ground. */
async function kmlOf(title: string, { flight, track }: TrackedFlight): Promise<string> {
  const withAltitude = track.filter(({ altitudeFt }) => altitudeFt !== null);
  const isAloft = withAltitude.length >= 0.9 * track.length;
  const coordinates = await writeEach(isAloft ? withAltitude : track, ({ lat, lon, altitudeFt }) =>
    [
      degreesText(lon),
      degreesText(lat),
      ...(altitudeFt === null ? [] : [metres(altitudeFt)]),
    ].join(),
  );
  const placemark = tag('Placemark', [
    tag('name', title),
    tag('TimeSpan', [tag('begin', instant(flight.takeoffAt)), tag('end', instant(flight.endedAt))]),
    tag('LineString', [
      tag('altitudeMode', isAloft ? 'absolute' : 'clampToGround'),
      tag('coordinates', coordinates.join(' ')),
    ]),
  ]);
  return xmlDocument(tag('kml', [placemark], { xmlns: 'http://www.opengis.net/kml/2.2' }));
}

export async function exportTrack(
  tracked: TrackedFlight,
  format: TrackFormat,
): Promise<SharedFile> {
  const { flight, track } = tracked;
  const day = instant(flight.takeoffAt).slice(0, 10);
  const title = `${day} ${flightName(flight)}${flight.isSimulated ? ' (simulated)' : ''}`;
  const name = fileName(title, format);
  return format === 'gpx'
    ? { name, mimeType: GPX_TYPE, text: await gpxOf(title, track) }
    : { name, mimeType: KML_TYPE, text: await kmlOf(title, tracked) };
}
