import { addNote, type AirportRecord } from '../records';
import type { Sites } from './facilities';
import { SITE, siteOf, type NasrTables } from './tables';

const REPORTING_RADIOS = ['ATIS', 'ASOS', 'AWOS', 'Tower'];
const OUTSIDE_LOWER_48 = ['AK', 'HI', 'PR', 'VI', 'GU', 'AS', 'MP'];

/** Only in the lower 48 is a station with no ICAO id named K and its FAA id. */
function setStation(airport: AirportRecord, stationId = airport.ident): void {
  const { state, country, icaoId } = airport;
  const takesK = country === 'US' && state !== null && !OUTSIDE_LOWER_48.includes(state);
  airport.weatherStationId ??=
    icaoId ?? (takesK && stationId.length === 3 ? `K${stationId}` : null);
}

/** Names the station of each field that reports its own weather. Frequencies must be read first. */
export async function addWeatherStations(
  tables: NasrTables,
  sites: Sites,
  byFaaId: Map<string, AirportRecord>,
): Promise<void> {
  for (const airport of sites.values()) {
    if (airport.frequencies.some(({ type }) => REPORTING_RADIOS.includes(type)))
      setStation(airport);
  }
  if (tables.has('AWOS')) {
    await tables.read('AWOS', [...SITE, 'ASOS_AWOS_ID', 'ASOS_AWOS_TYPE', 'PHONE_NO'], (row) => {
      const airport = sites.get(siteOf(row));
      if (!airport) return;
      setStation(airport, row.ASOS_AWOS_ID);
      const phone = row.PHONE_NO && `${row.ASOS_AWOS_TYPE} by phone: ${row.PHONE_NO}`;
      addNote(airport, 'frequencies', phone);
    });
  }
  if (tables.has('WXL_SVC')) {
    await tables.read('WXL_SVC', ['WEA_ID', 'WEA_SVC_TYPE_CODE'], (row) => {
      const airport = byFaaId.get(row.WEA_ID);
      if (airport && /^(METAR|SA|TAF)$/.test(row.WEA_SVC_TYPE_CODE)) setStation(airport);
    });
  }
}
