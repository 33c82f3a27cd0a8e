import { z } from 'zod';
import { penSchema, type Pen } from '@/models/drawings';
import type { GroundProjection } from '@/models/geo';
import type { MapLayer } from '@/models/packages';
import type { Readable } from '@/stores/readable';
import { createStoredStore } from '@/stores/storedStore';
import { mercator } from '@/utils/mercator';
import { openDrawing, type Drawing, type DrawingNeeds } from './drawing';

/** Asking twice for one drawing gives the same object. */
export interface DrawingService {
  store: Readable<{ pen: Pen }>;
  choosePen(pen: Pen): void;
  /** Pinned to the ground, and shared by every region and edition of that chart. */
  onChart(layer: MapLayer): Drawing;
  /** Pinned to a page, under any key. */
  onPage(key: string): Drawing;
}

const PEN_FORMAT = { key: 'drawing.pen', version: 1, schema: z.object({ pen: penSchema }) };

export function createDrawingService(needs: DrawingNeeds): DrawingService {
  const store = createStoredStore<{ pen: Pen }>(needs.keyValues, PEN_FORMAT, { pen: 'red' });
  const opened = new Map<string, Drawing>();

  function drawingNamed(name: string, ground: GroundProjection | null): Drawing {
    const drawing = opened.get(name) ?? openDrawing(needs, name, ground);
    opened.set(name, drawing);
    return drawing;
  }

  return {
    store,
    choosePen: (pen) => store.setState({ pen }),
    onChart: (layer) => drawingNamed(`chart.${layer}`, mercator),
    onPage: (key) => drawingNamed(`page.${key}`, null),
  };
}
