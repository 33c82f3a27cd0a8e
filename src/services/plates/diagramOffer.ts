import { createStore } from 'zustand/vanilla';
import type { Airport } from '@/models/airports';
import type { PlateMark } from '@/models/plateBookmarks';
import type { Plate } from '@/models/plates';
import type { Position } from '@/models/position';
import type { Readable } from '@/stores/readable';
import { distanceNm } from '@/utils/geodesy';
import type { AirportService } from '../airports/airportService';
import type { OwnshipService } from '../ownship/ownshipService';
import type { HolderNeeds } from './plateHolder';
import { markOf } from './plateMarks';
import { showsPlace } from './platePosition';

const TAXI_MAX_KT = 35;
// A GPS altitude's error, and the slope of a large field.
const FIELD_BAND_FT = 400;
/** The furthest that a runway end lies from its airport's reference point, as at Denver. */
const LARGEST_FIELD_NM = 3.5;
const SMALL_FIELD_NM = 1.5;
const RECHECK_NM = 0.25;

export type DiagramOffer = Readable<{ mark: PlateMark | null }>;

export interface OfferNeeds extends HolderNeeds {
  airports: Pick<AirportService, 'nearest'>;
  ownship: Pick<OwnshipService, 'store'>;
}

export const isAtTaxiSpeed = ({ groundSpeedKt }: Position): boolean =>
  groundSpeedKt !== null && groundSpeedKt <= TAXI_MAX_KT;

function couldBeOn(airport: Airport, fix: Position): boolean {
  const { elevationFt } = airport;
  const isAbove =
    fix.altitudeFtMsl !== null &&
    elevationFt !== null &&
    fix.altitudeFtMsl - elevationFt > FIELD_BAND_FT;
  return !isAbove && distanceNm(airport, fix) < LARGEST_FIELD_NM;
}

function takesIn({ pages: [{ placement }] }: Plate, airport: Airport, fix: Position): boolean {
  return placement ? showsPlace(placement, fix) : distanceNm(airport, fix) < SMALL_FIELD_NM;
}

/** The diagram of the field that the airplane is taxiing on. */
export function createDiagramOffer({
  airports,
  ownship,
  packages,
  plateLibrary,
}: OfferNeeds): DiagramOffer {
  const store = createStore<{ mark: PlateMark | null }>(() => ({ mark: null }));
  let askedAt: Position | null = null;

  async function diagramUnder(fix: Position): Promise<PlateMark | null> {
    // The pages that need the database say when it is missing or damaged. A shortcut need not.
    const nearby = await airports.nearest(fix, 3).catch((): Airport[] => []);
    for (const airport of nearby.filter((field) => couldBeOn(field, fix))) {
      const { plates } = await plateLibrary.platesOf(airport);
      const diagram = plates.find(
        (plate) => plate.category === 'diagram' && takesIn(plate, airport, fix),
      );
      if (diagram) return markOf(airport, diagram);
    }
    return null;
  }

  function review(): void {
    const { fix } = ownship.store.getState();
    if (!fix || !isAtTaxiSpeed(fix)) {
      askedAt = null;
      if (store.getState().mark) store.setState({ mark: null });
    } else if (!askedAt || distanceNm(askedAt, fix) > RECHECK_NM) {
      const asked = (askedAt = { ...fix });
      void diagramUnder(fix).then((mark) => askedAt === asked && store.setState({ mark }));
    }
  }

  ownship.store.subscribe(review);
  packages.inUse.subscribe(() => {
    askedAt = null;
    review();
  });
  return store;
}
