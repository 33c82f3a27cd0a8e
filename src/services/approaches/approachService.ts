import type { ApproachLegs, ApproachRow } from '@/models/approaches';
import type { RoutePoint } from '@/models/flightRoute';
import type { LatLon } from '@/models/geo';
import type { InstalledPackage } from '@/models/packages';
import { distanceNm } from '@/utils/geodesy';
import { isSamePlace } from '@/utils/legs';
import { unpackLegs } from '@/utils/packedLegs';
import type { PlateAirport } from '@/utils/plateRegion';
import { hasRows, placeholders } from '../airways/airwayRows';
import type { DatabaseService, Query } from '../database/databaseService';
import type { MotionService } from '../motion/motionService';
import type { OwnshipService } from '../ownship/ownshipService';
import type { LibraryPlate, PlateLibrary } from '../plateLibrary/plateLibrary';
import { destinationOf, enRoutePoints } from '../route/routePoints';
import type { RouteService } from '../route/routeService';
import { mayShareCode, proceduresOnChart, type NamedProcedure } from './chartNames';
import { entriesOf, type Entry } from './entries';

export interface CodedApproach extends ApproachLegs, Omit<NamedProcedure, 'ids'> {
  id: string;
  cycle: string;
}

/** Either what can be flown, or a sentence that says why nothing can. */
export type ApproachOffer =
  | { approaches: CodedApproach[] }
  | { lack: 'notCoded' | 'notInstalled' | 'otherCycle'; reason: string };

export interface ApproachService {
  /** By the airport's FAA id, of whichever cycle the database has. Rejects if that cannot be read. */
  find(airport: string, named: NamedProcedure[]): Promise<ApproachOffer>;
  /** Only the procedures that the plate's title names, and only of the plate's cycle. */
  onPlate(plate: LibraryPlate, airport: PlateAirport): Promise<ApproachOffer>;
  /** The likeliest first, from the route's last point before the airport or else from the airplane. */
  entries(approach: CodedApproach, airport: LatLon): Entry[];
  fly(approach: CodedApproach, entry: Entry, plateId: string, airport: RoutePoint): void;
}

interface Needs {
  database: Pick<DatabaseService, 'store' | 'read'>;
  motion: MotionService;
  ownship: Pick<OwnshipService, 'store'>;
  plateLibrary: Pick<PlateLibrary, 'platesOf'>;
  route: Pick<RouteService, 'store' | 'loadApproach' | 'removeApproach'>;
}

/** Further out than this, vectors are only expected, so the route is flown meanwhile. */
const TERMINAL_NM = 30;
const STILL_KT = 3;

const NOT_INSTALLED: ApproachOffer = {
  lack: 'notInstalled',
  reason: 'No coded approaches are on this device. Get the latest database in Downloads.',
};
const NOT_CODED: ApproachOffer = {
  lack: 'notCoded',
  reason: 'The FAA does not code this approach, like about one in five. Fly it from the plate.',
};

async function codedCycle(query: Query): Promise<string | null> {
  if (!(await hasRows(query, 'approaches'))) return null;
  return (await query<ApproachRow>('SELECT cycle FROM approaches LIMIT 1'))[0].cycle;
}

function offerOf(named: NamedProcedure[], rows: ApproachRow[]): ApproachOffer {
  const found = named.flatMap(({ ids, ...title }) =>
    ids
      .flatMap((id) => rows.filter((row) => row.id === id))
      .slice(0, 1)
      .map((row) => ({ ...row, ...title })),
  );
  const approaches = found.flatMap(({ id, cycle, kind, name, legs }) =>
    legs ? { id, cycle, kind, name, ...unpackLegs(legs) } : [],
  );
  if (approaches.length > 0) return { approaches };
  if (found.length === 0) return NOT_CODED;
  const reason = `The FAA’s coding of this approach cannot be used: ${found[0].problem}. Fly it from the plate.`;
  return { lack: 'notCoded', reason };
}

export function createApproachService(needs: Needs): ApproachService {
  const { database, motion, ownship, plateLibrary, route } = needs;
  const cycles = new WeakMap<InstalledPackage, string>();
  const isAirborne = (): boolean => motion.store.getState().phase === 'airborne';

  async function find(
    airport: string,
    named: NamedProcedure[],
    plateCycle?: string,
  ): Promise<ApproachOffer> {
    if (named.length === 0) return NOT_CODED;
    const { edition } = database.store.getState();
    if (!edition) return NOT_INSTALLED;
    return database.read(async (query) => {
      const cycle = cycles.get(edition) ?? (await codedCycle(query));
      if (!cycle) return NOT_INSTALLED;
      cycles.set(edition, cycle);
      if (plateCycle && cycle !== plateCycle) {
        const reason = `This plate is of cycle ${plateCycle} and the coded approaches of ${cycle}, so their legs may differ. Update both in Downloads.`;
        return { lack: 'otherCycle', reason };
      }
      const ids = named.flatMap((procedure) => procedure.ids);
      const rows = await query<ApproachRow>(
        `SELECT * FROM approaches WHERE airport = ? AND id IN (${placeholders(ids)})`,
        [airport, ...ids],
      );
      return offerOf(named, rows);
    });
  }

  function comingFrom(airport: LatLon): LatLon | null {
    const { route: planned, progress, isFollowed } = route.store.getState();
    const leadsThere = planned && isFollowed && isSamePlace(destinationOf(planned), airport);
    const last = leadsThere ? enRoutePoints(planned).slice(progress.next).at(-2) : null;
    return last ?? ownship.store.getState().position;
  }

  // Legs left loaded from an earlier cycle go, but only once a fix shows the airplane parked.
  let checkedEdition: InstalledPackage | undefined;
  async function dropOutdated(): Promise<void> {
    const { edition } = database.store.getState();
    const loaded = route.store.getState().route?.approach;
    const isParked =
      (ownship.store.getState().fix?.groundSpeedKt ?? Infinity) < STILL_KT && !isAirborne();
    if (!loaded || !edition || edition === checkedEdition || !isParked) return;
    checkedEdition = edition;
    // A database that cannot be read says so itself, and proves nothing about the legs.
    const cycle = await database.read(codedCycle).catch(() => loaded.cycle);
    if (cycle !== loaded.cycle && loaded === route.store.getState().route?.approach) {
      route.removeApproach(`${loaded.name} removed: it was of cycle ${loaded.cycle}`);
    }
  }
  ownship.store.subscribe(() => void dropOutdated());

  return {
    find,
    async onPlate(plate, airport) {
      const beside = mayShareCode(plate.name)
        ? await plateLibrary.platesOf(airport, [plate.edition])
        : null;
      if (beside?.unreadable.length) throw new Error(beside.unreadable[0].message);
      const titles = beside ? [...beside.plates.map(({ name }) => name), ...beside.leftOut] : [];
      return find(plate.airportIdent, proceduresOnChart(plate.name, titles), plate.edition.cycle);
    },
    entries: (approach, airport) => entriesOf(approach, comingFrom(airport)),
    fly({ name, cycle }, entry, plateId, airport) {
      const { fix } = ownship.store.getState();
      const isBeingVectored =
        !entry.start && isAirborne() && fix !== null && distanceNm(fix, airport) <= TERMINAL_NM;
      route.loadApproach({ name, cycle, plateId, airport }, entry.points(), isBeingVectored);
    },
  };
}
