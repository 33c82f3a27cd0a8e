import { FIX_TRIANGLE, WAYPOINT_STAR } from '@/constants/chartSymbols';
import type { WaypointListing } from '@/models/airports';
import type { LatLon } from '@/models/geo';
import { AIRWAY_ZOOMS, type ChartedLeg } from '@/services/aeronautical/airwayLegs';
import { createSpacing, type Claim } from '@/services/aeronautical/spacing';
import { pointGap } from '@/utils/camera';
import { mercator, scaleAtZoom } from '@/utils/mercator';
import { partWayAlong, type Segment } from '@/utils/planeLine';
import { spotsBeside, type Art, type Label } from '../surface/labels/art';
import { floatingLabel } from './floatingLabel';
import { linesArt, plaqueArt, type Line } from './lettering';
import type { Print } from './pens';
import { navaidSymbol, pointSymbol } from './symbols';

const FREQUENCY_ZOOM = 8;
const GAP_PT = { navaid: 18, fix: 34, sameName: 220 };
const SHORTEST_NAMED_PT = 60;
const NAME_SHARES = [0.5, 0.35, 0.65, 0.2, 0.8];

function pointLabel(print: Print, place: LatLon, symbol: Art, line: Line): Label {
  const text = linesArt(print, [line]);
  return {
    id: `point ${place.lat} ${place.lon}`,
    priority: 'place',
    at: mercator.toPlane(place),
    symbol,
    text,
    ident: line[0],
    spots: spotsBeside(symbol.box, text),
  };
}

export function navaidLabel(print: Print, navaid: WaypointListing, claim: Claim): Label | [] {
  const { kind, ident, type, frequency } = navaid;
  const { inks, zoom } = print;
  if (!claim(mercator.toPlane(navaid), GAP_PT.navaid)) return [];
  if (kind !== 'navaid') {
    const star = pointSymbol(print, WAYPOINT_STAR, inks.quiet);
    return pointLabel(print, navaid, star, [ident, 10, inks.quiet]);
  }
  const tuned = type?.includes('NDB') ? frequency : frequency?.toFixed(2).replace(/0$/, '');
  const words = tuned && zoom >= FREQUENCY_ZOOM ? `${ident} ${tuned}` : ident;
  return pointLabel(print, navaid, navaidSymbol(print, type ?? ''), [words, 10.5, inks.navaid]);
}

/** The airways' names, and then their fixes. */
export function airwayLabels(print: Print, legs: ChartedLeg[], claim: Claim): Label[] {
  const { inks, zoom } = print;
  const spacings = new Map<string, Claim>();
  const names = legs.flatMap(({ id, names, line, isRnav }) => {
    if (pointGap(line[0], line[line.length - 1]) * scaleAtZoom(zoom) < SHORTEST_NAMED_PT) return [];
    const segments = line.slice(1).map((to, index): Segment => [line[index], to]);
    const text = plaqueArt(print, [names.join(' '), 10, inks[isRnav ? 'rnav' : 'victor']]);
    const points = NAME_SHARES.map((share) => partWayAlong(segments, share)!);
    if (!spacings.has(text.key)) spacings.set(text.key, createSpacing(scaleAtZoom(zoom)));
    const isNew = spacings.get(text.key)!(points[0], GAP_PT.sameName);
    return isNew ? floatingLabel(`airway ${id}`, text, points) : [];
  });
  if (zoom < AIRWAY_ZOOMS.fix) return names;
  const triangle = pointSymbol(print, FIX_TRIANGLE, inks.victor);
  const fixes = legs
    .flatMap(({ ends }) => ends)
    .filter((point) => point.kind === 'fix' && claim(mercator.toPlane(point), GAP_PT.fix))
    .map((fix) => pointLabel(print, fix, triangle, [fix.ident, 10, inks.victor]));
  return [...names, ...fixes];
}
