import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
  type SkPaint,
  type SkRuntimeEffect,
} from '@shopify/react-native-skia';
import { TILE_PIXELS } from '@/constants/packageKinds';
import { clearanceInk, reliefInk, TINT_STOPS_FT } from '@/constants/terrain';
import { METRES_PER_FOOT, METRES_PER_NM } from '@/constants/units';
import type { Viewport } from '@/models/camera';
import type { TileCell } from '@/services/charts/resolveTiles';
import type { ClearanceBands } from '@/services/terrain/clearance';
import { pointsPerNm } from '@/utils/groundView';
import { mercator } from '@/utils/mercator';
import type { Own, Painter } from '../surface/painter';
import { imagePaint } from '../surface/paints';
import { recordForView } from '../surface/recording';
import { CLEARANCE_FLAGS, HATCH_GAPS, RELIEF } from './shaders';

const NIGHT_BRIGHTNESS = 0.7;
// Slopes flatten as texels grow, so they are steepened more the further a texel is past this size.
const TRUE_SLOPE_TEXEL_M = 18;
const STEEPENING = 0.35;

export interface TerrainScene {
  view: Viewport;
  cells: TileCell<SkImage>[];
  isNight: boolean;
}

const effects = new Map<string, SkRuntimeEffect>();

/** Compiled on first use, so that a flight without terrain pays nothing at start. */
function effectOf(source: string): SkRuntimeEffect {
  const effect = effects.get(source) ?? Skia.RuntimeEffect.Make(source);
  if (!effect) throw new Error('A terrain shader did not compile');
  effects.set(source, effect);
  return effect;
}

function shadeCells(
  own: Own,
  { view, cells }: TerrainScene,
  { source, blend }: { source: string; blend: BlendMode },
  uniforms: (texelPt: number) => number[],
): Painter {
  const paint = own(imagePaint());
  paint.setBlendMode(blend);
  return recordForView(own, view, (canvas) => {
    canvas.translate(view.width / 2, view.height / 2);
    canvas.rotate(-view.bearingDeg, 0, 0);
    for (const { image, part, box } of cells) {
      const side = box.width * view.scale;
      const to = {
        x: (box.x - view.x) * view.scale,
        y: (box.y - view.y) * view.scale,
        width: side,
        height: side,
      };
      const whole = side / part.width;
      const texelPt = whole / TILE_PIXELS;
      const placing = Skia.Matrix([
        texelPt,
        0,
        to.x - part.x * whole,
        0,
        texelPt,
        to.y - part.y * whole,
        0,
        0,
        1,
      ]);
      const texels = image.makeShaderOptions(
        TileMode.Clamp,
        TileMode.Clamp,
        FilterMode.Nearest,
        MipmapMode.None,
      );
      paint.setShader(
        own(effectOf(source).makeShaderWithChildren(uniforms(texelPt), [own(texels)], placing)),
      );
      canvas.drawRect(to, paint);
    }
  });
}

export function reliefPainter(own: Own, scene: TerrainScene): Painter {
  const { tints, sea, unsurveyed } = reliefInk[scene.isNight ? 'night' : 'day'];
  const palette = [
    ...TINT_STOPS_FT.map((feet) => feet * METRES_PER_FOOT),
    ...[...tints, sea, unsurveyed].flatMap((color) => [...Skia.Color(color)]),
  ];
  const metresPerPt = METRES_PER_NM / pointsPerNm(scene.view, mercator);
  return shadeCells(own, scene, { source: RELIEF, blend: BlendMode.SrcOver }, (texelPt) => {
    const texelM = texelPt * metresPerPt;
    return [(texelM / TRUE_SLOPE_TEXEL_M) ** STEEPENING / texelM, ...palette];
  });
}

/** Turns the three flags into inks: hatch where not known, then amber, then red in its place. */
function inkingPaint(isNight: boolean): SkPaint {
  const [hatch, amber, red] = [clearanceInk.hatch, clearanceInk.amber, clearanceInk.red].map(
    (color) => Skia.Color(color),
  );
  return imagePaint(
    [0, 1, 2, 3].flatMap((channel) => {
      const dim = isNight && channel < 3 ? NIGHT_BRIGHTNESS : 1;
      return [
        -hatch[channel],
        dim * amber[channel],
        dim * (red[channel] - amber[channel]),
        0,
        hatch[channel],
      ];
    }),
  );
}

/** The layer starts out unknown, so a tile that is missing, loading or damaged stays hatched. */
export function clearancePainter(
  own: Own,
  scene: TerrainScene,
  { redFromM, amberFromM }: ClearanceBands,
): Painter {
  const inking = own(inkingPaint(scene.isNight));
  const hatchGaps = own(imagePaint());
  hatchGaps.setShader(own(effectOf(HATCH_GAPS).makeShader([])));
  const raiseFlags = shadeCells(
    own,
    scene,
    { source: CLEARANCE_FLAGS, blend: BlendMode.Screen },
    () => [redFromM, amberFromM],
  );
  return (canvas, frame) => {
    'worklet';
    canvas.saveLayer(inking);
    canvas.drawPaint(hatchGaps);
    raiseFlags(canvas, frame);
    canvas.restore();
  };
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
