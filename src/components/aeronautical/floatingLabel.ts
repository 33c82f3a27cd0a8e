import type { Point } from '@/models/geo';
import type { Art, Label } from '../surface/labels/art';

/** A text with no symbol, which stands on the first of some points of the plane that is clear. */
export const floatingLabel = (id: string, text: Art, points: Point[]): Label => ({
  id,
  priority: 'place',
  at: points[0],
  text,
  spots: points.map((at) => ({ x: 0, y: 0, at })),
});
