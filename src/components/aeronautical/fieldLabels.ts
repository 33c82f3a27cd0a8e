import type { Point } from '@/models/geo';
import { MINOR_FIELD_ZOOM, type ChartedField } from '@/services/aeronautical/fields';
import type { ChartedRunway } from '@/services/aeronautical/runways';
import type { Claim } from '@/services/aeronautical/spacing';
import { pointGap } from '@/utils/camera';
import { formatWhole } from '@/utils/format';
import { mercator, scaleAtZoom } from '@/utils/mercator';
import { pointAlong } from '@/utils/planeLine';
import { spotsBeside, type Art, type Label } from '../surface/labels/art';
import { floatingLabel } from './floatingLabel';
import { linesArt, plaqueArt, type Line } from './lettering';
import type { Print } from './pens';
import { dotSymbol, fieldColor, fieldSymbol } from './symbols';

const FROM_ZOOM = { city: 4, symbol: 7, name: 9.25, minorName: 11, figures: 10.5 };
/** A field that shows by this zoom is a city's main one. */
const HUB_ZOOM = 3.5;
// How long a runway must be on the screen.
const REPLACES_SYMBOL_PT = 56;
const NUMBERED_PT = 90;
const NUMBER_PAST_END_PT = 15;

const LONG_NAME = 22;

const gapPt = (zoom: number): number => (zoom < 4 ? 30 : zoom < 7 ? 50 : zoom < 8.5 ? 34 : 14);

const lengthPt = ({ ends }: ChartedRunway, zoom: number): number =>
  pointGap(...ends) * scaleAtZoom(zoom);

/** "Boeing Fld" for "Boeing Fld/King County Intl". */
const shorten = (name: string): string =>
  name.length > LONG_NAME ? name.split(/\/| \(/)[0] : name;

function textOf(print: Print, field: ChartedField): Art {
  const { zoom, inks } = print;
  const { ident, name, city, elevationFt, longestRunwayFt, fromZoom, type } = field;
  const isHub = fromZoom <= HUB_ZOOM;
  const isMinor = fromZoom >= MINOR_FIELD_ZOOM;
  const sizePt = isMinor
    ? 10.5
    : (zoom < FROM_ZOOM.symbol ? 11 : 12) + (isHub && zoom > 3 ? 1.5 : 0);
  const lines: Line[] = [[ident, sizePt, fieldColor(print, field)]];
  if (zoom >= FROM_ZOOM[isMinor ? 'minorName' : 'name']) {
    if (type !== 'heliport' || zoom >= FROM_ZOOM.minorName + 1)
      lines.push([shorten(name), 10, inks.quiet]);
  } else if (isHub && city && zoom >= FROM_ZOOM.city) lines.push([city, 10, inks.quiet]);

  const figures = [
    elevationFt !== null && `Elev ${formatWhole(elevationFt)}`,
    longestRunwayFt !== null && `Rwy ${formatWhole(longestRunwayFt)}`,
  ].filter(Boolean);
  if (!isMinor && zoom >= FROM_ZOOM.figures && figures.length > 0) {
    lines.push([figures.join(' · '), 10, inks.quiet]);
  }
  return linesArt(print, lines);
}

function symbolOf(print: Print, field: ChartedField): Art {
  if (print.zoom >= FROM_ZOOM.symbol) return fieldSymbol(print, field);
  const isBold = field.fromZoom <= HUB_ZOOM && print.zoom >= FROM_ZOOM.city;
  return dotSymbol(print, fieldColor(print, field), isBold ? 4.5 : 3);
}

/** Points at which a text clears the runways however the map is turned, the nearest first. */
function pointsRound(at: Point, runways: ChartedRunway[], { box }: Art, zoom: number): Point[] {
  const ends = runways.flatMap((runway) => runway.ends);
  const clearance = Math.hypot(box.width, box.height) / 2 / scaleAtZoom(zoom);
  return Array.from({ length: 12 }, (_, hour) => {
    const [east, south] = [Math.sin((hour * Math.PI) / 6), Math.cos((hour * Math.PI) / 6)];
    const reach = Math.max(...ends.map(({ x, y }) => (x - at.x) * east + (y - at.y) * south));
    return { x: at.x + (reach + clearance) * east, y: at.y + (reach + clearance) * south };
  }).sort((a, b) => pointGap(a, at) - pointGap(b, at));
}

/** Once a field's runways are large enough to be read, they take the place of its symbol. */
export function fieldLabel(
  print: Print,
  field: ChartedField,
  runways: ChartedRunway[],
  claim: Claim,
): Label | [] {
  const { zoom } = print;
  const at = mercator.toPlane(field);
  if (!claim(at, gapPt(zoom))) return [];
  const text = textOf(print, field);
  const id = `field ${field.ident}`;
  const isPlain = field.fromZoom < MINOR_FIELD_ZOOM && field.isPublic;
  if (isPlain && runways.some((runway) => lengthPt(runway, zoom) >= REPLACES_SYMBOL_PT)) {
    return floatingLabel(id, text, [...pointsRound(at, runways, text, zoom), at]);
  }
  const symbol = symbolOf(print, field);
  const spots = spotsBeside(symbol.box, text, ['below', 'above', 'right', 'left']);
  const ident = zoom < FROM_ZOOM.figures ? field.ident : undefined;
  return { id, priority: 'place', at, symbol, text, ident, spots };
}

export function runwayLabels(print: Print, runway: ChartedRunway): Label[] {
  const length = lengthPt(runway, print.zoom);
  if (length < NUMBERED_PT) return [];
  return runway.ends.map((end, index) => {
    const points = [1, 2.3, 3.6, -1.2, -3].map((steps) =>
      pointAlong(end, runway.ends[1 - index], (-steps * NUMBER_PAST_END_PT) / length),
    );
    const text = plaqueArt(print, [end.id, 10.5, print.inks.paved]);
    return floatingLabel(`runway ${runway.airportId} ${end.id}`, text, points);
  });
}
