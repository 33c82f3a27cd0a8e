import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { GeoRef } from '@/models/plates';
import { errorMessage } from '@/utils/errorMessage';
import { readNasrAirports, type SurveyedAirport } from '../database/nasr/survey';
import { readLinework } from '../plates/pdf/linework';
import { readPages } from '../plates/pdf/pdfium';
import type { Verb } from '../verb';
import { geoRefOf } from './geoRef';
import { placePage, type Placed } from './placePage';

/** Places a PDF's first page, of whatever kind it turns out to be. */
export async function georeference(
  file: string,
  airport: SurveyedAirport | undefined,
): Promise<Placed & { geoRef: GeoRef | null }> {
  try {
    const pdf = await readFile(file);
    const [linework] = await readPages(pdf, (page) => readLinework(page, true), 1);
    const placed = await placePage(pdf, linework, { airport });
    return { geoRef: placed.placement && geoRefOf(placed.placement, linework.heightPt), ...placed };
  } catch (error) {
    return { geoRef: null, placement: null, reason: errorMessage(error) };
  }
}

function parsePair(pair: string): { ident: string; file: string } {
  const [, ident, file] = /^\s*(\w+)\s*=(.+)$/.exec(pair) ?? [];
  if (!file) throw new Error(`"${pair}" is not of the form <FAA id>=<pdf>`);
  if (!existsSync(file)) throw new Error(`${file} does not exist`);
  return { ident: ident.toUpperCase(), file };
}

export const georefVerb: Verb = (program) => {
  program
    .command('georef')
    .description(
      'Prints where each plate lies on the ground, or why that is unknown, as JSON lines',
    )
    .requiredOption('--nasr <path>', "the FAA's NASR tables, for the surveyed runway ends")
    .argument('<plates...>', 'each as <FAA id>=<pdf>')
    .action(async (pairs: string[], { nasr }: { nasr: string }) => {
      const plates = pairs.map(parsePair);
      const airports = await readNasrAirports(nasr);
      const byIcaoId = new Map([...airports.values()].map((airport) => [airport.icaoId, airport]));
      for (const { ident, file } of plates) {
        const placed = await georeference(file, airports.get(ident) ?? byIcaoId.get(ident));
        console.log(JSON.stringify({ file, ...placed }));
      }
    });
};
