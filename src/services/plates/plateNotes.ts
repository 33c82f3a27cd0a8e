import { z } from 'zod';
import type { Plate } from '@/models/plates';
import type { Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { createStoredStore } from '@/stores/storedStore';
import type { Stroke } from '@/models/drawings';
import type { Drawing } from '../drawings/drawing';
import type { DrawingService } from '../drawings/drawingService';

export interface PageNotes {
  drawing: Drawing;
  /** Some of the ink was put on an earlier revision of this page. */
  predateThePage(): boolean;
  /** The pilot has checked the notes against this revision. */
  confirm(): void;
}

export interface PlateNotes {
  store: Readable<CheckedStrokes>;
  on(plate: Plate, pageIndex: number): PageNotes;
}

export interface NoteNeeds extends Pick<Ports, 'keyValues'> {
  drawings: Pick<DrawingService, 'onPage'>;
}

/** For each page, the strokes that were drawn on or checked against one revision of it. */
const checkedSchema = z.record(
  z.string(),
  z.object({ revision: z.string(), strokes: z.array(z.string()) }),
);
type CheckedStrokes = z.infer<typeof checkedSchema>;

const FORMAT = { key: 'plates.notes', version: 1, schema: checkedSchema };

const nameOf = ({ id, createdAt }: Stroke): string => `${id} ${createdAt}`;

export function createPlateNotes({ keyValues, drawings }: NoteNeeds): PlateNotes {
  const store = createStoredStore<CheckedStrokes>(keyValues, FORMAT, {});

  function on(plate: Plate, pageIndex: number): PageNotes {
    // The page is counted from the airport's own, which moves within a shared file from cycle to cycle.
    const key = `${plate.id}/${pageIndex - (plate.openAt ?? 0)}`;
    const { revision } = plate.pages[pageIndex];
    const drawing = drawings.onPage(key);
    const drawn = (): string[] => drawing.store.getState().strokes.map(nameOf);
    const markChecked = (strokes: string[]): void =>
      store.setState({ [key]: { revision, strokes } });

    function unchecked(): Set<string> {
      const record: CheckedStrokes[string] | undefined = store.getState()[key];
      const rest = new Set(drawn());
      if (record?.revision === revision) for (const stroke of record.strokes) rest.delete(stroke);
      return rest;
    }

    return {
      drawing: {
        ...drawing,
        add(pen, points) {
          const older = unchecked();
          drawing.add(pen, points);
          markChecked(drawn().filter((stroke) => !older.has(stroke)));
        },
      },
      predateThePage: () => unchecked().size > 0,
      confirm: () => markChecked(drawn()),
    };
  }

  return { store, on };
}
