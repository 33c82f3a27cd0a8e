import { readObstacles } from '../../obstacles/readObstacles';
import type { DatabasePart } from './part';

const DAILY_FILE = 'https://aeronav.faa.gov/Obst_Data/DAILY_DOF_CSV.ZIP';

export const obstaclesPart: DatabasePart = {
  name: 'Obstacles',
  schema: `
CREATE TABLE obstacles (
  id TEXT PRIMARY KEY, lat REAL NOT NULL, lon REAL NOT NULL, aglFt INTEGER NOT NULL, mslFt INTEGER NOT NULL
) WITHOUT ROWID;`,
  source: {
    option: 'dof',
    help: "the FAA's Digital Obstacle File",
    fetch: (sources, edition) => sources.fetch(DAILY_FILE, edition),
  },
  // August 2022.
  nationalCounts: { obstacles: 9577 },
  read: async (path) => ({ tables: { obstacles: await readObstacles(path) } }),
};
