import { findInput, readInput, type InputFile } from '../inputs';
import { plateId, type Procedure } from './procedures';
import { readXmlIndex } from './xmlIndex';

const NAME = 'CHART SUPPLEMENT';

const dayOf = (at: number): string => new Date(at).toISOString().slice(0, 10);

const supplementEntry = (faaId: string, pdfs: string[]): Procedure => ({
  id: plateId(faaId, 'supplement', NAME),
  airportIdent: faaId,
  name: NAME,
  category: 'supplement',
  runway: null,
  amendment: null,
  amendedOn: null,
  pdfs,
});

/** One entry for each airport. Its pages take the plates' dates, so it must be in effect with them. */
export async function readSupplement(
  files: InputFile[],
  platesStart: number,
): Promise<Procedure[]> {
  const index = findInput(files, /^afd.*\.xml$/i) ?? findInput(files, /\.xml$/i);
  if (!index) throw new Error('The Chart Supplement has no index (afd_<date>.xml)');

  const pdfs = new Map<string, string[]>();
  const file = { name: index.name, bytes: await readInput(index) };
  const { effectiveAt, expiresAt } = readXmlIndex(
    file,
    { root: 'airports', record: 'airport' },
    ({ texts }) => {
      // A navaid's entry has no airport id.
      const faaId = texts.aptid?.[0].toUpperCase();
      if (faaId && texts.pdf) pdfs.set(faaId, [...(pdfs.get(faaId) ?? []), ...texts.pdf]);
    },
  );
  if (platesStart < effectiveAt || platesStart >= expiresAt) {
    throw new Error(
      `The Chart Supplement of ${dayOf(effectiveAt)} to ${dayOf(expiresAt)} does not go with the plates of ${dayOf(platesStart)}`,
    );
  }
  return [...pdfs].map(([faaId, names]) =>
    supplementEntry(faaId, [...new Set(names.filter(Boolean))]),
  );
}
