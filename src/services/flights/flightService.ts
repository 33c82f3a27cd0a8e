import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { flightSchema, type Flight, type TrackedFlight, type TrackPoint } from '@/models/flights';
import type { Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { createStoredStore } from '@/stores/storedStore';
import type { ToastService } from '../toasts/toastService';
import { createRecorder, type RecorderNeeds } from './recorder';
import { exportTrack, type TrackFormat } from './trackExports';
import { createTrackFiles, type TrackFiles } from './trackFiles';

export interface FlightService extends Pick<TrackFiles, 'saving'> {
  /** Those that are over, the latest first. */
  store: Readable<{ flights: Flight[] }>;
  recording: Readable<{ current: TrackedFlight | null }>;
  /** The flight that the pilot has asked to see on the map, until the next takeoff. */
  onMap: Readable<{ shown: TrackedFlight | null }>;
  showOnMap(shown: TrackedFlight | null): void;
  /** Rejects if it cannot be read. */
  track(id: number): Promise<TrackPoint[]>;
  share(tracked: TrackedFlight, format: TrackFormat): Promise<void>;
  /** Only one that is over. It stays listed if its track cannot be removed. */
  remove(id: number): Promise<void>;
}

interface Needs extends RecorderNeeds, Pick<Ports, 'documents' | 'files'> {
  toasts: Pick<ToastService, 'show'>;
}

const FORMAT = { key: 'flights', version: 1, schema: z.object({ flights: z.array(flightSchema) }) };

export const NOT_SAVING = 'The track cannot be saved. Free some storage before closing Isogon.';

export function createFlightService(needs: Needs): FlightService {
  const { documents, keyValues, toasts } = needs;
  const store = createStoredStore<{ flights: Flight[] }>(keyValues, FORMAT, { flights: [] });
  const onMap = createStore<{ shown: TrackedFlight | null }>(() => ({ shown: null }));
  const tracks = createTrackFiles(needs);
  const allBut = (id: number): Flight[] =>
    store.getState().flights.filter((flight) => flight.id !== id);
  const recording = createRecorder(needs, tracks, (flight) =>
    store.setState({ flights: [flight, ...allBut(flight.id)] }),
  );

  recording.subscribe(({ current }, before) => {
    if (current && !before.current) onMap.setState({ shown: null });
  });
  tracks.saving.subscribe(({ failing }) => void (failing && toasts.show({ message: NOT_SAVING })));

  return {
    store,
    recording,
    onMap,
    saving: tracks.saving,
    showOnMap: (shown) => onMap.setState({ shown }),
    async track(id) {
      const { current } = recording.getState();
      if (current?.flight.id === id) return current.track;
      const kept = store.getState().flights.find((flight) => flight.id === id);
      return (await tracks.read(id)).slice(0, kept?.pointCount);
    },
    share: async (tracked, format) => documents.shareFile(await exportTrack(tracked, format)),
    async remove(id) {
      await tracks.remove(id);
      store.setState({ flights: allBut(id) });
      if (onMap.getState().shown?.flight.id === id) onMap.setState({ shown: null });
    },
  };
}
