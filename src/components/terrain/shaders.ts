import { TILE_PIXELS } from '@/constants/packageKinds';
import { TINT_STOPS_FT } from '@/constants/terrain';
import { SEA_LEVEL_CODE } from '@/utils/heightPixel';

export const HATCH_PITCH_PT = 12;

// Texels are read one at a time and never blended: the low byte of a height wraps.
const DECODE = `
const float NO_HEIGHT = -${SEA_LEVEL_CODE}.0;

// Metres, and 1 where the survey has a void.
float2 decode(half4 color) {
  float3 bytes = floor(float3(color.rgb) * 255.0 + 0.5);
  return float2(bytes.r * 256.0 + bytes.g + NO_HEIGHT, bytes.b);
}`;

/** Colors the highest ground of so many packages, and hatches where none is sure of it. */
export function clearanceSource(tileCount: number): string {
  const tiles = Array.from({ length: tileCount }, (_, index) => `tile${index}`);
  return `${DECODE}
${tiles.map((tile) => `uniform shader ${tile};`).join('')}
uniform float redFromM;
uniform float amberFromM;
uniform float hatchPhase;
uniform float4 red;
uniform float4 amber;
uniform float4 hatch;

// Metres, and 1 where they are wholly known.
float2 surveyed(half4 color) {
  float2 ground = decode(color);
  return float2(ground.x, ground.x > NO_HEIGHT ? 1.0 - ground.y : 0.0);
}

half4 main(float2 at) {
  float2 ground = float2(NO_HEIGHT, 0.0);
  ${tiles.map((tile) => `ground = max(ground, surveyed(${tile}.eval(at)));`).join('')}
  float4 ink = ground.x >= redFromM ? red : amber * step(amberFromM, ground.x);
  float offStripe = abs(mod(at.x + at.y + hatchPhase, ${HATCH_PITCH_PT}.0) - 2.0);
  float4 stripe = hatch * (1.0 - ground.y) * saturate(1.75 - offStripe);
  return half4(stripe + ink * (1.0 - stripe.a));
}`;
}

export const RELIEF = `${DECODE}
uniform shader tile;
const int STOPS = ${TINT_STOPS_FT.length};
uniform float risePerMetre;
uniform float contrast;
uniform float stopsM[STOPS];
uniform float4 tints[STOPS];
uniform float4 sea;
uniform float4 unsurveyed;

float2 texel(float2 at) { return decode(tile.eval(floor(at) + 0.5)); }

// A quadratic B-spline over three texels: its weights, and those of its slope.
float3 weights(float t) { return float3(0.5 * (0.5 - t) * (0.5 - t), 0.75 - t * t, 0.5 * (0.5 + t) * (0.5 + t)); }
float3 slopes(float t) { return float3(t - 0.5, -2.0 * t, t + 0.5); }

float3 rowAt(float2 at, float fallback) {
  float3 row = float3(texel(at - float2(1, 0)).x, texel(at).x, texel(at + float2(1, 0)).x);
  return mix(row, float3(fallback), step(row, float3(NO_HEIGHT)));
}

half4 main(float2 at) {
  float2 here = texel(at);
  if (here.x == NO_HEIGHT) {
    return half4(unsurveyed.rgb * (mod(at.x + at.y, 8.0) < 1.5 ? 0.7 : 1.0), 1.0) * here.y;
  }
  float2 middle = clamp(floor(at), 1.0, ${TILE_PIXELS - 2}.0) + 0.5;
  float2 t = clamp(at - middle, -1.0, 1.0);
  float3x3 ground = float3x3(rowAt(middle - float2(0, 1), here.x), rowAt(middle, here.x), rowAt(middle + float2(0, 1), here.x));
  float3 across = weights(t.x);
  float3 down = weights(t.y);
  float metres = dot(across, ground * down);
  float2 rise = float2(dot(slopes(t.x), ground * down), dot(across, ground * slopes(t.y)));

  float3 tint = tints[0].rgb;
  for (int stop = 1; stop < STOPS; stop++) {
    tint = mix(tint, tints[stop].rgb, saturate((metres - stopsM[stop - 1]) / (stopsM[stop] - stopsM[stop - 1])));
  }
  // The light stands north-west and 45 degrees up. Shadows are cool, as under a blue sky.
  float light = dot(normalize(float3(-rise * risePerMetre, 1.0)), float3(-0.5, -0.5, 0.7071)) / 0.7071 - 1.0;
  tint *= 1.0 + contrast * light * (light > 0.0 ? float3(0.36, 0.33, 0.26) : float3(0.42, 0.39, 0.3));

  // Surveys give the sea as exactly 0.
  float3x3 dry = float3x3(abs(sign(ground[0])), abs(sign(ground[1])), abs(sign(ground[2])));
  return half4(saturate(mix(sea.rgb, tint, smoothstep(0.4, 0.6, dot(across, dry * down)))), 1.0);
}`;
