import type { LatLon, TrueDeg } from '@/models/geo';
import { wrap360 } from '@/utils/angles';
import { toMagnetic } from '@/utils/magnetic';
import { SAMPLE_WAYPOINTS } from '../database/waypoints';
import type { Airfield } from '../land/airfields';
import { LAYOUTS, runwayFrame, type Layout, type Spot } from './layouts';

export type End = Airfield['runways'][number]['ends'][number] & LatLon;

export interface FieldRunway {
  id: string;
  lengthFt: number;
  widthFt: number;
  ends: End[];
}

export interface Field extends LatLon, Layout {
  faaId: string;
  name: string;
  city: string;
  elevationFt: number;
  fuel: string;
  runways: FieldRunway[];
  /** In the order of use on arrival. */
  radios: [name: string, mhz: string][];
  onField(spot: Spot): LatLon;
  /** Three digits and a degree sign. */
  magnetic(bearing: TrueDeg): string;
}

const CALL_SIGNS: Record<string, string | undefined> = { BFI: 'BOEING' };

export function sampleField(airfield: Airfield, now: number): Field {
  const { faaId, name, city, lat, lon, frequencies } = airfield;
  const layout = LAYOUTS[faaId];
  const runways = airfield.runways as FieldRunway[];
  const [from, to] = runways.find(({ id }) => id === layout.mainRunway)!.ends;
  const uses: [string, string][] = [
    ['ATIS', 'ATIS'],
    ['SEATTLE APP CON', 'APCH'],
    [`${CALL_SIGNS[faaId] ?? city} TOWER`, 'LCL'],
    ['GND CON', 'GND'],
    ['CLNC DEL', 'CD/'],
    ['UNICOM', 'UNICOM'],
  ];
  const radios = uses.flatMap(([title, use]): Field['radios'] => {
    const mhz = frequencies.find(
      (radio) => radio.use.includes(use) && radio.frequencyMhz < 137,
    )?.frequencyMhz;
    return mhz ? [[title, Number.isInteger(mhz) ? mhz.toFixed(1) : String(mhz)]] : [];
  });
  return {
    ...layout,
    faaId,
    name,
    city,
    lat,
    lon,
    runways,
    elevationFt: Math.round(airfield.elevationFt ?? 0),
    fuel: airfield.fuelTypes ?? '',
    radios: radios.slice(0, 5),
    onField: runwayFrame(from, to),
    magnetic: (bearing) =>
      `${String(wrap360(Math.round(toMagnetic(bearing, airfield, now))) || 360).padStart(3, '0')}°`,
  };
}

export const waypointNamed = (ident: string): (typeof SAMPLE_WAYPOINTS)[number] =>
  SAMPLE_WAYPOINTS.find((point) => point.ident === ident)!;
