import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { storedStrokeSchema, type Pen, type Stroke } from '@/models/drawings';
import type { GroundProjection, LatLon, Point } from '@/models/geo';
import type { Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { readStored, writeStored, type StoredFormat } from '@/stores/storedStore';
import type { ToastService } from '../toasts/toastService';

/** The ink on one chart or page. Each stroke is stored by itself, as soon as it is drawn. */
export interface Drawing {
  store: Readable<DrawingState>;
  add(pen: Pen, points: Point[]): void;
  /** Takes back the latest stroke or, with none left, the latest Clear. */
  undo(): void;
  clear(): void;
}

interface DrawingState {
  strokes: Stroke[];
  /** What each Clear since the app started took away. */
  cleared: Stroke[][];
}

export interface DrawingNeeds extends Pick<Ports, 'clock' | 'keyValues'> {
  toasts: Pick<ToastService, 'show'>;
}

// A millionth of a degree is 11 cm.
const rounded = (value: number): number => Math.round(value * 1e6) / 1e6;

export function openDrawing(
  { clock, keyValues, toasts }: DrawingNeeds,
  name: string,
  ground: GroundProjection | null,
): Drawing {
  const prefix = `drawing/${encodeURIComponent(name)}/`;
  const formatOf = (id: number): StoredFormat<z.infer<typeof storedStrokeSchema>> => ({
    key: prefix + id,
    version: 1,
    schema: storedStrokeSchema,
  });

  function toStored(point: Point): Point | LatLon {
    if (!ground) return { x: rounded(point.x), y: rounded(point.y) };
    const { lat, lon } = ground.toGround(point);
    return { lat: rounded(lat), lon: rounded(lon) };
  }

  function read(id: number): Stroke[] {
    const stored = readStored(keyValues, formatOf(id));
    if (!stored) return [];
    const points = stored.points.flatMap((at) => ('x' in at ? at : (ground?.toPlane(at) ?? [])));
    return [{ ...stored, id, points }];
  }

  const ids = keyValues
    .keys()
    .flatMap((key) => (key.startsWith(prefix) ? Number(key.slice(prefix.length)) : []))
    .sort((a, b) => a - b);
  let lastId = ids.at(-1) ?? 0;
  const store = createStore<DrawingState>(() => ({ strokes: ids.flatMap(read), cleared: [] }));

  function put(added: Stroke[]): void {
    store.setState(({ strokes }) => ({
      strokes: [...strokes, ...added].sort((a, b) => a.id - b.id),
    }));
    for (const { id, points, ...stroke } of added) {
      writeStored(keyValues, formatOf(id), { ...stroke, points: points.map(toStored) });
    }
  }

  function removeFrom(index: number): void {
    const { strokes } = store.getState();
    store.setState({ strokes: strokes.slice(0, index) });
    for (const { id } of strokes.slice(index)) keyValues.remove(formatOf(id).key);
  }

  function restore(batch: Stroke[] | undefined): void {
    const { cleared } = store.getState();
    if (!batch || !cleared.includes(batch)) return;
    store.setState({ cleared: cleared.filter((other) => other !== batch) });
    put(batch);
  }

  return {
    store,
    add: (pen, points) =>
      put([{ id: ++lastId, pen, points, createdAt: new Date(clock.now()).toISOString() }]),
    undo() {
      const { strokes, cleared } = store.getState();
      if (strokes.length > 0) removeFrom(strokes.length - 1);
      else restore(cleared.at(-1));
    },
    clear() {
      const { strokes, cleared } = store.getState();
      if (strokes.length === 0) return;
      store.setState({ cleared: [...cleared, strokes] });
      removeFrom(0);
      toasts.show({
        message: 'Drawing cleared',
        action: { label: 'Undo', onPress: () => restore(strokes) },
      });
    },
  };
}
