import type { AirspaceKind, AirspaceLayer } from '@/models/airspace';
import { boundsCentre, boundsContain } from '@/utils/bounds';
import { groupBy } from '@/utils/groupBy';
import type { NasrTables } from '../database/nasr/tables';
import type { AirportRecord } from '../database/records';
import { approachOutlets, contactFor, readCenterOutlets } from './agencies';
import { describe, type VolumeFacts } from './describe';
import type { AirspaceFeature } from './features';
import { storedOutline, type StoredOutline } from './outline';

const AIRPORT_CLASSES: AirspaceKind[] = ['classB', 'classC', 'classD', 'classE'];

export interface VolumeRecord {
  facts: VolumeFacts;
  outline: StoredOutline;
  faaId: string | null;
}

export const volumeRecord = (feature: AirspaceFeature): VolumeRecord => ({
  facts: describe(feature),
  outline: storedOutline(feature),
  faaId: AIRPORT_CLASSES.includes(feature.kind) ? feature.properties.IDENT : null,
});

async function readClassAirports(
  nasr: NasrTables,
): Promise<{ hours: Map<string | null, string>; classB: string[] }> {
  const read = { hours: new Map<string | null, string>(), classB: [] as string[] };
  if (!nasr.has('CLS_ARSP')) return read;
  await nasr.read('CLS_ARSP', ['ARPT_ID', 'CLASS_B_AIRSPACE', 'AIRSPACE_HRS'], (row) => {
    if (row.AIRSPACE_HRS) read.hours.set(row.ARPT_ID, row.AIRSPACE_HRS);
    if (row.CLASS_B_AIRSPACE === 'Y') read.classB.push(row.ARPT_ID);
  });
  return read;
}

/** The rows of the airspace tables, with the hours and the contacts that NASR gives. */
export async function airspaceTables(
  volumes: VolumeRecord[],
  layers: readonly AirspaceLayer[],
  { nasr, airports }: { nasr: NasrTables; airports: AirportRecord[] },
): Promise<Record<string, object[]>> {
  const { hours, classB } = await readClassAirports(nasr);
  const outlets = [...(await readCenterOutlets(nasr)), ...approachOutlets(airports)];
  // A few rows have the ICAO id in its place.
  const byId = new Map(
    airports.flatMap((airport) => [
      [airport.icaoId, airport],
      [airport.faaId, airport],
    ]),
  );
  const airportsOf = (faaIds: string[]): AirportRecord[] =>
    faaIds.flatMap((faaId) => byId.get(faaId) ?? []);
  const shelves = groupBy(volumes, ({ facts }) => facts.airspaceKey);

  // New York's Class B names only Kennedy, though LaGuardia and Newark have surface areas in it.
  const otherPrimaries = ({ airspaceKey }: VolumeFacts): AirportRecord[] =>
    airportsOf(classB).filter((airport) =>
      shelves
        .get(airspaceKey)
        ?.some(({ facts, outline }) => facts.floor.feet === 0 && boundsContain(outline, airport)),
    );

  function complete({ facts, outline, faaId }: VolumeRecord): VolumeFacts {
    if (facts.agency)
      return { ...facts, ...contactFor(facts.agency, boundsCentre(outline), outlets) };
    if (!faaId) return facts;
    const own = [...airportsOf([faaId]), ...(facts.kind === 'classB' ? otherPrimaries(facts) : [])];
    return {
      ...facts,
      hours: hours.get(faaId) ?? facts.hours,
      airportIdents: [...new Set(own.map(({ ident }) => ident))],
    };
  }

  const rows = volumes.map((volume, id) => ({
    id,
    kind: volume.facts.kind,
    ...volume.outline,
    facts: JSON.stringify(complete(volume)),
  }));
  return { airspace: rows, airspaceLayers: layers.map((layer) => ({ layer })) };
}
