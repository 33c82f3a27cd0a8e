import {
  ClipOp,
  Skia,
  StrokeCap,
  TileMode,
  type SkPaint,
  type SkShader,
} from '@shopify/react-native-skia';
import type { AeronauticalInks } from '@/constants/aeronauticalInks';
import { AIRSPACE_LOOKS } from '@/constants/airspace';
import { AIRSPACE_KINDS, type AirspaceKind, type OutlinedVolume } from '@/models/airspace';
import { ringsOnPlane } from '@/services/aeronautical/airspaceShapes';
import { clamp } from '@/utils/clamp';
import { fillPaint, strokePaint } from '../surface/paints';
import type { TileCanvas } from '../surface/tiles/drawnTile';

interface Weight {
  linePt: number;
  /** The opacity of its tint. */
  wash: number;
  dashes?: number[];
}

const WEIGHTS: Record<AirspaceKind, Weight> = {
  prohibited: { linePt: 1.4, wash: 0.16 },
  restricted: { linePt: 1.1, wash: 0.06 },
  specialRules: { linePt: 1.1, wash: 0.02 },
  classB: { linePt: 1.7, wash: 0.045 },
  classC: { linePt: 1.7, wash: 0.06 },
  classD: { linePt: 1.3, wash: 0.02, dashes: [6, 3.5] },
  moa: { linePt: 0.9, wash: 0.025 },
  warning: { linePt: 0.8, wash: 0.02 },
  danger: { linePt: 0.8, wash: 0.02 },
  alert: { linePt: 0.9, wash: 0.025 },
  classE: { linePt: 1, wash: 0, dashes: [5, 3.5] },
  modeC: { linePt: 0.8, wash: 0 },
};
const BAND_PT = 6;
const BAND_ZOOM = 7;
/** Close in, a tint may fill the screen, and would only dull it. */
const FADING = { fromZoom: 9, perZoom: 0.03 };

/** Slanting stripes 4 pt apart, which divides a tile's side, so that they run on into the next. */
function hatching(color: string): SkShader {
  const colors = ['00', 'FF', 'FF', '00'].map((alpha) => Skia.Color(color + alpha));
  const [from, to] = [0, 2].map((pt) => ({ x: pt, y: pt }));
  return Skia.Shader.MakeLinearGradient(from, to, colors, [0, 0.15, 0.3, 0.45], TileMode.Repeat);
}

/** What outranks the rest is drawn last. */
export function drawAirspace(
  { canvas, own, pathOf, zoom }: TileCanvas,
  volumes: OutlinedVolume[],
  inks: AeronauticalInks,
): void {
  const boldness = clamp((zoom - 1) / 8, 0.4, 1.15);
  const faded = (paint: SkPaint, opacity: number): SkPaint => (
    paint.setAlphaf(opacity),
    own(paint)
  );

  for (const kind of [...AIRSPACE_KINDS].reverse()) {
    const { linePt, wash, dashes } = WEIGHTS[kind];
    const { ink, edge } = AIRSPACE_LOOKS[kind];
    const color = inks[`${ink}Edge`];
    const paths = volumes
      .filter((volume) => volume.kind === kind && (zoom >= BAND_ZOOM || !volume.isPocket))
      .map((volume) => ({
        isPocket: volume.isPocket,
        path: pathOf(ringsOnPlane(volume), { closed: true, whole: dashes !== undefined }),
      }));
    if (paths.length === 0) continue;

    const opacity = Math.max(0, wash - FADING.perZoom * Math.max(0, zoom - FADING.fromZoom));
    const areas = paths.filter(({ isPocket }) => !isPocket).map(({ path }) => path);
    if (opacity > 0) {
      const tint = faded(fillPaint(color), opacity);
      canvas.save();
      for (const area of areas) {
        canvas.drawPath(area, tint);
        // Each spot is tinted once, or overlapping shelves would add up until land looked like water.
        canvas.clipPath(area, ClipOp.Difference, false);
      }
      canvas.restore();
    }

    if (edge === 'hatched' && zoom >= BAND_ZOOM) {
      const band = faded(strokePaint(color, 2 * BAND_PT * boldness), 0.65);
      band.setShader(own(hatching(color)));
      for (const area of areas) {
        canvas.save();
        canvas.clipPath(area, ClipOp.Intersect, false);
        canvas.drawPath(area, band);
        canvas.restore();
      }
    }

    const line = own(strokePaint(color, linePt * boldness, dashes));
    line.setStrokeCap(StrokeCap.Butt);
    if (edge === 'hatched' || edge === 'thin') line.setAlphaf(zoom < BAND_ZOOM ? 0.55 : 0.8);
    for (const { path } of paths) canvas.drawPath(path, line);
  }
}
