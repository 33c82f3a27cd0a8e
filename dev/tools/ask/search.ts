import type { AskVerb } from './verb';

export const search: AskVerb = {
  name: 'search',
  description: 'Reads what a pilot types, and gives the results in the order shown',
  needs: ['database'],
  async answer(question, app) {
    const { results, problem } = await app.search.find(question);
    if (results.length === 0) return { results, problem: problem?.title ?? 'Nothing matches' };
    return {
      results: results.map(({ point: { waypoint, lat, lon }, ...shown }) => ({
        ident: waypoint?.ident ?? null,
        lat,
        lon,
        ...shown,
      })),
    };
  },
};
