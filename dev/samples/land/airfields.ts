import type { Airport } from '@squawk/types';
import type { Bounds } from '@/models/geo';
import { boundsContain } from '@/utils/bounds';

export type Airfield = Airport;

export const longestRunwayFt = ({ runways }: Airfield): number =>
  Math.max(0, ...runways.map(({ lengthFt }) => lengthFt ?? 0));

export const hasTower = ({ towerType }: Airfield): boolean => !!towerType?.startsWith('ATCT');

const rank = (field: Airfield): number =>
  (hasTower(field) ? 2e5 : field.useType === 'PUBLIC' ? 1e5 : 0) +
  (field.facilityType === 'AIRPORT' ? longestRunwayFt(field) : 0);

/** The FAA's airports and seaplane bases, the most important first. */
export async function airfieldsWithin(bounds: Bounds): Promise<Airfield[]> {
  const { usBundledAirports } = await import('@squawk/airport-data');
  return usBundledAirports.records
    .filter(({ facilityType }) => facilityType === 'AIRPORT' || facilityType === 'SEAPLANE_BASE')
    .filter((field) => boundsContain(bounds, field))
    .sort((a, b) => rank(b) - rank(a));
}
