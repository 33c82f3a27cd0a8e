import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
} from '@shopify/react-native-skia';
import { ECHOES, FIRST_ECHO, RADAR_INKS, UNKNOWN } from '@/constants/radar';
import type { Box, Viewport } from '@/models/camera';
import { RASTER_SIDE } from '@/services/radar/raster';
import { growBox } from '@/utils/boxes';
import type { Own, Painter } from '../surface/painter';
import { fromMiddle } from '../surface/tiles/tilePainter';
import { effectOf, shade } from '../surface/tiles/tileShading';

/** Wider than the terrain warning's hatch, and leaning the other way. */
const HATCH_PITCH_PT = 16;
/** Further than a fling or a pinch goes before JavaScript paints again. */
const COVERED_BOXES = 1.5;

// Each level is edged in its full color, so that a thin fill reads on a busy chart.
const RADAR = `
uniform shader levels;
uniform float2 corner;
uniform float texelsPerPt;
uniform float hatchPhase;
uniform float2 fillOpacities;
uniform float edgeBrightness;
uniform float4 hatch;
uniform float4 inks[${ECHOES.length}];

float levelAt(float2 at) {
  return floor(float(levels.eval((at - corner) * texelsPerPt).a) * 255.0 + 0.5);
}

half4 main(float2 at) {
  float2 texel = (at - corner) * texelsPerPt;
  float level = texel == clamp(texel, 0.0, ${RASTER_SIDE}.0) ? levelAt(at) : ${UNKNOWN}.0;
  if (level < ${FIRST_ECHO}.0) {
    float offStripe = abs(mod(at.x - at.y + hatchPhase, ${HATCH_PITCH_PT}.0) - 2.0);
    float cover = level == ${UNKNOWN}.0 ? saturate(1.6 - offStripe) : 0.0;
    return half4(float4(hatch.rgb, 1.0) * hatch.a * cover);
  }
  float3 ink = inks[0].rgb;
  for (int echo = 1; echo < ${ECHOES.length}; echo++) {
    if (level == float(echo + ${FIRST_ECHO})) ink = inks[echo].rgb;
  }
  float least = min(
    min(levelAt(at + float2(1, 1)), levelAt(at + float2(1, -1))),
    min(levelAt(at + float2(-1, 1)), levelAt(at + float2(-1, -1))));
  if (least < level) return half4(float4(ink * edgeBrightness, 1.0) * 0.9);
  float strength = (level - ${FIRST_ECHO}.0) / ${ECHOES.length - 1}.0;
  return half4(float4(ink, 1.0) * mix(fillOpacities.x, fillOpacities.y, strength));
}`;

/** The level of each texel of a box of the Mercator square. */
export interface RadarImage {
  image: SkImage;
  box: Box;
}

export function imageOfLevels(levels: Uint8Array): SkImage {
  const data = Skia.Data.fromBytes(levels);
  const image = Skia.Image.MakeImage(
    {
      width: RASTER_SIDE,
      height: RASTER_SIDE,
      colorType: ColorType.Alpha_8,
      alphaType: AlphaType.Premul,
    },
    data,
    RASTER_SIDE,
  );
  data.dispose();
  if (!image) throw new Error('The radar image could not be made');
  return image;
}

/** Covers the view and far round it. What lies off the image is hatched. */
export function radarPainter(
  own: Own,
  view: Viewport,
  { image, box }: RadarImage,
  isNight: boolean,
): Painter {
  const { fillOpacities, edgeBrightness, hatch } = RADAR_INKS[isNight ? 'night' : 'day'];
  const { x, y, width } = fromMiddle(view, box);
  const uniforms = [
    x,
    y,
    RASTER_SIDE / width,
    ((view.x - view.y) * view.scale) % HATCH_PITCH_PT,
    ...fillOpacities,
    edgeBrightness,
    ...[hatch, ...ECHOES.map(({ color }) => color)].flatMap((color) => [...Skia.Color(color)]),
  ];
  const levels = own(
    image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None),
  );
  const shader = own(effectOf(RADAR).makeShaderWithChildren(uniforms, [levels]));
  return shade(own, view, [{ box: growBox(box, COVERED_BOXES * box.width) }], () => shader);
}
