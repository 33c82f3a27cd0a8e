import type { Airway, PreferredRoute } from '@/models/airways';
import type { Bounds } from '@/models/geo';
import { boundsOverlap } from '@/utils/bounds';
import type { DatabaseService } from '../database/databaseService';
import { hasRows, selectAirways } from './airwayRows';

/** Null means that the database was built without them. Both reject if it cannot be read. */
export interface AirwayService {
  /** Whole airways whose box meets this one. Each is the same object until the edition changes. */
  within(bounds: Bounds): Promise<Airway[] | null>;
  /** By the airports' `ident`. */
  preferredRoutes(origin: string, destination: string): Promise<PreferredRoute[] | null>;
}

// High routes, and those whose altitude is only for jets (J) and fast turboprops (M).
const FOR_TURBINES = "type LIKE '%H%' OR (altitude GLOB '[JM]*' AND altitude NOT GLOB '*[PQ]*')";

interface Held {
  boxes?: (Bounds & { id: number })[];
  airways: Map<number, Airway>;
}

export function createAirwayService({
  database,
}: {
  database: Pick<DatabaseService, 'store' | 'read'>;
}): AirwayService {
  let ofEdition: Held = { airways: new Map() };
  database.store.subscribe(() => (ofEdition = { airways: new Map() }));

  return {
    within(bounds) {
      const held = ofEdition;
      return database.read(async (query) => {
        if (!held.boxes && !(await hasRows(query, 'airways'))) return null;
        held.boxes ??= await query('SELECT id, west, south, east, north FROM airways');
        const ids = held.boxes.filter((box) => boundsOverlap(box, bounds)).map(({ id }) => id);
        const unread = ids.filter((id) => !held.airways.has(id));
        for (const airway of unread.length > 0 ? await selectAirways(query, 'id', unread) : []) {
          if (!held.airways.has(airway.id)) held.airways.set(airway.id, airway);
        }
        return ids.flatMap((id) => held.airways.get(id) ?? []);
      });
    },

    preferredRoutes: (origin, destination) =>
      database.read(async (query) =>
        (await hasRows(query, 'preferredRoutes'))
          ? query<PreferredRoute>(
              `SELECT type, text, altitude, aircraft, hours, direction, area FROM preferredRoutes
               WHERE origin = ? AND destination = ? ORDER BY ${FOR_TURBINES}, position`,
              [origin, destination],
            )
          : null,
      ),
  };
}
