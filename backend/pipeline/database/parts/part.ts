import type { Edition } from '@/utils/cycles';
import type { SourceCache } from '../../build/sourceCache';
import type { NasrTables } from '../nasr/tables';
import type { AirportRecord, WaypointRecord } from '../records';
import type { RowCounts } from '../rowCounts';

/** What every database has, and each part may build on. */
export interface Essentials {
  edition: Edition;
  airports: AirportRecord[];
  waypoints: WaypointRecord[];
}

export interface PartContents {
  /** Rows by table. Each column takes the field of its name. */
  tables?: Record<string, object[]>;
  /** Fields to merge with the FAA's. */
  airports?: AirportRecord[];
}

/** The files of a part that needs more than NASR. */
export interface PartSource {
  /** `packages database` takes their path as `--<option>`. */
  option: string;
  help: string;
  /** For `packages build`: gives a file or a folder of its own, which is deleted if it proves bad. */
  fetch(sources: SourceCache, edition: Edition, now: number): Promise<string>;
}

/**
 * Something that a database can be published without. If a part cannot be fetched or read, or is
 * cut short, `packages build` leaves it out, says so and exits with 1. A later run adds it.
 */
export interface DatabasePart {
  name: string;
  /** Its tables, which stay empty in a database that lacks the part. */
  schema?: string;
  /** Who to name beside the FAA. */
  credit?: string;
  source?: PartSource;
  /** The nation's rows in each table at one time. Far fewer mean that a source is cut short. */
  nationalCounts: RowCounts;
  /** `path` is that of its source, or of NASR if it has none. */
  read(path: string, context: Essentials & { nasr: NasrTables }): Promise<PartContents>;
}
