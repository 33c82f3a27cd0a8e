import { aircraftSchema, NO_AIRCRAFT, type Aircraft } from '@/models/aircraft';
import type { Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { createStoredStore } from '@/stores/storedStore';

/** What the pilot has entered about the airplane. Nothing about it is assumed. */
export interface AircraftService {
  store: Readable<Aircraft>;
  change(changes: Partial<Aircraft>): void;
}

const FORMAT = { key: 'aircraft', version: 1, schema: aircraftSchema };

export function createAircraftService({ keyValues }: Pick<Ports, 'keyValues'>): AircraftService {
  const store = createStoredStore(keyValues, FORMAT, NO_AIRCRAFT);
  return { store, change: (changes) => store.setState(changes) };
}
