import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
  type SkMatrix,
  type SkShader,
} from '@shopify/react-native-skia';
import { clearanceInk, hatchInk, TINT_STOPS_FT, type ReliefInks } from '@/constants/terrain';
import { METRES_PER_FOOT, METRES_PER_NM } from '@/constants/units';
import type { Viewport } from '@/models/camera';
import type { TileCell } from '@/services/charts/resolveTiles';
import type { ClearanceBands } from '@/services/terrain/clearance';
import { patchesOf } from '@/services/terrain/patches';
import { pointsPerNm } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import type { Own, Painter } from '../surface/painter';
import { effectOf, shade, texelMatrix, texelPt } from '../surface/tiles/tileShading';
import { clearanceSource, HATCH_PITCH_PT, RELIEF } from './shaders';

// Any dimmer, amber would be the brown of a sectional's towns at night.
const NIGHT_BRIGHTNESS = { red: 0.55, amber: 0.7 };
// Further than a fling or a pinch goes before JavaScript paints again.
const COVERED_SCREENS = 3;
// Slopes flatten as texels grow, so they are steepened more the further a texel is past this size.
const TRUE_SLOPE_TEXEL_M = 18;
const STEEPENING = 0.35;

export interface TerrainScene {
  view: Viewport;
  cells: TileCell<SkImage>[];
  isNight: boolean;
}

const texelsOf = (image: SkImage, matrix: SkMatrix): SkShader =>
  image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Nearest,
    MipmapMode.None,
    matrix,
  );

export function reliefPainter(
  own: Own,
  { view, cells, isNight }: TerrainScene,
  inks: ReliefInks,
): Painter {
  const { tints, sea, unsurveyed, contrast } = inks[isNight ? 'night' : 'day'];
  const palette = [
    contrast,
    ...TINT_STOPS_FT.map((feet) => feet * METRES_PER_FOOT),
    ...[...tints, sea, unsurveyed].flatMap((color) => [...Skia.Color(color)]),
  ];
  const metresPerPt = METRES_PER_NM / pointsPerNm(view, mercator);
  return shade(own, view, cells, (cell) => {
    const texelM = texelPt(view, cell) * metresPerPt;
    const uniforms = [(texelM / TRUE_SLOPE_TEXEL_M) ** STEEPENING / texelM, ...palette];
    const texels = own(texelsOf(cell.image, Skia.Matrix()));
    return own(
      effectOf(RELIEF).makeShaderWithChildren(uniforms, [texels], texelMatrix(view, cell)),
    );
  });
}

function premultiplied(color: string, brightness: number): number[] {
  const [red, green, blue, alpha] = Skia.Color(color);
  return [...[red, green, blue].map((level) => level * brightness * alpha), alpha];
}

/** Covers the view and far round it. A tile that is missing, loading or damaged is hatched. */
export function clearancePainter(
  own: Own,
  { view, cells, isNight }: TerrainScene,
  { redFromM, amberFromM }: ClearanceBands,
): Painter {
  const uniforms = [
    redFromM,
    amberFromM,
    ((view.x + view.y) * view.scale) % HATCH_PITCH_PT,
    ...premultiplied(clearanceInk.red, isNight ? NIGHT_BRIGHTNESS.red : 1),
    ...premultiplied(clearanceInk.amber, isNight ? NIGHT_BRIGHTNESS.amber : 1),
    ...premultiplied(hatchInk(isNight), 1),
  ];
  function coloring(layers: TileCell<SkImage>[]): SkShader {
    const tiles = layers.map((cell) => own(texelsOf(cell.image, texelMatrix(view, cell))));
    return own(effectOf(clearanceSource(tiles.length)).makeShaderWithChildren(uniforms, tiles));
  }
  const unknown = coloring([]);
  const reach = (COVERED_SCREENS * Math.hypot(view.width, view.height)) / view.scale;
  const area = { x: view.x - reach, y: view.y - reach, width: 2 * reach, height: 2 * reach };
  return shade(own, view, patchesOf(area, cells), (patch) =>
    patch.cells.length > 0 ? coloring(patch.cells) : unknown,
  );
}

export function oneOverAnother(under: Painter, over: Painter): Painter {
  return (canvas, frame) => {
    'worklet';
    canvas.save();
    under(canvas, frame);
    canvas.restore();
    over(canvas, frame);
  };
}
