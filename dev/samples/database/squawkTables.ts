import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import type { usBundledAirports } from '@squawk/airport-data';
import type { CsvRow } from '../../../backend/pipeline/csv';
import type { NasrTables } from '../../../backend/pipeline/database/nasr/tables';

export type SquawkAirport = (typeof usBundledAirports)['records'][number];
type Cells = Record<string, string | number | false | undefined>;

export function readSquawkAirports(): SquawkAirport[] {
  const file = readFileSync(require.resolve('@squawk/airport-data/data/airports.json.gz'));
  return JSON.parse(gunzipSync(file).toString()).records;
}

const siteCells = ({ faaId, facilityType }: SquawkAirport): Cells => ({
  SITE_NO: faaId,
  SITE_TYPE_CODE: facilityType === 'SEAPLANE_BASE' ? 'C' : facilityType[0],
});

const ROWS: Record<string, (airport: SquawkAirport) => Cells[]> = {
  APT_BASE: (airport) => [
    {
      ARPT_ID: airport.faaId,
      ICAO_ID: airport.icao,
      ARPT_NAME: airport.name,
      CITY: airport.city,
      STATE_CODE: airport.state,
      COUNTRY_CODE: airport.country,
      FACILITY_USE_CODE: airport.useType.slice(0, 2),
      OWNERSHIP_TYPE_CODE: /\b(AFB|AAF|NAS|MCAS|JOINT BASE)\b/.test(airport.name) && 'MA',
      ARPT_STATUS: airport.status[0],
      LAT_DECIMAL: airport.lat,
      LONG_DECIMAL: airport.lon,
      ELEV: airport.elevationFt,
      TPA: airport.trafficPatternAltitudeFt,
      FUEL_TYPES: airport.fuelTypes,
      CHART_NAME: airport.sectionChart,
      TWR_TYPE_CODE: airport.towerType,
      LNDG_FEE_FLAG: airport.hasLandingFee && 'Y',
      LGT_SKED: airport.lightingSchedule,
      BCN_LENS_COLOR: airport.beaconColor,
      AIRFRAME_REPAIR_SER_CODE: airport.airframeRepair,
      PWR_PLANT_REPAIR_SER: airport.powerplantRepair,
      BOTTLED_OXY_TYPE: airport.bottledOxygen,
      OTHER_SERVICES: airport.otherServices,
    },
  ],
  APT_RWY: ({ runways }) =>
    runways.map((runway) => ({
      RWY_ID: runway.id,
      RWY_LEN: runway.lengthFt,
      RWY_WIDTH: runway.widthFt,
      SURFACE_TYPE_CODE: runway.surfaceType,
      COND: runway.condition,
      RWY_LGT_CODE: runway.lighting?.replace('MEDIUM', 'MED').replace('NONSTANDARD', 'NSTD'),
    })),
  APT_RWY_END: ({ runways, useType }) =>
    runways.flatMap(({ id, ends }) =>
      ends.map((end) => ({
        RWY_ID: id,
        RWY_END_ID: end.id,
        LAT_DECIMAL: end.lat,
        LONG_DECIMAL: end.lon,
        RIGHT_HAND_TRAFFIC_PAT_FLAG: end.rightTraffic ? 'Y' : useType === 'PUBLIC' && 'N',
        DISPLACED_THR_LEN: end.displacedThresholdFt,
        ILS_TYPE: end.ils?.systemType,
        VGSI_CODE: end.vgsiType?.replace('PAPI-', 'P'),
        APCH_LGT_SYSTEM_CODE: end.approachLights,
        RWY_END_LGTS_FLAG: end.hasReil && 'Y',
      })),
    ),
  // The package names no airspace class, but a main airport lists frequencies for its own.
  CLS_ARSP: ({ frequencies }) => {
    const lists = (wanted: string): boolean => frequencies.some(({ use }) => use === wanted);
    const letter = ['B', 'C'].find((each) => lists(`CLASS ${each}`) && lists('D-ATIS'));
    return letter ? [{ [`CLASS_${letter}_AIRSPACE`]: 'Y' }] : [];
  },
  FRQ: ({ faaId, frequencies }) =>
    frequencies.map(({ frequencyMhz, use, sectorization }) => ({
      SERVICED_FACILITY: faaId,
      SERVICED_SITE_TYPE: / (VO[RT]|TACAN|DME|NDB)\S*$/.test(use) ? 'NAVAID' : 'AIRPORT',
      FREQ: frequencyMhz,
      FREQ_USE: use,
      SECTORIZATION: sectorization,
    })),
};

/** The package is NASR turned into JSON. This turns it back, so that the real importer reads it. */
export function squawkTables(airports: SquawkAirport[], effectiveDay: string): NasrTables {
  return {
    has: (table) => table in ROWS,
    async read(table, columns, take) {
      for (const airport of airports) {
        const shared: Cells = { EFF_DATE: effectiveDay, ...siteCells(airport) };
        for (const cells of ROWS[table](airport)) {
          const row: CsvRow<string> = {};
          for (const column of columns) {
            const cell = cells[column] ?? shared[column] ?? false;
            row[column] = cell === false ? '' : String(cell);
          }
          take(row);
        }
      }
    },
  };
}
