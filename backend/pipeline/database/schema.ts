/** Format 1, which docs/airports.md describes. The app's SQLite has neither FTS nor R*Tree. */
export const SCHEMA = `
CREATE TABLE airports (
  id INTEGER PRIMARY KEY,
  words TEXT NOT NULL, x REAL NOT NULL, y REAL NOT NULL, z REAL NOT NULL, band INTEGER NOT NULL,
  lat REAL NOT NULL, lon REAL NOT NULL,
  ident TEXT NOT NULL UNIQUE, faaId TEXT, icaoId TEXT, weatherStationId TEXT,
  name TEXT NOT NULL, type TEXT NOT NULL, city TEXT, state TEXT, country TEXT NOT NULL,
  isPublic INTEGER NOT NULL, isOpen INTEGER NOT NULL, isMilitary INTEGER NOT NULL,
  elevationFt INTEGER, patternAltitudeFtMsl INTEGER, fuel TEXT,
  longestRunwayFt INTEGER, longestRunwaySurface TEXT, longestPavedFt INTEGER,
  towerMhz REAL, ctafMhz REAL, unicomMhz REAL
);
CREATE INDEX airportsByPlace ON airports (band, lon, x, y, z, isOpen, isPublic, type);
CREATE INDEX airportsByIcaoId ON airports (icaoId) WHERE icaoId IS NOT NULL;
CREATE INDEX airportsByStation ON airports (weatherStationId) WHERE weatherStationId IS NOT NULL;

CREATE TABLE airportWords (
  isOpenToPublic INTEGER, word TEXT, airportId INTEGER,
  PRIMARY KEY (isOpenToPublic, word, airportId)
) WITHOUT ROWID;

CREATE TABLE directory (airportId INTEGER PRIMARY KEY, directoryText TEXT NOT NULL, notes TEXT NOT NULL);

CREATE TABLE runways (
  airportId INTEGER, position INTEGER,
  ids TEXT NOT NULL, lengthFt INTEGER, widthFt INTEGER, surface TEXT, condition TEXT,
  lighted INTEGER, lights TEXT,
  PRIMARY KEY (airportId, position)
) WITHOUT ROWID;

CREATE TABLE runwayEnds (
  airportId INTEGER, runway INTEGER, position INTEGER,
  id TEXT NOT NULL, lat REAL, lon REAL, rightTraffic INTEGER, displacedThresholdFt INTEGER, aids TEXT,
  PRIMARY KEY (airportId, runway, position)
) WITHOUT ROWID;

CREATE TABLE frequencies (
  airportId INTEGER, position INTEGER,
  type TEXT NOT NULL, description TEXT NOT NULL, mhz REAL NOT NULL,
  PRIMARY KEY (airportId, position)
) WITHOUT ROWID;

CREATE TABLE waypoints (
  band INTEGER, lon REAL, ident TEXT,
  lat REAL NOT NULL, kind TEXT NOT NULL, name TEXT, type TEXT, state TEXT,
  frequency REAL, stationVariationDeg INTEGER,
  PRIMARY KEY (band, lon, ident)
) WITHOUT ROWID;
CREATE INDEX waypointsByIdent ON waypoints (ident);
CREATE INDEX navaidsByName ON waypoints (name COLLATE NOCASE) WHERE name IS NOT NULL;
`;
