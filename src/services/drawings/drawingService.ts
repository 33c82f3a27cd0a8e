import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { penSchema, sheetSchema, type NotepadSheet, type Pen } from '@/models/drawings';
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
  chooseSheet(sheet: NotepadSheet): void;
  showNotepad(isOpen: boolean): void;
  /** Pinned to the ground, and shared by every region and edition of that chart. */
  onChart(layer: MapLayer): Drawing;
  /** Pinned to a page, under any key. */
  onPage(key: string): Drawing;
  onSheet(sheet: NotepadSheet): Drawing;
}

const choicesSchema = z.object({ pen: penSchema, sheet: sheetSchema.default('clearance') });
type Choices = z.infer<typeof choicesSchema>;

const FORMAT = { key: 'drawing.pen', version: 1, schema: choicesSchema };

export function createDrawingService(needs: DrawingNeeds): DrawingService {
  const store = createStoredStore<Choices>(needs.keyValues, FORMAT, {
    pen: 'red',
    sheet: 'clearance',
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
    chooseSheet: (sheet) => store.setState({ sheet }),
    showNotepad: (isOpen) => notepad.setState({ isOpen }),
    onChart: (layer) => drawingNamed(`chart.${layer}`, mercator),
    onPage: (key) => drawingNamed(`page.${key}`, null),
    onSheet: (sheet) => drawingNamed(`notepad.${sheet}`, null),
  };
}
