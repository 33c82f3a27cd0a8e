import { distanceNm } from '@/utils/geodesy';
import { latitudeBand } from '@/utils/spatialIndex';
import type { AirportRecord } from './records';

const SAME_CODE_NM = 5;
const SAME_SPOT_NM = 0.5;

const codesOf = ({ ident, icaoId }: AirportRecord): string[] =>
  icaoId ? [ident, icaoId] : [ident];

function isSameField(known: AirportRecord, foreign: AirportRecord): boolean {
  if (Math.abs(known.lon - foreign.lon) > 1) return false;
  const nm = distanceNm(known, foreign);
  if (nm > SAME_CODE_NM) return false;
  const codes = [...codesOf(foreign), ...foreign.aliases];
  if (codesOf(known).some((code) => codes.includes(code))) return true;
  // Within one source, two helipads on neighboring roofs are two fields.
  const mayRepeat = known.faaId !== null || known.name === foreign.name;
  return mayRepeat && known.type === foreign.type && nm <= SAME_SPOT_NM;
}

/**
 * NASR lists some fields abroad too. Its record is kept, and the other source only fills what it
 * lacks altogether. No identifier is given to two fields.
 */
export function addForeignAirports(
  domestic: AirportRecord[],
  foreign: AirportRecord[],
): AirportRecord[] {
  const bands = new Map<number, AirportRecord[]>();
  const taken = new Set<string>();
  function keep(airport: AirportRecord): void {
    const band = latitudeBand(airport.lat);
    if (!bands.get(band)?.push(airport)) bands.set(band, [airport]);
    for (const code of codesOf(airport)) taken.add(code);
  }
  domestic.forEach(keep);

  for (const airport of foreign) {
    const twin = [0, -1, 1]
      .map((step) => bands.get(latitudeBand(airport.lat) + step))
      .map((band) => band?.find((known) => isSameField(known, airport)))
      .find(Boolean);
    const icaoId = airport.icaoId && !taken.has(airport.icaoId) ? airport.icaoId : null;
    if (twin) {
      if (twin.runways.length === 0) twin.runways = airport.runways;
      if (twin.frequencies.length === 0) twin.frequencies = airport.frequencies;
      if (icaoId && !twin.icaoId) taken.add((twin.icaoId = icaoId));
      twin.weatherStationId ??= airport.weatherStationId;
      twin.aliases.push(airport.ident, ...airport.aliases);
      continue;
    }
    const ident = [airport.ident, ...airport.aliases].find((code) => !taken.has(code));
    keep({
      ...airport,
      ident: ident ?? `${airport.country}-${airport.ident}`,
      icaoId,
      weatherStationId: icaoId && airport.weatherStationId,
    });
  }
  return [...bands.values()].flat();
}
