import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { penSchema, notepadPageSchema, type NotepadPage, type Pen } from '@/models/drawings';
import type { GroundProjection } from '@/models/geo';
import type { MapLayer } from '@/models/packages';
import type { Readable } from '@/stores/readable';
import { createStoredStore } from '@/stores/storedStore';
import { mercator } from '@/utils/mercator';
import { openDrawing, type Drawing, type DrawingNeeds } from './drawing';

/** Asking twice for one drawing gives the same object. */
export interface DrawingService {
  store: Readable<Choices>;
  notepad: Readable<{ isOpen: boolean }>;
  choosePen(pen: Pen): void;
  chooseNotepadPage(page: NotepadPage): void;
  showNotepad(isOpen: boolean): void;
  /** Pinned to the ground, and shared by every region and edition of that chart. */
  onChart(layer: MapLayer): Drawing;
  /** Pinned to a page, under any key. */
  onPage(key: string): Drawing;
  onNotepad(page: NotepadPage): Drawing;
}

const choicesSchema = z.object({ pen: penSchema, page: notepadPageSchema.default('clearance') });
type Choices = z.infer<typeof choicesSchema>;

const FORMAT = { key: 'drawing.pen', version: 1, schema: choicesSchema };

export function createDrawingService(needs: DrawingNeeds): DrawingService {
  const store = createStoredStore<Choices>(needs.keyValues, FORMAT, {
    pen: 'red',
    page: 'clearance',
  });
  const notepad = createStore(() => ({ isOpen: false }));
  const opened = new Map<string, Drawing>();

  function drawingNamed(name: string, ground: GroundProjection | null): Drawing {
    const drawing = opened.get(name) ?? openDrawing(needs, name, ground);
    opened.set(name, drawing);
    return drawing;
  }

  return {
    store,
    notepad,
    choosePen: (pen) => store.setState({ pen }),
    chooseNotepadPage: (page) => store.setState({ page }),
    showNotepad: (isOpen) => notepad.setState({ isOpen }),
    onChart: (layer) => drawingNamed(`chart.${layer}`, mercator),
    onPage: (key) => drawingNamed(`page.${key}`, null),
    onNotepad: (page) => drawingNamed(`notepad.${page}`, null),
  };
}
