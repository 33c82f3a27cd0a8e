import { createStore } from 'zustand/vanilla';
import { DATABASE_FORMAT } from '@/models/airports';
import type { InstalledPackage } from '@/models/packages';
import type { SqlDatabase, SqlReader, SqlValue } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { errorMessage } from '@/utils/errorMessage';
import type { PackageService } from '../packages/packageService';

export type Query = SqlDatabase['all'];

export interface DatabaseService {
  /** Changes when another edition takes over, which is the time to ask again. */
  store: Readable<{ edition: InstalledPackage | null }>;
  /** Rejects when no database is installed, so that missing data never reads as no rows. */
  all: Query;
  /** Runs several queries on one edition, even if another takes over meanwhile. */
  read<Result>(work: (query: Query) => Promise<Result>): Promise<Result>;
}

// SQLite's words for SQLITE_CORRUPT, SQLITE_NOTADB and SQLITE_IOERR. Other errors are the query's.
const DAMAGE = /image is malformed|malformed database|corrupt|not a database|disk I\/O/i;

interface Connection {
  edition: InstalledPackage;
  opened: Promise<SqlDatabase>;
  reads: Set<Promise<unknown>>;
}

interface Needs {
  packages: Pick<PackageService, 'inUse' | 'reportDamage'>;
  sql: SqlReader;
}

export function createDatabaseService({ packages, sql }: Needs): DatabaseService {
  const editionInUse = (): InstalledPackage | null =>
    packages.inUse.getState().packages.find(({ kind }) => kind === 'database') ?? null;
  const store = createStore(() => ({ edition: editionInUse() }));
  let connection: Connection | null = null;

  function connect(): Connection {
    const { edition } = store.getState();
    if (!edition) throw new Error('The aviation database is not installed');
    if (edition.format !== DATABASE_FORMAT) {
      throw new Error('This aviation database needs a newer version of Isogon');
    }
    const opened: Promise<SqlDatabase> = sql.open(edition.localPath).catch((error: unknown) => {
      if (connection?.opened === opened) connection = null;
      throw error;
    });
    return { edition, opened, reads: new Set() };
  }

  async function retire({ opened, reads }: Connection): Promise<void> {
    await Promise.allSettled([...reads]);
    // Its readers have been told of any failure, and nothing will use it again.
    await Promise.allSettled([opened.then((database) => database.close())]);
  }

  packages.inUse.subscribe(() => {
    const edition = editionInUse();
    if (edition === store.getState().edition) return;
    if (connection) void retire(connection);
    connection = null;
    store.setState({ edition });
  });

  async function read<Result>(work: (query: Query) => Promise<Result>): Promise<Result> {
    const { edition, opened, reads } = (connection ??= connect());
    const reading = opened.then((database) => work((text, values) => database.all(text, values)));
    reads.add(reading);
    try {
      return await reading;
    } catch (error) {
      if (DAMAGE.test(errorMessage(error))) packages.reportDamage(edition);
      throw error;
    } finally {
      reads.delete(reading);
    }
  }

  return {
    store,
    read,
    all: <Row>(text: string, values?: SqlValue[]) => read((query) => query<Row>(text, values)),
  };
}
