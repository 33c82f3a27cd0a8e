import type { PublishedPoint, TerminalRoute } from '@/models/airways';
import { groupBy } from '@/utils/groupBy';
import { numberIn } from '../csvCells';
import type { NasrTables } from '../database/nasr/tables';
import type { FindPoint } from './pointFinder';

const PATH = ['ROUTE_PORTION_TYPE', 'ROUTE_NAME', 'BODY_SEQ', 'TRANSITION_COMPUTER_CODE'] as const;
const STEP = ['POINT_SEQ', 'POINT', 'POINT_TYPE', 'NEXT_POINT', 'ARPT_RWY_ASSOC'] as const;

type Step = Record<(typeof PATH | typeof STEP)[number], string> & { code: string; order: number };

const listIn = (text: string): string[] => text.toUpperCase().match(/[^\s,]+/g) ?? [];

/** Null if a point is unknown or a row is missing. */
function pathOf(steps: Step[], find: FindPoint): PublishedPoint[] | null {
  const path = steps.map((step, index) =>
    step.NEXT_POINT === (steps[index + 1]?.POINT ?? '') ? find(step.POINT, step.POINT_TYPE) : null,
  );
  return path.every((point) => point !== null) ? path : null;
}

/** A procedure with a point missing is left out, since a pilot would take the rest for all of it. */
export async function readTerminalRoutes(
  nasr: NasrTables,
  kind: TerminalRoute['kind'],
  find: FindPoint,
): Promise<TerminalRoute[]> {
  const table = kind === 'departure' ? 'DP' : 'STAR';
  const code = `${table}_COMPUTER_CODE` as const;
  if (![`${table}_BASE`, `${table}_RTE`].map(nasr.has).every(Boolean)) return [];

  const steps: Step[] = [];
  await nasr.read(`${table}_RTE`, [code, ...PATH, ...STEP], (row) =>
    steps.push({ ...row, code: row[code], order: numberIn(row, 'POINT_SEQ') ?? 0 }),
  );
  steps.sort((a, b) => a.order - b.order);
  const stepsByCode = groupBy(steps, (step) => step.code);

  const routes: TerminalRoute[] = [];
  await nasr.read(`${table}_BASE`, [code, 'SERVED_ARPT'], (row) => {
    // SUMMA2.SUMMA and AALAN.BLAID2. One that is "NOT ASSIGNED" cannot be filed.
    const halves = row[code].split('.');
    if (halves.length !== 2) return;
    const name = halves[kind === 'departure' ? 0 : 1];
    const route: TerminalRoute = {
      name,
      kind,
      airports: listIn(row.SERVED_ARPT),
      bodies: [],
      transitions: [],
    };
    const paths = groupBy(stepsByCode.get(row[code]) ?? [], (step) =>
      PATH.map((column) => step[column]).join(),
    );
    for (const own of paths.values()) {
      const path = pathOf(own, find);
      if (!path) return;
      // Both tables list the last point flown first.
      if (kind === 'departure') path.reverse();
      if (own[0].ROUTE_PORTION_TYPE === 'TRANSITION') route.transitions.push(path);
      else route.bodies.push({ serves: listIn(own[0].ARPT_RWY_ASSOC), path });
    }
    routes.push(route);
  });
  return routes;
}
