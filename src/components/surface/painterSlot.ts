import type { Cancel } from '@/models/ports';
import { errorMessage } from '@/utils/errorMessage';
import type { SurfaceHandle } from './createSurface';
import { PAINT_ORDER, type Own, type Painter, type PaintLevel, type SkiaResource } from './painter';

/** Prepares a painter on the JavaScript thread. Null draws nothing. */
export type PainterMaker = (own: Own) => Painter | null;

/** A place on a surface for one painter. Each call of the result replaces what is drawn there. */
export function createPainterSlot(
  surface: SurfaceHandle,
  level: PaintLevel,
  onFailure: (message: string) => void,
): (make: PainterMaker) => void {
  const order = PAINT_ORDER.indexOf(level);
  let remove: Cancel | null = null;
  return (make) => {
    remove?.();
    remove = null;
    const owned: SkiaResource[] = [];
    try {
      const paint = make((resource) => (owned.push(resource), resource));
      remove = paint && surface.addLayer({ order, paint, owned, onFailure });
    } catch (error) {
      onFailure(errorMessage(error));
    }
  };
}
