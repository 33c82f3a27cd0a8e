import type { Airway, PublishedPoint, TerminalRoute } from '@/models/airways';
import { airwayRow, terminalRouteRow } from '../../../backend/pipeline/airways/rows';
import { AIRPORTS_WITH_ROUTES, ROUTES } from '../plates/routes';
import { JET_ROUTES, VICTOR_AIRWAYS } from './airwayStretches';
import { DISTANT_NAVAIDS, SAMPLE_WAYPOINTS } from './waypoints';

const PREFERRED = [
  { origin: 'BFI', destination: 'PAE', text: 'SEA V23 PAE', altitude: '3000' },
  { origin: 'BFI', destination: 'OLM', text: 'SEA V27 CARRO V165 OLM', altitude: '6000' },
  { origin: 'OLM', destination: 'BFI', text: 'OLM NARROWS1', altitude: '7000' },
];

const POINTS = new Map(
  [...SAMPLE_WAYPOINTS, ...DISTANT_NAVAIDS].map(
    ({ ident, kind, lat, lon }): [string, PublishedPoint] => [
      ident,
      { ident, kind: kind === 'navaid' ? kind : 'fix', lat, lon },
    ],
  ),
);
const placed = (idents: string[]): PublishedPoint[] => idents.map((ident) => POINTS.get(ident)!);

/** Two stretches of one name make one airway: joined if both leave one station, else with a gap. */
function sampleAirways(): Airway[] {
  const airways = new Map<string, Airway>();
  for (const stretch of [...VICTOR_AIRWAYS, ...JET_ROUTES]) {
    const [name, altitude, ...idents] = stretch.split(' ');
    const meaFt = Number(altitude.replace('MEA-', ''));
    const other = airways.get(name)?.points ?? [];
    const isJoined = other[0]?.ident === idents[0];
    const path = placed(other.length > 0 ? idents.slice(isJoined ? 1 : 0).reverse() : idents);
    const own = path.map((point): Airway['points'][number] => ({
      ...point,
      onward: point === path.at(-1) && !isJoined ? 'gap' : 'open',
      meaFt,
      reverseMeaFt: meaFt,
    }));
    airways.set(name, { name, points: [...own, ...other] });
  }
  return [...airways.values()];
}

const TERMINAL_ROUTES = ROUTES.map(
  ({ name, number, category, trunk, transitions }): TerminalRoute => {
    const outward = (idents: string[]): PublishedPoint[] =>
      category === 'departure' ? placed(idents) : placed(idents).reverse();
    return {
      name: name.split(' ')[0] + number,
      kind: category,
      airports: AIRPORTS_WITH_ROUTES,
      bodies: [{ serves: [], path: outward(trunk) }],
      transitions: transitions.map(outward),
    };
  },
);

/** The airways of the sample charts and the departure and arrival of the sample plates. */
export const sampleRouteTables = (): Record<string, object[]> => ({
  airways: sampleAirways().map(airwayRow),
  terminalRoutes: TERMINAL_ROUTES.map(terminalRouteRow),
  preferredRoutes: PREFERRED.map((route, position) => ({
    ...{ position, type: 'TEC', aircraft: '', hours: '', direction: '', area: '' },
    ...route,
  })),
});
