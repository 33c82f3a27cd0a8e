import type { Viewport } from '@/models/camera';
import type { LatLon, Point } from '@/models/geo';
import { boxCentre, planeToScreen, withCamera } from '@/utils/camera';
import {
  frameClear,
  hasClearSquare,
  largestClearBox,
  nearestClearSpot,
  zoomClear,
  type ControlLayout,
  type Framing,
} from '@/utils/clearSpace';
import { mercatorBox } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import type { MapFocus } from './mapService';

// Scales are screen points across the whole world.
/** Where a sectional's print is comfortable to read. */
export const READING_SCALE = 2 ** 18.7;
/** Further out than this, going to a place also zooms in. */
export const OVERVIEW_SCALE = 2 ** 15;
/** A destination that needs a wider view than this is left off the screen. */
const WIDEST_COURSE_SCALE = 2 ** 14;

/** How far down the screen the airplane sits. In Track Up it is low, to show what is ahead. */
const AIRPLANE_DROP = { northUp: 0.54, trackUp: 0.74 };
/** The view zooms back in only for this much more room, so that it cannot hunt to and fro. */
const WORTH_ZOOMING_IN = 1.25;
/** With less room, as above a card that is drawn right up, zooming out would show nothing useful. */
const LEAST_ROOM_PT = 112;

/** What the map keeps in sight, beside the airplane. */
export interface Subject {
  /**
   * `touched` stays where the finger found it, unless a control covers it. `sought` goes to the
   * middle. For a `destination`, the map zooms out about the airplane.
   */
  kind: 'touched' | 'sought' | 'destination';
  /** On the Mercator square. The first is the one that is placed. */
  points: Point[];
  /** The present view, which changes as little as it can. */
  view: Viewport;
}

export interface Situation {
  layout: ControlLayout;
  /** Null while the map does not follow it. */
  airplane: Point | null;
  trackUp: boolean;
  bearingDeg: number;
}

export function subjectOfFocus(focus: MapFocus, view: Viewport): Subject {
  if ('place' in focus) {
    const isTooWide = view.scale < (focus.closeUp ? READING_SCALE : OVERVIEW_SCALE);
    return {
      kind: focus.withAirplane ? 'destination' : 'sought',
      points: [mercator.toPlane(focus.place)],
      view: isTooWide ? { ...view, scale: READING_SCALE } : view,
    };
  }
  const box = mercatorBox(focus.bounds);
  const corners = [box.x, box.x + box.width].flatMap((x) =>
    [box.y, box.y + box.height].map((y) => ({ x, y })),
  );
  const closest = { ...view, scale: 2 * READING_SCALE };
  return { kind: 'sought', points: [boxCentre(box), ...corners], view: closest };
}

/** A card may be about a place far off the screen, such as the active point. The map does not go there. */
export function subjectOfTouch(places: LatLon[], view: Viewport): Subject | null {
  const points = places.map(mercator.toPlane).filter((point) => {
    const { x, y } = planeToScreen(view, point);
    return Math.abs(x / view.width - 0.5) < 0.6 && Math.abs(y / view.height - 0.5) < 0.6;
  });
  return points.length > 0 ? { kind: 'touched', points, view } : null;
}

export function airplaneSpot({ layout, trackUp }: Pick<Situation, 'layout' | 'trackUp'>): Point {
  const { area } = layout;
  const y = area.y + area.height * AIRPLANE_DROP[trackUp ? 'trackUp' : 'northUp'];
  return nearestClearSpot(layout, { x: boxCentre(area).x, y });
}

/** Where the followed airplane goes, or else the subject's first point, so that none is hidden. */
export function frameSubject(
  { kind, points, view }: Subject,
  situation: Situation,
  before: Framing | null,
): Framing {
  const { layout, airplane, bearingDeg } = situation;
  const anchor = airplane ?? points[0];
  const unitView = withCamera(
    { width: 0, height: 0, wraps: true },
    { ...anchor, scale: 1, bearingDeg },
  );
  const offsets = [anchor, ...points].map((point) => planeToScreen(unitView, point));

  function wantedSpot(): Point {
    if (airplane) return airplaneSpot(situation);
    if (kind === 'touched') return planeToScreen(view, anchor);
    const { y } = boxCentre(largestClearBox(layout));
    return { x: boxCentre(layout.area).x, y };
  }

  const wanted = { spot: wantedSpot(), scale: view.scale };
  if (kind === 'destination' && airplane)
    return zoomClear(layout, offsets.slice(1), wanted, WIDEST_COURSE_SCALE) ?? wanted;
  if (before && !hasClearSquare(layout, LEAST_ROOM_PT))
    return { ...before, spot: nearestClearSpot(layout, before.spot) };
  const best = frameClear(layout, offsets, wanted);
  if (!before || best.scale > before.scale * WORTH_ZOOMING_IN) return best;
  const spot = airplane ? wanted.spot : before.spot;
  return frameClear(layout, offsets, { spot, scale: before.scale });
}
