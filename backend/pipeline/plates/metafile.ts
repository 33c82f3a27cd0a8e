import { PACIFIC_REGION, PLATE_REGIONS } from '@/constants/plateRegions';
import { findInput, readInput, withInputs } from '../inputs';
import { readXmlIndex, type IndexDates } from './xmlIndex';

export interface ChartRecord {
  code: string;
  name: string;
  pdf: string;
  amendment: string;
  amendedOn: string;
}

export interface MetafileAirport {
  faaId: string;
  icaoId: string | null;
  /** The postal code that the FAA files it under, or XX for the Pacific. */
  state: string;
  records: ChartRecord[];
}

export interface Metafile extends IndexDates {
  airports: MetafileAirport[];
}

const PLACEHOLDER_PDF = /^(DELETED_JOB|DEL_APT_SERVED)\.PDF$/i;

export const regionOfState = (state: string): string =>
  PLATE_REGIONS[state.toUpperCase()] ?? PACIFIC_REGION;

/** The FAA's index of terminal procedures, less its deleted records. */
export async function readMetafile(path: string): Promise<Metafile> {
  const file = await withInputs(path, async (files) => {
    const found = files.length === 1 ? files[0] : findInput(files, /metafile.*\.xml$/i);
    if (!found) throw new Error(`${path} holds no d-TPP metafile`);
    return { name: found.name, bytes: await readInput(found) };
  });

  const airports = new Map<string, MetafileAirport>();
  const dates = readXmlIndex(
    file,
    { root: 'digital_tpp', record: 'record' },
    ({ texts, within }) => {
      const field = (name: string): string => texts[name]?.[0] ?? '';
      const words = (name: string): string => field(name).replace(/\s+/g, ' ').toUpperCase();
      const pdf = field('pdf_name');
      if (words('useraction') === 'D' || PLACEHOLDER_PDF.test(pdf)) return;

      const icaoId = within.airport_name?.icao_ident?.toUpperCase() || null;
      const faaId = within.airport_name?.apt_ident?.toUpperCase() || icaoId;
      const state = within.state_code?.id?.toUpperCase();
      if (!faaId || !state) throw new Error(`the record of ${pdf} names no airport or no state`);
      const airport = airports.get(faaId) ?? { faaId, icaoId, state, records: [] };
      airports.set(faaId, airport);
      airport.records.push({
        code: words('chart_code'),
        name: words('chart_name'),
        pdf,
        amendment: words('amdtnum'),
        amendedOn: field('amdtdate'),
      });
    },
  );
  if (airports.size === 0) throw new Error(`${file.name} lists no procedures`);
  return { ...dates, airports: [...airports.values()] };
}
