import type { Notam } from '@/models/weather';

/** A comma just before the verb closes an aside, and so ends no clause. */
const CLAUSE_END = /[.;:]|,(?! (?:ARE|IS) )/;
const OF_DRONES = /^ ?(?:ALL )?(?:UAS|UNMANNED)\b(?!.*\b(?:AND|OR|MANNED)\b.*PROHIBITED)/;
const HEADED_FOR_DRONES = /^.{0,200}?INSTRUCTIONS FOR UNMANNED A/;

/** By its own words alone. Many TFRs that bind everyone also mention drones, and are not these. */
export function isForDronesOnly({ text }: Pick<Notam, 'text'>): boolean {
  if (!/\b(?:UAS|UNMANNED)\b/.test(text)) return false;
  const words = text.replace(/\s+/g, ' ');
  if (HEADED_FOR_DRONES.test(words)) return true;
  // A notice to all aircraft, or under Part 91, can bind everyone without saying "prohibited".
  if (/\b(?:91\.1(?:3[789]|4[1345])|FOR ALL (?:ACFT|AIRCRAFT))\b/.test(words)) return false;
  const prohibitions = words
    .split(CLAUSE_END)
    .filter((clause) => / (?:ARE|IS) PROHIBITED/.test(clause));
  return prohibitions.length > 0 && prohibitions.every((clause) => OF_DRONES.test(clause));
}

const HEADING_STATES = /\b((?:[A-Z]{2}, ?)*[A-Z]{2})\.\.(?:AIRSPACE|FLIGHT)/;
const ROUND_WASHINGTON = ['DC', 'MD', 'VA'];

/** The list names one state, and the heading can name more. Empty for a nationwide notice. */
function statesOf({ state, text }: Notam): string[] {
  const heading = text.slice(0, 200).replace(/\s+/g, ' ');
  if (state === 'DC' || heading.includes('WASHINGTON, DC')) return ROUND_WASHINGTON;
  const named = HEADING_STATES.exec(heading)?.[1].split(/, ?/) ?? [];
  return state?.length === 2 ? [state, ...named] : named;
}

type Nearness = 'onTheWay' | 'nationwide' | 'elsewhere';

/** `states` are those on the way. While they are unknown, every state's notices count as on it. */
export function groupByWay<Tfr extends Notam>(
  tfrs: Tfr[],
  states: string[],
): Record<Nearness, Tfr[]> {
  function nearnessOf(tfr: Tfr): Nearness {
    const own = statesOf(tfr);
    // A notice that names no place, and is not listed as national, could be on the way.
    if (own.length === 0) return tfr.state === 'USA' ? 'nationwide' : 'onTheWay';
    return states.length === 0 || own.some((state) => states.includes(state))
      ? 'onTheWay'
      : 'elsewhere';
  }
  const groups: Record<Nearness, Tfr[]> = { onTheWay: [], nationwide: [], elsewhere: [] };
  for (const tfr of tfrs) groups[nearnessOf(tfr)].push(tfr);
  return groups;
}
