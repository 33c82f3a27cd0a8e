import { METRES_PER_NM } from '@/constants/units';
import type { LatLon } from '@/models/geo';
import { readCsv } from '../csv';
import { findInput, withInputs } from '../inputs';
import type { Town } from '../../formats/addressIndex';
import { wordsOf } from '../../formats/addressWords';
import { idIn, numberIn, placeIn } from '../csvCells';

const COLUMNS = ['USPS', 'GEOID', 'NAME', 'ALAND', 'AWATER', 'INTPTLAT', 'INTPTLONG'] as const;
const CLASS_OF_PLACE = /( (CDP|[a-z]+|\(balance\)))+$/;

// By GEOID. San Francisco takes in the Farallon Islands, which puts its point 30 nm out to sea.
const TRUE_CENTRES: Record<string, LatLon> = { '0667000': { lat: 37.7793, lon: -122.4193 } };
const EVERYDAY_NAMES: Record<string, string> = {
  '1571550': 'Honolulu',
  '1608830': 'Boise',
  '3651000': 'New York City',
};

export interface Gazetteer {
  towns: Town[];
  /** Postal codes, by FIPS code. */
  states: Map<string, string>;
}

/** "Nashville-Davidson" is also Nashville, and "San Buenaventura (Ventura)" is also Ventura. */
function spellingsOf(label: string, id: string): Set<string> {
  const names = [label, label.split(/[-/(]/)[0], /\((.+)\)/.exec(label)?.[1], EVERYDAY_NAMES[id]];
  return new Set(names.flatMap((name) => (name ? wordsOf(name).join(' ') : [])));
}

/** The Census Bureau's national file of places. */
export function readGazetteer(path: string): Promise<Gazetteer> {
  return withInputs(path, async (files) => {
    const file = files.length === 1 ? files[0] : findInput(files, /gaz_place/i);
    if (!file) throw new Error(`${path} holds no gazetteer of places`);
    const { towns, states }: Gazetteer = { towns: [], states: new Map() };
    await readCsv(file, { columns: COLUMNS, encoding: 'utf8' }, (row) => {
      const id = String(idIn(row, 'GEOID')).padStart(7, '0');
      const place = TRUE_CENTRES[id] ?? placeIn(row, 'INTPTLAT', 'INTPTLONG');
      if (!place) throw new Error('it has no position');
      const area = (numberIn(row, 'ALAND') ?? 0) + (numberIn(row, 'AWATER') ?? 0);
      const radiusNm = Math.sqrt(area / Math.PI) / METRES_PER_NM;
      const label = row.NAME.replace(CLASS_OF_PLACE, '');
      const state = row.USPS.toUpperCase();
      states.set(id.slice(0, 2), state);
      for (const words of spellingsOf(label, id))
        towns.push({ words, label, state, radiusNm, ...place });
    });
    return { towns, states };
  });
}
