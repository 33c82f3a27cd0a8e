import type { CodedLeg } from '@/models/approaches';
import { proceduresOnChart } from '@/services/approaches/chartNames';
import type { AskVerb } from './verb';

const describeLeg = ({ type, fix, course, radial, ...rest }: CodedLeg): object => ({
  type,
  fix: fix?.ident ?? null,
  lat: fix?.lat,
  lon: fix?.lon,
  trueCourse: course,
  trueRadial: radial,
  ...rest,
});

export const approach: AskVerb = {
  name: 'approach',
  description: 'Reads an airport and a chart’s title or a coded id, and gives the approach’s legs',
  needs: ['database'],
  async answer(question, { airports, approaches }) {
    const [ident, ...words] = question.toUpperCase().split(/[\s,]+/);
    const title = words.join(' ');
    if (!title) throw new Error('Give an airport and an approach, such as KBFI ILS OR LOC RWY 14R');
    const field = await airports.details(ident);
    if (!field) throw new Error(`No airport has the identifier "${ident}"`);
    const named = proceduresOnChart(title, []);
    const byId = { kind: title, name: title, ids: [title] };
    const offer = await approaches.find(field.ident, named.length > 0 ? named : [byId]);
    if ('lack' in offer) throw new Error(offer.reason);
    return {
      airport: field.ident,
      approaches: offer.approaches.map((coded) => ({
        id: coded.id,
        name: coded.name,
        cycle: coded.cycle,
        entries: approaches.entries(coded, field).map(({ title: entry }) => entry),
        transitions: coded.transitions.map(({ name, legs }) => ({
          name,
          legs: legs.map(describeLeg),
        })),
        final: coded.final.map(describeLeg),
        missed: coded.missed.map(describeLeg),
      })),
    };
  },
};
