import type { AskVerb } from './verb';

export const airport: AskVerb = {
  name: 'airport',
  description: 'Reads an identifier, and gives whom to call, the field’s stations and its pattern',
  needs: ['database'],
  async answer(question, { airports }) {
    const field = await airports.details(question);
    if (!field) throw new Error(`No airport has the identifier "${question}"`);
    return {
      ident: field.ident,
      name: field.name,
      callMhz: field.contact?.mhz ?? null,
      stationIds: field.weatherStationId ? [field.weatherStationId] : [],
      patternAltitudeFtMsl: field.patternAltitudeFtMsl,
    };
  },
};
