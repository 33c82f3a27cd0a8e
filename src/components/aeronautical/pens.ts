import { Skia, type SkFont, type SkPaint, type SkPath } from '@shopify/react-native-skia';
import type { AeronauticalInks } from '@/constants/aeronauticalInks';
import { fillPaint, strokePaint } from '../surface/paints';

/** What labels are made with. */
export interface Print {
  font: SkFont;
  inks: AeronauticalInks;
  zoom: number;
}

/** For Skia objects of which there are only so many, and which are therefore never freed. */
function madeOnce<Recipe extends unknown[], Made>(make: (...recipe: Recipe) => Made): typeof make {
  const made = new Map<string, Made>();
  return (...recipe) => {
    const key = recipe.join();
    if (!made.has(key)) made.set(key, make(...recipe));
    return made.get(key)!;
  };
}

export const fill: (color: string) => SkPaint = madeOnce(fillPaint);
export const stroke: typeof strokePaint = madeOnce(strokePaint);
export const shape = madeOnce((svg: string): SkPath => Skia.Path.MakeFromSVGString(svg)!);
