import { FREQUENCY_TYPES, type FrequencyType } from '@/models/airports';
import { isCivilVhf, isComFrequency } from '@/utils/airband';
import { searchWords } from '@/utils/searchWords';
import type { AirportRecord, FrequencyRecord } from './records';

// Each spelling finds the others.
const SPELLINGS = [
  ['INTL', 'INTERNATIONAL'],
  ['MUNI', 'MUNICIPAL'],
  ['RGNL', 'REGIONAL'],
  ['NTL', 'NATIONAL'],
  ['MEML', 'MEMORIAL'],
  ['EXEC', 'EXECUTIVE'],
  ['FLD', 'FIELD'],
  ['ST', 'SAINT'],
  ['FT', 'FORT'],
  ['MT', 'MOUNT'],
];
const SPELLINGS_OF = new Map(SPELLINGS.flatMap((all) => all.map((word) => [word, all])));

/** The words that find a field. Search is by prefix, so a word that starts another is left out. */
export function indexedWords(airport: AirportRecord): string[] {
  const { ident, icaoId, weatherStationId, aliases, name, city, state } = airport;
  const text = [ident, icaoId, weatherStationId, ...aliases, name, city, state].join(' ');
  // "O'Hare" and "Mc Minnville" are typed both joined and apart.
  const respelled = text.replace(/'(?!s\b)/g, ' ').replace(/\bMc /g, 'Mc');
  const spelled = searchWords(`${text} ${respelled}`).flatMap(
    (word) => SPELLINGS_OF.get(word) ?? word,
  );
  const words = [...new Set(spelled)];
  return words.filter((word) => !words.some((other) => other !== word && other.startsWith(word)));
}

/** One row for each use of a frequency: in order of use, then VHF first, then primary first. */
export function mergeFrequencies(rows: FrequencyRecord[]): FrequencyRecord[] {
  const uses = new Map<string, FrequencyRecord[]>();
  for (const row of rows) {
    const key = `${row.type} ${row.mhz}`;
    uses.set(key, [...(uses.get(key) ?? []), row]);
  }
  return [...uses.values()]
    .map((same) => {
      const primary = same.filter(({ isSecondary }) => !isSecondary);
      const kept = primary.length > 0 ? primary : same;
      const descriptions = new Set(kept.map(({ description }) => description).filter(Boolean));
      return { ...kept[0], description: [...descriptions].join(', ') };
    })
    .sort(
      (a, b) =>
        FREQUENCY_TYPES.indexOf(a.type) - FREQUENCY_TYPES.indexOf(b.type) ||
        Number(isCivilVhf(b.mhz)) - Number(isCivilVhf(a.mhz)) ||
        Number(a.isSecondary) - Number(b.isSecondary) ||
        a.mhz - b.mhz,
    );
}

export function callingFrequencies(
  frequencies: FrequencyRecord[],
): Record<'towerMhz' | 'ctafMhz' | 'unicomMhz', number | null> {
  const callable = (wanted: FrequencyType): number[] =>
    frequencies
      .filter(
        ({ type, mhz, isSecondary }) => type === wanted && !isSecondary && isComFrequency(mhz),
      )
      .map(({ mhz }) => mhz);
  const towers = callable('Tower');
  const [ctafMhz = null] = callable('CTAF');
  return {
    // Of several tower frequencies, the one that is also the CTAF is right at any hour.
    towerMhz: towers.find((mhz) => mhz === ctafMhz) ?? towers[0] ?? null,
    ctafMhz,
    unicomMhz: callable('UNICOM')[0] ?? null,
  };
}
