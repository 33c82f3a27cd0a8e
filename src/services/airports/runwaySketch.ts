import { FEET_PER_NM, RADIANS_PER_DEGREE } from '@/constants/units';
import type { Runway } from '@/models/airports';
import type { LatLon, Point } from '@/models/geo';
import { boxCentre } from '@/utils/camera';
import { distanceNm, initialBearing } from '@/utils/geodesy';
import { boxAround } from '@/utils/polygon';

export interface SketchedRunway {
  runway: Runway;
  ends: [Point, Point];
  widthPt: number;
}

export interface RunwaySketch {
  runways: SketchedRunway[];
  ptPerFoot: number;
  toSketch(place: LatLon): Point;
}

const THINNEST_PT = 3;

const surveyedEnds = ({ ends }: Runway): LatLon[] => ends.flatMap(({ surveyed }) => surveyed ?? []);

/** To scale and true north up, filling the size but for a margin. Null with no surveyed runway. */
export function sketchRunways(
  all: Runway[],
  size: { width: number; height: number; marginPt: number },
): RunwaySketch | null {
  const surveyed = all.filter((runway) => {
    const [start, end] = surveyedEnds(runway);
    return end !== undefined && distanceNm(start, end) > 0;
  });
  if (surveyed.length === 0) return null;

  const [origin] = surveyedEnds(surveyed[0]);
  function toFeet(place: LatLon): Point {
    const feet = distanceNm(origin, place) * FEET_PER_NM;
    const bearing = initialBearing(origin, place) * RADIANS_PER_DEGREE;
    return { x: feet * Math.sin(bearing), y: -feet * Math.cos(bearing) };
  }
  const box = boxAround(surveyed.flatMap(surveyedEnds).map(toFeet));
  const middle = boxCentre(box);
  const ptPerFoot = Math.min(
    (size.width - 2 * size.marginPt) / box.width,
    (size.height - 2 * size.marginPt) / box.height,
  );
  function toSketch(place: LatLon): Point {
    const { x, y } = toFeet(place);
    return {
      x: size.width / 2 + (x - middle.x) * ptPerFoot,
      y: size.height / 2 + (y - middle.y) * ptPerFoot,
    };
  }

  const runways = surveyed.map((runway) => ({
    runway,
    ends: surveyedEnds(runway).map(toSketch) as [Point, Point],
    widthPt: Math.max(THINNEST_PT, (runway.widthFt ?? 0) * ptPerFoot),
  }));
  return { runways, ptPerFoot, toSketch };
}
