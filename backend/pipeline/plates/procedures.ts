import type { Plate, PlateCategory } from '@/models/plates';
import type { ChartRecord, MetafileAirport } from './metafile';

/** A plate as the index describes it, before its PDFs are read. */
export interface Procedure extends Pick<
  Plate,
  'id' | 'airportIdent' | 'name' | 'category' | 'runway' | 'amendment' | 'amendedOn'
> {
  /** In page order. */
  pdfs: string[];
}

const CATEGORY_OF_CODE: Record<string, PlateCategory | undefined> = {
  APD: 'diagram',
  IAP: 'approach',
  STAR: 'arrival',
  STR: 'arrival',
  DP: 'departure',
  DAU: 'departure',
  ODP: 'obstacleDeparture',
  HOT: 'hotSpots',
  LAH: 'landAndHoldShort',
};

const MINIMUMS: [RegExp, PlateCategory][] = [
  [/TAKE.?OFF|DIVERSE VECTOR/, 'takeoffMinimums'],
  [/ALTERNATE/, 'alternateMinimums'],
  [/RADAR/, 'radarMinimums'],
];

const ROUTES: PlateCategory[] = ['arrival', 'departure', 'obstacleDeparture'];
const NUMBERS = ['ONE', 'TWO', 'THREE', 'FOUR', 'FIVE', 'SIX', 'SEVEN', 'EIGHT', 'NINE'];
// The last number in a route's name is its amendment: THREE RIVERS FOUR (RNAV).
const NUMBERED = new RegExp(`^(.+) (${NUMBERS.join('|')}|[1-9])( .*)?$`);
const CONTINUATION = /[ ,]+CONT\.? ?(\d+)$/;
const RUNWAY = /\bRWYS? ?(\d\d? ?[LRC]?(?:\/(?:\d\d?[LRC]?|[LRC]))*)(?![A-Z])/;

function categoryOf({ code, name }: ChartRecord): PlateCategory {
  const minimums = code === 'MIN' ? MINIMUMS.find(([title]) => title.test(name)) : undefined;
  return minimums?.[1] ?? CATEGORY_OF_CODE[code] ?? 'other';
}

function isoDate(text: string): string | null {
  const [, month, day, year] = /^(\d\d?)\/(\d\d?)\/(\d{4})/.exec(text) ?? [];
  return year ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : null;
}

export const plateId = (faaId: string, category: PlateCategory, name: string): string =>
  [faaId, category, name].join(':');

function describe(faaId: string, name: string, pages: ChartRecord[]): Procedure {
  const [first] = pages;
  const category = categoryOf(first);
  const [, stem, number, suffix = ''] = (ROUTES.includes(category) && NUMBERED.exec(name)) || [];
  const routeNumber = number && String(NUMBERS.indexOf(number) + 1 || number);
  return {
    id: plateId(faaId, category, stem ? stem + suffix : name),
    airportIdent: faaId,
    name,
    category,
    runway: RUNWAY.exec(name)?.[1].replace(/ |\b0/g, '') ?? null,
    amendment:
      first.amendment.replace(/^0$/, 'Orig').replace(/^0(?=[A-Z])/, 'Orig-') || routeNumber || null,
    amendedOn: isoDate(first.amendedOn),
    pdfs: [...new Set(pages.map(({ pdf }) => pdf))],
  };
}

/** Joins continuation pages to their procedures. */
export function proceduresOf({
  faaId,
  records,
}: Pick<MetafileAirport, 'faaId' | 'records'>): Procedure[] {
  const nameOf = ({ name }: ChartRecord): string => name.replace(CONTINUATION, '');
  const pageOf = ({ name }: ChartRecord): number => Number(CONTINUATION.exec(name)?.[1] ?? 0);
  const groups = new Map<string, ChartRecord[]>();
  for (const record of records) {
    const key = plateId(faaId, categoryOf(record), nameOf(record));
    groups.set(key, [...(groups.get(key) ?? []), record]);
  }
  const procedures = [...groups.values()].map((pages) =>
    describe(
      faaId,
      nameOf(pages[0]),
      pages.sort((a, b) => pageOf(a) - pageOf(b)),
    ),
  );
  // Where two numbers of one route are in force together, each keeps its number in its id.
  return procedures.map((procedure) =>
    procedures.some((other) => other !== procedure && other.id === procedure.id)
      ? { ...procedure, id: plateId(faaId, procedure.category, procedure.name) }
      : procedure,
  );
}
