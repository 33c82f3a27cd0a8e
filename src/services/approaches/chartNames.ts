/** One of the procedures that a chart's title names: "ILS OR LOC RWY 14R" has two. */
export interface NamedProcedure {
  /** "LOC". */
  kind: string;
  /** "LOC Z RWY 14R". */
  name: string;
  /** What the CIFP may call it, the likeliest first. */
  ids: string[];
}

interface Codes {
  /** The first letter of an id to a runway. */
  letters: string;
  /** What comes before a circling approach's letter. */
  stems: string[];
}

const CODES: Partial<Record<string, Codes>> = {
  ILS: { letters: 'I', stems: [] },
  'ILS/DME': { letters: 'I', stems: [] },
  LOC: { letters: 'L', stems: ['LOC-'] },
  'LOC/DME': { letters: 'L', stems: ['LOC-'] },
  'LOC BC': { letters: 'B', stems: ['LBC-'] },
  'LOC/DME BC': { letters: 'B', stems: ['LBC-'] },
  LDA: { letters: 'X', stems: ['LDA-'] },
  'LDA/DME': { letters: 'X', stems: ['LDA-'] },
  'RNAV (GPS)': { letters: 'R', stems: ['RNV-', 'RNV'] },
  'RNAV (RNP)': { letters: 'H', stems: [] },
  GPS: { letters: 'P', stems: ['GPS-'] },
  VOR: { letters: 'SVD', stems: ['VOR-', 'VDM-'] },
  'VOR/DME': { letters: 'D', stems: ['VDM-'] },
  NDB: { letters: 'NQ', stems: ['NDB-'] },
  'NDB/DME': { letters: 'Q', stems: ['NDB-'] },
};

// Nothing may follow the runway: a CAT II, PRM or converging chart is another procedure.
const TITLE = /^(?!HI-|COPTER )(.+?)( RWY (\d\d?)([LRC]?)|-([A-Z]))$/;
const COPTER_COURSE = /^COPTER (RNAV \(GPS\)) (\d{3})$/;

function proceduresNamed(title: string): NamedProcedure[] {
  const [, copter, course] = COPTER_COURSE.exec(title) ?? [];
  if (copter) return [{ kind: copter, name: title, ids: [`R${course}`] }];
  const [, kinds, ending, number, side, circling] = TITLE.exec(title) ?? [];
  return (kinds?.split(' OR ') ?? []).flatMap((words) => {
    const [, kind, suffix] = /^(.*?)(?: ([A-Z]))?$/.exec(words) ?? [];
    const codes = CODES[kind];
    if (!codes) return [];
    const ids = circling
      ? codes.stems.map((stem) => stem + circling)
      : [...codes.letters].map(
          (letter) => letter + number.padStart(2, '0') + (suffix ? (side || '-') + suffix : side),
        );
    return { kind, name: words + ending, ids };
  });
}

/** Whether `proceduresOnChart` needs the airport's other titles to tell this one from them. */
export const mayShareCode = (title: string): boolean => /\b(VOR|NDB)\b/.test(title);

/** A plain VOR or NDB approach may be coded as one with DME, unless the airport has that chart too. */
export function proceduresOnChart(title: string, airportTitles: string[]): NamedProcedure[] {
  const others = airportTitles.flatMap(proceduresNamed);
  return proceduresNamed(title).map((own) => {
    const taken = others.flatMap(({ kind, ids }) => (kind === `${own.kind}/DME` ? ids : []));
    return { ...own, ids: own.ids.filter((id) => !taken.includes(id)) };
  });
}
