import { DAY_MS } from '@/constants/units';
import type { LonLatRing } from '@/models/geo';
import type { AltitudeLimit, TfrArea, TfrPeriod } from '@/models/weather';
import { instantOrNull } from '@/utils/weather/reportTime';
import { circleRing, tfrArea } from '@/utils/weather/tfrAreas';
import { isRealPlace } from '@/utils/isRealPlace';
import type { Overlay, Vertex } from './overlays';

const SURFACE: AltitudeLimit = { feet: 0, reference: 'AGL' };
const FULL_RECORD_VERTICES = 64;
// A notice is on the air from shortly before its first period until its last one ends.
const ON_AIR_MARGIN_MS = 45 * DAY_MS;

interface Outline {
  ring: LonLatRing;
  overlay: Overlay;
  limits: AltitudeLimit[];
}

function limitAt(feet: number, { reference }: Overlay): AltitudeLimit {
  return feet === 0 ? SURFACE : { feet, reference };
}

function yearsOn(at: number, years: number): number {
  const date = new Date(at);
  return date.setUTCFullYear(date.getUTCFullYear() + years);
}

/** The dates have no year, and the nearest one would make a year-long TFR look over, or not begun. */
function scheduleOf({ startAt, endAt }: Overlay, now: number): TfrPeriod[] {
  if (startAt === null && endAt === null) return [];
  let start = startAt !== null && startAt > now + ON_AIR_MARGIN_MS ? yearsOn(startAt, -1) : startAt;
  let end = endAt !== null && endAt < now - ON_AIR_MARGIN_MS ? yearsOn(endAt, 1) : endAt;
  if (start !== null && end !== null && end <= start) {
    if (end <= now) end = yearsOn(end, 1);
    else start = yearsOn(start, -1);
  }
  return [{ startAt: instantOrNull(start), endAt: instantOrNull(end), daily: null }];
}

/** A ring is sent once for its top and may be sent again for its floor, in one record or two. */
function outlinesOf(overlays: Overlay[]): Outline[] {
  const outlines = new Map<string, Outline>();
  let corners: Vertex[] = [];

  function closeRing(overlay: Overlay): void {
    const ring: LonLatRing = corners.map(({ lon, lat }) => [lon, lat]);
    const key = `${ring} ${overlay.startAt} ${overlay.endAt}`;
    const limit = limitAt(Math.max(...corners.map(({ feet }) => feet)), overlay);
    outlines.set(key, { ring, overlay, limits: [...(outlines.get(key)?.limits ?? []), limit] });
    corners = [];
  }

  overlays.forEach((overlay, index) => {
    for (const vertex of overlay.vertices) {
      corners.push(vertex);
      const isBackAtStart = vertex.lat === corners[0].lat && vertex.lon === corners[0].lon;
      if (corners.length > 3 && isBackAtStart) closeRing(overlay);
    }
    const runsOn = overlay.vertices.length === FULL_RECORD_VERTICES && index + 1 < overlays.length;
    if (corners.length > 0 && !runsOn) closeRing(overlay);
  });
  return [...outlines.values()];
}

/** One notice's overlays as its areas. */
export function overlayAreas(overlays: Overlay[], now: number): TfrArea[] {
  const inForce = overlays.filter(({ cancelled }) => !cancelled);
  const places = inForce.flatMap(({ vertices, cylinders }) => [...vertices, ...cylinders]);
  if (!places.every(({ lat, lon }) => isRealPlace(lat, lon))) return [];

  const circles = inForce.flatMap((overlay) =>
    overlay.cylinders.map((cylinder): Outline => ({
      ring: circleRing(cylinder, cylinder.radiusNm),
      overlay,
      limits: [limitAt(cylinder.floorFt, overlay), limitAt(cylinder.topFt, overlay)],
    })),
  );
  return [...circles, ...outlinesOf(inForce)].map(({ ring, overlay, limits }) => {
    const [top, ...lower] = limits.sort((a, b) => b.feet - a.feet);
    return tfrArea(ring, {
      name: null,
      floor: lower.find(({ feet }) => feet < top.feet) ?? SURFACE,
      ceiling: top.feet > 0 ? top : null,
      schedule: scheduleOf(overlay, now),
    });
  });
}
