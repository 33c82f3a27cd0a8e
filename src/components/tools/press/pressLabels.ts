import type { SkFont } from '@shopify/react-native-skia';
import type { Box, Viewport } from '@/models/camera';
import type { GroundProjection, LatLon, Point } from '@/models/geo';
import type { LabelSpot } from '@/models/labels';
import type { Position } from '@/models/position';
import { screenToPlane } from '@/utils/camera';
import { formatTimeEnRoute } from '@/utils/format';
import { distanceNm } from '@/utils/geodesy';
import { consecutivePairs, describeLeg, joinKnown, type LegTerms } from '@/utils/legs';
import { greatCircleOnPlane, partWayAlong, segmentsOnScreen } from '@/utils/planeLine';
import {
  BOLD_INKS,
  pillArt,
  spotsBeside,
  squareBox,
  type Art,
  type Label,
} from '../../surface/labels/art';
import { HANDLE_RADIUS } from './pressPainters';

const PIN_ROOM: Box = { x: -14, y: -40, width: 28, height: 42 };
const HANDLE_ROOM = squareBox(HANDLE_RADIUS + 2);
const SHARES_OF_A_LEG = [0.5, 0.4, 0.6, 0.3, 0.7, 0.2, 0.8, 0.1, 0.9];
// How far from its middle a label may stand off a leg that is too short to carry it.
const STAND_OFFS_PT = [20, 40, 60];

interface Lettering {
  ground: GroundProjection;
  font: SkFont;
}

/** One pressed point: its name, and the time to it. */
export function pinLabel(
  { ground, font }: Lettering,
  place: LatLon,
  name: string | undefined,
  position: Position | null,
): Label {
  const nm = position && distanceNm(position, place);
  const words = joinKnown(name, formatTimeEnRoute(nm, position?.groundSpeedKt ?? null));
  const text = words ? pillArt(font, [words], BOLD_INKS) : undefined;
  const spots = text && spotsBeside(PIN_ROOM, text, ['above', 'right', 'left', 'below']);
  const at = ground.toPlane(place);
  return {
    id: 'pin',
    priority: 'measure',
    at,
    isVital: true,
    room: PIN_ROOM,
    text,
    ident: name,
    spots,
  };
}

/** Along as much of a line as is in sight, from the middle outward, and then beside the middle. */
function spotsAlong(line: Point[], view: Viewport, text: Art): LabelSpot[] {
  const segments = segmentsOnScreen(view, line);
  const along = SHARES_OF_A_LEG.flatMap((share) => partWayAlong(segments, share) ?? []).map(
    (screen) => ({ x: 0, y: 0, at: screenToPlane(view, screen) }),
  );
  if (along.length === 0) return [];
  const beside = STAND_OFFS_PT.flatMap((gap) =>
    spotsBeside(squareBox(gap), text, ['above', 'below', 'right', 'left']),
  );
  return [...along, ...beside.map((spot) => ({ ...spot, at: along[0].at, isLastResort: true }))];
}

/** Two or more pressed points: room for their handles, and each leg's bearings and length. */
export function legLabels(
  { ground, font }: Lettering,
  places: LatLon[],
  terms: LegTerms,
  view: Viewport,
): Label[] {
  const handles = places.map((place, index): Label => ({
    id: `handle ${index}`,
    priority: 'measure',
    at: ground.toPlane(place),
    room: HANDLE_ROOM,
  }));
  const legs = consecutivePairs(places).flatMap(([from, to], index): Label | [] => {
    const text = pillArt(font, describeLeg(from, to, terms), BOLD_INKS);
    const line = greatCircleOnPlane(ground, from, to);
    const spots = spotsAlong(line, view, text);
    if (spots.length === 0) return [];
    return { id: `leg ${index}`, priority: 'measure', at: line[0], isVital: true, text, spots };
  });
  return [...handles, ...legs];
}
