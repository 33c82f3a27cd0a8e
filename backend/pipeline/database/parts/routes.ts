import type { PreferredRoute } from '@/models/airways';
import { pointFinder } from '../../airways/pointFinder';
import { readAirways } from '../../airways/readAirways';
import { readTerminalRoutes } from '../../airways/readTerminalRoutes';
import { airwayRow, terminalRouteRow } from '../../airways/rows';
import type { DatabasePart } from './part';

// The national counts here are of January 2026.

export const airwaysPart: DatabasePart = {
  name: 'Airways',
  schema: `
CREATE TABLE airways (
  id INTEGER PRIMARY KEY, name TEXT NOT NULL,
  west REAL NOT NULL, south REAL NOT NULL, east REAL NOT NULL, north REAL NOT NULL, points TEXT NOT NULL
);
CREATE INDEX airwaysByName ON airways (name, west, south, east, north);`,
  // About 1,500, less those that go with the VORs that the FAA is retiring.
  nationalCounts: { airways: 1400 },
  async read(_, { nasr, waypoints }) {
    if (!nasr.has('AWY_SEG_ALT')) return {};
    return {
      tables: { airways: (await readAirways(nasr, pointFinder(waypoints))).map(airwayRow) },
    };
  },
};

export const terminalRoutesPart: DatabasePart = {
  name: 'Departures and arrivals',
  schema: `
CREATE TABLE terminalRoutes (name TEXT NOT NULL, points TEXT NOT NULL, paths TEXT NOT NULL);
CREATE INDEX terminalRoutesByName ON terminalRoutes (name);`,
  nationalCounts: { terminalRoutes: 1847 },
  async read(_, { nasr, waypoints }) {
    const find = pointFinder(waypoints);
    const routes = [
      ...(await readTerminalRoutes(nasr, 'departure', find)),
      ...(await readTerminalRoutes(nasr, 'arrival', find)),
    ];
    return routes.length > 0 ? { tables: { terminalRoutes: routes.map(terminalRouteRow) } } : {};
  },
};

const PREFERRED = [
  ...['ORIGIN_ID', 'DSTN_ID', 'PFR_TYPE_CODE', 'ROUTE_STRING'],
  ...['ALT_DESCRIP', 'AIRCRAFT', 'HOURS', 'ROUTE_DIR_DESCRIP', 'SPECIAL_AREA_DESCRIP'],
] as const;

export const preferredRoutesPart: DatabasePart = {
  name: 'Preferred routes',
  schema: `
CREATE TABLE preferredRoutes (
  origin TEXT, destination TEXT, position INTEGER, type TEXT NOT NULL, text TEXT NOT NULL,
  altitude TEXT NOT NULL, aircraft TEXT NOT NULL, hours TEXT NOT NULL, direction TEXT NOT NULL, area TEXT NOT NULL,
  PRIMARY KEY (origin, destination, position)
) WITHOUT ROWID;`,
  nationalCounts: { preferredRoutes: 10_806 },
  async read(_, { nasr, airports }) {
    if (!nasr.has('PFR_BASE')) return {};
    const idents = new Map(
      airports.flatMap(
        ({ ident, icaoId }) =>
          [
            [icaoId, ident],
            [ident, ident],
          ] as const,
      ),
    );
    const rows: (PreferredRoute & { origin: string; destination: string; position: number })[] = [];
    await nasr.read('PFR_BASE', PREFERRED, (row) => {
      const [origin, destination] = [idents.get(row.ORIGIN_ID), idents.get(row.DSTN_ID)];
      // The rest begin or end at a fix or a centre.
      if (!origin || !destination) return;
      rows.push({
        origin,
        destination,
        position: rows.length,
        type: row.PFR_TYPE_CODE,
        text: row.ROUTE_STRING,
        altitude: row.ALT_DESCRIP,
        aircraft: row.AIRCRAFT,
        hours: row.HOURS,
        direction: row.ROUTE_DIR_DESCRIP,
        area: row.SPECIAL_AREA_DESCRIP,
      });
    });
    return { tables: { preferredRoutes: rows } };
  },
};
