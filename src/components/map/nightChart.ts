import { FilterMode, MipmapMode, Skia, TileMode, type SkImage } from '@shopify/react-native-skia';
import { nightChartInk } from '@/constants/nightFilters';
import type { Viewport } from '@/models/camera';
import type { TileCell } from '@/services/charts/resolveTiles';
import type { Own, Painter } from '../surface/painter';
import { effectOf, shade, texelMatrix } from '../surface/tiles/tileShading';

// Tells each pixel's ground and how much of which ink lies on it, and prints both again. Yellow
// takes only blue light, so the ink is read from red and green: it is the same over a town or a hill.
const REPRINT = `
uniform shader tile;
${Object.keys(nightChartInk)
  .map((name) => `uniform half4 ${name};`)
  .join('\n')}

half4 main(float2 at) {
  half4 day = tile.eval(at);
  half3 c = day.rgb / max(day.a, 0.004);
  half yellow = min(c.r, c.g) - c.b;

  half4 ground = mix(lowland, highland, smoothstep(-0.02, 0.2, c.r - c.g));
  ground = mix(ground, water, smoothstep(0.02, 0.12, c.b - c.r));
  ground = mix(ground, town, smoothstep(0.36, 0.6, yellow));

  half brown = smoothstep(0.5, 0.68, c.g / max(c.r, 0.004)) * smoothstep(0.03, 0.12, yellow);
  half reddish = smoothstep(0.04, 0.16, c.r - c.g) * smoothstep(0.2, 0.35, c.r);
  half4 ink = mix(black, blue, smoothstep(0.05, 0.2, c.g - c.r));
  ink = mix(ink, magenta, reddish * (1.0 - brown));

  half cover = saturate((0.87 - (c.r + c.g) / 2.0) / 0.62);
  return mix(ground, ink, cover * sqrt(cover)) * day.a;
}`;

/** A visual chart as light print on dark ground. Inverting it would turn its towns and hills to mud. */
export function nightChartPainter(own: Own, view: Viewport, cells: TileCell<SkImage>[]): Painter {
  const inks = Object.values(nightChartInk).flatMap((color) => [...Skia.Color(color)]);
  const { Clamp } = TileMode;
  return shade(own, view, cells, (cell) => {
    const tile = own(
      cell.image.makeShaderOptions(
        Clamp,
        Clamp,
        FilterMode.Linear,
        MipmapMode.None,
        texelMatrix(view, cell),
      ),
    );
    return own(effectOf(REPRINT).makeShaderWithChildren(inks, [tile]));
  });
}
