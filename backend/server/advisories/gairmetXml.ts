import { XMLParser } from 'fast-xml-parser';
import type { Advisory, Hazard } from '@/models/advisories';
import { advisoryShape } from '@/utils/weather/advisoryShape';
import { formatHundreds } from '@/utils/weather/advisoryWording';
import { gairmet } from '@/utils/weather/gairmet';

type Fields = Partial<Record<string, string>>;

type GairmetRecord = Fields & {
  hazard?: Fields;
  altitude?: Fields[];
  fzl_altitude?: Fields;
  area?: { point?: Fields[] };
};

export interface GairmetEntry {
  /** SIERRA, TANGO or ZULU. Each is issued by itself, so one file can hold two issue times. */
  product: string;
  /** Null when the record cannot be read. */
  advisory: Advisory | null;
}

const HAZARDS: Partial<Record<string, Hazard>> = {
  IFR: 'ifr',
  MT_OBSC: 'mountains',
  ICE: 'icing',
  'TURB-LO': 'turbulence',
  'TURB-HI': 'turbulence',
  LLWS: 'windShear',
  SFC_WND: 'surfaceWind',
  M_FZLVL: 'freezingLevel',
  FZLVL: 'freezingLevel',
};

/** What `due_to` adds to the hazard's own definition. */
const CAUSES = /\b(?:CLDS|PCPN|BR|FG|HZ|FU|BLSN|DU|MTN WAVE)\b/g;

const LISTS = new Set(['GAIRMET', 'altitude', 'point']);
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  parseTagValue: false,
  isArray: (name) => LISTS.has(name),
});

/** "None" is written as `null00`, `-1` or nothing, and the surface as `SFC` or `SFC00`. */
function readFeet(text = ''): number | null {
  return text.startsWith('SFC') ? 0 : /^\d+$/.test(text) ? Number(text) : null;
}

function readRecord(record: GairmetRecord): Advisory | null {
  const [issuedAt, validAt] = [record.issue_time, record.valid_time].map((time = '') =>
    Date.parse(time),
  );
  const type = record.hazard?.type;
  if (!issuedAt || !validAt || !type) return null;

  const altitude: Fields = Object.assign({}, ...(record.altitude ?? []));
  const startsAtFreezing = altitude.min_ft_msl === 'FZL';
  const { min_ft_msl: lowest, max_ft_msl: highest } = record.fzl_altitude ?? {};
  const freezing = [lowest, highest].flatMap((feet) => readFeet(feet) ?? []);
  const causes = record.due_to?.match(CAUSES)?.join('/');
  const remarks = [
    HAZARDS[type] ? causes && `DUE TO ${causes}` : `${type} ${record.due_to ?? ''}`.trim(),
    startsAtFreezing && `BASE AT FRZLVL ${freezing.map(formatHundreds).join('-')}`.trim(),
  ];
  return gairmet({
    hazard: HAZARDS[type] ?? null,
    issuedAt,
    validAt,
    floorFt: readFeet(startsAtFreezing ? lowest : altitude.min_ft_msl),
    ceilingFt: readFeet(altitude.max_ft_msl) ?? readFeet(altitude.level_ft_msl),
    remarks: remarks.filter(Boolean).join('. '),
    // A freezing level is a contour even where the file calls it an area.
    shape: advisoryShape(
      (record.area?.point ?? []).map(({ longitude = '', latitude = '' }) => [
        parseFloat(longitude),
        parseFloat(latitude),
      ]),
      type === 'FZLVL',
    ),
    source: 'internet',
  });
}

/** aviationweather.gov's file of all G-AIRMETs. Throws unless it is whole and well formed. */
export function readGairmetXml(xml: string): GairmetEntry[] {
  const records: GairmetRecord[] = parser.parse(xml, true).response?.data?.GAIRMET ?? [];
  return records.map((record) => ({ product: record.product ?? '', advisory: readRecord(record) }));
}
