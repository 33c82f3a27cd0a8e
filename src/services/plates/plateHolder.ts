import { createStore } from 'zustand/vanilla';
import type { PlateMark } from '@/models/plateBookmarks';
import type { Readable } from '@/stores/readable';
import type { PackageService } from '../packages/packageService';
import type { AirportPlates, LibraryPlate, PlateLibrary } from '../plateLibrary/plateLibrary';

export interface HeldPlate {
  mark: PlateMark | null;
  /** What the editions in use have for the airport. Null until they have been read. */
  found: AirportPlates | null;
  plate: LibraryPlate | null;
  /** Another edition has taken over since the plate was opened. */
  superseded: boolean;
}

export interface PlateHolder {
  store: Readable<HeldPlate>;
  hold(mark: PlateMark | null): void;
}

export interface HolderNeeds {
  packages: Pick<PackageService, 'inUse' | 'installed'>;
  plateLibrary: Pick<PlateLibrary, 'platesOf'>;
}

const NOTHING: HeldPlate = { mark: null, found: null, plate: null, superseded: false };

/**
 * Keeps one plate on show. A new cycle does not swap it, since the pilot may be flying it; only
 * their own Update or Delete does.
 */
export function createPlateHolder({ packages, plateLibrary }: HolderNeeds): PlateHolder {
  const store = createStore<HeldPlate>(() => NOTHING);

  function hold(mark: PlateMark | null): void {
    const asked = { ...NOTHING, mark };
    store.setState(asked, true);
    if (!mark) return;
    void plateLibrary.platesOf(mark.airport).then((found) => {
      if (store.getState() !== asked) return;
      store.setState({ found, plate: found.plates.find(({ id }) => id === mark.plateId) ?? null });
    });
  }

  function review(): void {
    const { mark, plate } = store.getState();
    if (!plate || !packages.installed.getState().editions.includes(plate.edition)) hold(mark);
    else
      store.setState({ superseded: !packages.inUse.getState().packages.includes(plate.edition) });
  }

  packages.inUse.subscribe(review);
  packages.installed.subscribe(review);
  return { store, hold };
}
