import { TILE_PIXELS } from '@/constants/packageKinds';
import { TINT_STOPS_FT } from '@/constants/terrain';
import { SEA_LEVEL_CODE } from '@/utils/heightPixel';

// Texels are read one at a time and never blended: the low byte of a height wraps.
const READ_TILE = `
uniform shader tile;
const float NO_HEIGHT = -${SEA_LEVEL_CODE}.0;

// Metres, and 1 where the survey has a void.
float2 texel(float2 at) {
  float3 bytes = floor(float3(tile.eval(floor(at) + 0.5).rgb) * 255.0 + 0.5);
  return float2(bytes.r * 256.0 + bytes.g + NO_HEIGHT, bytes.b);
}`;

/** Writes three flags, which overlapping packages can only raise: known, amber or worse, red. */
export const CLEARANCE_FLAGS = `${READ_TILE}
uniform float redFromM;
uniform float amberFromM;

half4 main(float2 at) {
  float2 ground = texel(at);
  float amber = step(amberFromM, ground.x);
  float known = ground.x > NO_HEIGHT && ground.y == 0.0 ? 1.0 : amber;
  return half4(known, amber, step(redFromM, ground.x), 1.0);
}`;

/** Raises "known" between diagonal stripes, so that what stays unknown shows as a hatch. */
export const HATCH_GAPS = `
half4 main(float2 at) {
  return half4(saturate(abs(mod(at.x + at.y, 12.0) - 6.0) - 0.75), 0.0, 0.0, 1.0);
}`;

export const RELIEF = `${READ_TILE}
const int STOPS = ${TINT_STOPS_FT.length};
uniform float risePerMetre;
uniform float stopsM[STOPS];
uniform float4 tints[STOPS];
uniform float4 sea;
uniform float4 unsurveyed;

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
  tint *= 1.0 + light * (light > 0.0 ? float3(0.36, 0.33, 0.26) : float3(0.42, 0.39, 0.3));

  // Surveys give the sea as exactly 0.
  float3x3 dry = float3x3(abs(sign(ground[0])), abs(sign(ground[1])), abs(sign(ground[2])));
  return half4(saturate(mix(sea.rgb, tint, smoothstep(0.4, 0.6, dot(across, dry * down)))), 1.0);
}`;
