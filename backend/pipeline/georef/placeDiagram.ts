import { RADIANS_PER_DEGREE } from '@/constants/units';
import type { Box } from '@/models/camera';
import type { LatLon } from '@/models/geo';
import type { Lambert } from '@/models/plates';
import { applyAffine, invertAffine } from '@/utils/affine';
import { lambertProjection } from '@/utils/lambert';
import { pageProjection } from '@/utils/platePlacement';
import { boxAround } from '@/utils/polygon';
import type { SurveyedAirport } from '../database/nasr/survey';
import type { Linework } from '../plates/pdf/linework';
import { findDrawnRunways, stripBetween, type Strip } from './drawnRunways';
import type { Transform } from './embedded';
import { findGridStrokes, measureGrid, type GridPiece } from './grid';
import { miss, sum } from './leastSquares';
import { findRunwayFits, type RunwayFit } from './runwayFits';

const GRID_LIMIT_M = { close: 12, loose: 30 };
const LOOSEST_GRID_PT = 2.5;
const LEAST_GRID_LINES = 3;
const LEAST_GRID_SHARE = 0.6;
const EXACT_RUNWAY_M = 5;
const SQUARE_TO_PAGE_DEG = 1;
const SAME_FIT_PT = 3;
// A share of the frame. It rules out an approach's airport sketch, which has a scale of its own.
const LEAST_RUNWAY_SPAN = 0.42;

export const lambertAt = ({ lat, lon }: LatLon): Lambert => ({
  originLat: lat,
  originLon: lon,
  parallels: [lat, lat],
});

function surveyedStrips({ runways }: SurveyedAirport, lambert: Lambert): Strip[] {
  const { toPlane } = lambertProjection(lambert);
  return runways.flatMap(({ ends: [from, to] }) =>
    from?.surveyed && to?.surveyed
      ? stripBetween(toPlane(from.surveyed), toPlane(to.surveyed))
      : [],
  );
}

function gridAgrees({ metresPerPt }: RunwayFit, pieces: GridPiece[], limitM: number): boolean {
  const lengthOf = (some: GridPiece[]): number => sum(some, ({ lengthPt }) => lengthPt);
  const lines = (['lat', 'lon'] as const).map((axis) => {
    const printed = pieces.filter((piece) => piece.axis === axis);
    const right = printed.filter(({ missPt }) => missPt * metresPerPt <= limitM);
    const agrees = lengthOf(right) >= LEAST_GRID_SHARE * lengthOf(printed);
    return agrees ? new Set(right.map(({ degrees }) => degrees)).size : 0;
  });
  return Math.min(...lines) > 0 && lines[0] + lines[1] >= LEAST_GRID_LINES;
}

/**
 * Confirms a fit whose grid is misprinted. Equal parallel runways also fit upside down, so north
 * must be up or to the left, as the FAA prints it.
 */
function runwaysSuffice({ toPage, wholeRunways }: RunwayFit): boolean {
  const northDeg = Math.atan2(toPage.b, -toPage.e) / RADIANS_PER_DEGREE;
  return (
    wholeRunways.filter((missM) => missM <= EXACT_RUNWAY_M).length >= 2 &&
    [0, -90].some((usual) => Math.abs(northDeg - usual) <= SQUARE_TO_PAGE_DEG)
  );
}

function isSameFit(one: RunwayFit, other: RunwayFit, drawn: Strip[]): boolean {
  const toGround = invertAffine(one.toPage);
  return drawn
    .flatMap(({ ends }) => ends)
    .every((point) => miss(other.toPage, [applyAffine(toGround, point), point]) <= SAME_FIT_PT);
}

/** Fits the drawn runways to the surveyed ones. Throws unless something else confirms it. */
export function placeDiagram(linework: Linework, frame: Box, airport: SurveyedAirport): Transform {
  const lambert = lambertAt(airport);
  const surveyed = surveyedStrips(airport, lambert);
  if (surveyed.length === 0) throw new Error(`${airport.faaId} has no surveyed runway ends`);
  const drawn = findDrawnRunways(linework.shapes);
  if (drawn.length === 0) throw new Error('it has no georeferencing and shows no paved runway');

  const fits = findRunwayFits(surveyed, drawn);
  if (fits.length === 0) throw new Error(`its runways do not match those of ${airport.faaId}`);
  const grid = findGridStrokes(linework.strokes, frame);
  const confirmed = fits.flatMap((fit) => {
    const pieces = measureGrid(grid, pageProjection({ ...fit, lambert }));
    const close = gridAgrees(fit, pieces, GRID_LIMIT_M.close);
    // Any two ends can be made to fit, so a fit on only two needs the grid to agree closely.
    const loose =
      fit.ends > 2 &&
      (gridAgrees(fit, pieces, Math.min(GRID_LIMIT_M.loose, LOOSEST_GRID_PT * fit.metresPerPt)) ||
        runwaysSuffice(fit));
    return close || loose ? { ...fit, close } : [];
  });
  const [best, ...rivals] = confirmed
    .filter((fit) => fit.close || !confirmed.some(({ close, ends }) => close && ends >= fit.ends))
    .sort((a, b) => b.ends - a.ends);
  if (!best) throw new Error(`its grid does not confirm the runways of ${airport.faaId}`);
  if (!rivals.every((rival) => isSameFit(best, rival, drawn))) {
    throw new Error(`the runways of ${airport.faaId} fit it in more than one way`);
  }
  const ends = surveyed.flatMap((runway) =>
    runway.ends.map((end) => applyAffine(best.toPage, end)),
  );
  const { width, height } = boxAround(ends);
  if (Math.max(width / frame.width, height / frame.height) < LEAST_RUNWAY_SPAN) {
    throw new Error(`it has no georeferencing, and only a sketch of ${airport.faaId}`);
  }
  return { lambert, toPage: best.toPage };
}
