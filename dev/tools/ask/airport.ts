import { approachCall, fieldCall } from '@/services/airports/calling';
import { radioName } from '@/services/airports/radioName';
import type { AskVerb } from './verb';

export const airport: AskVerb = {
  name: 'airport',
  description: 'Reads an identifier, and gives whom to call, the field’s stations and its pattern',
  needs: ['database'],
  async answer(question, { airports, ownship, clock }) {
    const field = await airports.details(question);
    if (!field) throw new Error(`No airport has the identifier "${question}"`);
    const { position } = ownship.store.getState();
    const call = fieldCall(field, position, clock.now());
    return {
      ident: field.ident,
      name: field.name,
      radioName: radioName(field),
      callMhz: call?.mhz ?? null,
      call,
      approach: position && approachCall(field, position, clock.now()),
      stationIds: field.weatherStationId ? [field.weatherStationId] : [],
      patternAltitudeFtMsl: field.patternAltitudeFtMsl,
    };
  },
};
