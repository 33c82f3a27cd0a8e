import type { Limit } from '@/models/airspace';
import { readPlace, type AskVerb } from './verb';

const plain = ({ feet, datum }: Limit): object => ({ feet, agl: datum === 'agl' });

export const airspace: AskVerb = {
  name: 'airspace',
  description: 'Reads a position, and gives every volume of airspace over it',
  needs: ['database'],
  async answer(question, app) {
    const volumes = await app.airspace.at(readPlace(question));
    if (!volumes) throw new Error('Airspace unknown: this database has none that can be read');
    return {
      volumes: volumes.map(({ name, kind, title, floor, ceiling, hours }) => ({
        name,
        kind,
        title,
        floor: plain(floor),
        ceiling: plain(ceiling),
        hours,
      })),
      missing: app.airspace.store.getState().missing,
    };
  },
};
