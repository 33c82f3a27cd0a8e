import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import {
  airportMarkSchema,
  plateMarkSchema,
  type AirportMark,
  type PlateMark,
} from '@/models/plateBookmarks';
import type { Readable } from '@/stores/readable';
import { createStoredStore } from '@/stores/storedStore';
import { destinationAirport, type WayAhead } from '../route/wayAhead';
import { createDiagramOffer, type DiagramOffer, type OfferNeeds } from './diagramOffer';
import { createPageViews, type PageViews } from './pageViews';
import { createPlateHolder, type HeldPlate } from './plateHolder';
import { createPlateNotes, type NoteNeeds, type PlateNotes } from './plateNotes';

const RECENT_AIRPORTS = 6;

const arrangementSchema = z.object({
  open: plateMarkSchema.nullable(),
  pins: z.array(plateMarkSchema),
  recentAirports: z.array(airportMarkSchema),
  onMap: plateMarkSchema.nullable(),
  opacityPercent: z.number().min(0).max(100),
  besideMap: z.boolean(),
});
type Arrangement = z.infer<typeof arrangementSchema>;

const FORMAT = { key: 'plates.binder', version: 1, schema: arrangementSchema };
const EMPTY: Arrangement = {
  open: null,
  pins: [],
  recentAirports: [],
  onMap: null,
  opacityPercent: 75,
  besideMap: false,
};

/** Whose procedures to list: an airport, or its identifier, or null for the active or nearest. */
export interface ListRequest {
  airport: AirportMark | string | null;
  /** Goes straight on to the airport's diagram, where it has one. */
  openDiagram?: boolean;
}

export interface PlateService {
  /** What the pilot has arranged. It survives a restart and a new cycle. */
  arrangement: Readable<Arrangement>;
  /** The list that is up over the plate, if one is. */
  list: Readable<{ request: ListRequest | null }>;
  opened: Readable<HeldPlate>;
  onMap: Readable<HeldPlate>;
  views: PageViews;
  notes: PlateNotes;
  diagramOffer: DiagramOffer;
  open(mark: PlateMark): void;
  showList(request: ListRequest | null): void;
  /** On turning to Plates: lists a newly set destination, once. Otherwise all stays as it was. */
  enter(): void;
  togglePin(mark: PlateMark): void;
  showOnMap(mark: PlateMark | null): void;
  arrange(changes: Partial<Pick<Arrangement, 'opacityPercent' | 'besideMap'>>): void;
}

interface Needs extends OfferNeeds, NoteNeeds {
  wayAhead: Readable<WayAhead>;
}

export function createPlateService(needs: Needs): PlateService {
  const arrangement = createStoredStore(needs.keyValues, FORMAT, EMPTY);
  const list = createStore<{ request: ListRequest | null }>(() => ({ request: null }));
  const opened = createPlateHolder(needs);
  const onMap = createPlateHolder(needs);
  opened.hold(arrangement.getState().open);
  onMap.hold(arrangement.getState().onMap);

  const destination = (): string | null => destinationAirport(needs.wayAhead.getState());
  let knownDestination = destination();

  function showList(request: ListRequest | null): void {
    knownDestination = destination();
    list.setState({ request });
  }

  return {
    arrangement,
    list,
    showList,
    opened: opened.store,
    onMap: onMap.store,
    views: createPageViews(needs.keyValues),
    notes: createPlateNotes(needs),
    diagramOffer: createDiagramOffer(needs),
    arrange: (changes) => arrangement.setState(changes),

    open(mark) {
      const { recentAirports } = arrangement.getState();
      const others = recentAirports.filter(({ ident }) => ident !== mark.airport.ident);
      arrangement.setState({
        open: mark,
        recentAirports: [mark.airport, ...others].slice(0, RECENT_AIRPORTS),
      });
      opened.hold(mark);
      showList(null);
    },

    enter() {
      const { open } = arrangement.getState();
      const airport = destination();
      const isNew = airport !== null && airport !== knownDestination;
      if (isNew && airport !== open?.airport.ident) showList({ airport });
    },

    togglePin(mark) {
      const { pins } = arrangement.getState();
      const others = pins.filter(({ plateId }) => plateId !== mark.plateId);
      arrangement.setState({ pins: others.length < pins.length ? others : [...pins, mark] });
    },

    showOnMap(mark) {
      arrangement.setState({ onMap: mark });
      onMap.hold(mark);
    },
  };
}
