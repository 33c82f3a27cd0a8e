import { AIRSPACE_LAYERS } from '@/models/airspace';
import { boundsContain } from '@/utils/bounds';
import { airspaceTables, volumeRecord } from '../../../backend/pipeline/airspace/airspaceTables';
import { featureSchema, type AirspaceFeature } from '../../../backend/pipeline/airspace/features';
import { sampleAirspace, type SampleVolume } from '../airspace/sampleAirspace';
import type { Airfield } from '../land/airfields';
import { LAND_BOUNDS } from '../land/grid';

/** As the FAA would write it, so that the real importer reads it. */
function asFeature(volume: SampleVolume): AirspaceFeature {
  const { kind, name, faaId, floorFt, ceilingFt, ring, hours } = volume;
  const properties = {
    GLOBAL_ID: `${name} ${floorFt}`,
    NAME: name,
    IDENT: faaId,
    LOWER_VAL: floorFt,
    LOWER_UOM: 'FT',
    LOWER_CODE: floorFt === 0 ? 'SFC' : 'MSL',
    UPPER_VAL: ceilingFt ?? -9998,
    UPPER_UOM: 'FT',
    UPPER_CODE: 'MSL',
    ...(hours ? { TIMESOFUSE: hours } : { WKHR_CODE: 'H24' }),
    CONT_AGENT: hours && kind !== 'prohibited' ? 'FAA, SEATTLE TRACON' : null,
  };
  const coordinates = [[...ring, ring[0]].map(({ lat, lon }) => [lon, lat])];
  return {
    kind,
    ...featureSchema.parse({ properties, geometry: { type: 'Polygon', coordinates } }),
  };
}

export function sampleAirspaceTables(
  airfields: Airfield[],
  context: Parameters<typeof airspaceTables>[2],
): Promise<Record<string, object[]>> {
  const volumes = sampleAirspace(airfields.filter((field) => boundsContain(LAND_BOUNDS, field)));
  return airspaceTables(volumes.map(asFeature).map(volumeRecord), AIRSPACE_LAYERS, context);
}
