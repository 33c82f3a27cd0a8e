import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import type { LatLon } from '@/models/geo';
import type { ChartLayer, PackageKind, PackageListing } from '@/models/packages';
import { covers } from '@/utils/bounds';
import { hasExpired } from '@/utils/cycles';
import { formatUtcDay, formatZulu } from '@/utils/format';
import { distanceNm, greatCirclePoints } from '@/utils/geodesy';
import { editionAt, isValidAt, seriesOf } from './editions';
import type { PackageEntry } from './overview';

const STEP_NM = 2;
const MOST_STEPS = 400;

const EN_ROUTE_LAYERS: ChartLayer[] = ['sectional', 'ifrLow', 'ifrHigh', 'wac'];

export interface Trip {
  /** Here, then the active point. Null where there is no position. */
  from: LatLon | null;
  to: LatLon | null;
  /** Of the airports at its ends. Null when there is no database to say. */
  plateRegions: string[] | null;
  layer: ChartLayer;
  now: number;
  /** In the phone's own days: 0 is the rest of today. */
  daysAhead: number;
}

export interface Verdict {
  state: 'ready' | 'lacking' | 'unknown';
  detail: string;
  /** The downloads that would put it right, as far as any can. */
  fix: PackageListing[];
}

export type Readiness = Record<'database' | 'charts' | 'plates' | 'terrain', Verdict>;

/** The packages of which any one would do, for one spot of the trip. */
type Need = PackageEntry[];

const unknown = (detail: string): Verdict => ({ state: 'unknown', detail, fix: [] });

export const NO_POSITION = unknown('Waiting for position');

function momentsOf({ now, daysAhead }: Trip): number[] {
  const day = addDays(now, daysAhead);
  return [Math.max(now, startOfDay(day).getTime()), endOfDay(day).getTime()];
}

function describeLack({ name, installed }: PackageEntry, at: number, now: number): string {
  if (installed.length === 0) return `${name} is not installed`;
  const edition = editionAt(installed, at);
  const { effectiveAt, expiresAt } = edition;
  if (!expiresAt || !hasExpired(edition, at))
    return `${name} is not valid until ${formatUtcDay(effectiveAt)}`;
  const verb = hasExpired(edition, now) ? 'expired' : 'expires';
  return `${name} ${verb} ${formatUtcDay(expiresAt)} ${formatZulu(expiresAt)}`;
}

function describeHeld(held: PackageEntry[], at: number): string {
  const editions = held.map(({ installed }) => editionAt(installed, at));
  const names = editions.map(({ kind, region, cycle }) =>
    kind === 'database' ? `Cycle ${cycle}` : region,
  );
  const [end] = editions.flatMap(({ expiresAt }) => expiresAt ?? []).sort();
  return [...new Set(names)].join(', ') + (end ? `, until ${formatUtcDay(end)}` : '');
}

function judge(needs: Need[], trip: Trip): Verdict {
  const moments = momentsOf(trip);
  const held = new Set<PackageEntry>();
  const lacks = new Map<PackageEntry, string>();
  const fix = new Set<PackageListing>();

  for (const at of moments) {
    const offerOf = ({ offered }: PackageEntry): PackageListing | undefined =>
      offered.filter((listing) => isValidAt(listing, at)).pop();
    // Spots with one choice go first, so that an overlap asks for no second sheet.
    for (const need of [...needs].sort((a, b) => a.length - b.length)) {
      const met = need.find(({ installed }) => installed.some((edition) => isValidAt(edition, at)));
      if (met) held.add(met);
      if (met || need.length === 0) continue;
      const choices = need.some(offerOf) ? need.filter(offerOf) : need;
      const entry =
        choices.find((choice) => lacks.has(choice)) ??
        choices.find(({ installed }) => installed.length > 0) ??
        choices[0];
      const offer = offerOf(entry);
      if (offer) fix.add(offer);
      const lack = describeLack(entry, at, trip.now);
      lacks.set(entry, offer ? lack : `${lack}; no edition for that day is offered yet`);
    }
  }

  const [first, ...others] = lacks.values();
  if (first) {
    const detail = others.length > 0 ? `${first} (and ${others.length} more)` : first;
    return { state: 'lacking', detail, fix: [...fix] };
  }
  if (held.size === 0) return unknown('No package is known for this flight');
  if (needs.some((need) => need.length === 0))
    return unknown('No package is known for part of the way');
  return { state: 'ready', detail: describeHeld([...held], moments[1]), fix: [] };
}

/** Whether what is on the phone covers a trip for the whole of its day. It needs no network. */
export function checkReadiness(entries: PackageEntry[], trip: Trip): Readiness {
  const { from, to, plateRegions, layer } = trip;
  const ofKind = (kind: PackageKind): PackageEntry[] =>
    entries.filter((entry) => entry.kind === kind);
  const database = judge([ofKind('database')], trip);
  if (!from) return { database, charts: NO_POSITION, plates: NO_POSITION, terrain: NO_POSITION };

  const steps = to ? Math.min(MOST_STEPS, Math.ceil(distanceNm(from, to) / STEP_NM)) : 0;
  const way = to && steps > 0 ? greatCirclePoints(from, to, steps) : [from];
  const alongTheWay = (sheets: PackageEntry[]): Verdict =>
    judge(
      way.map((spot) => sheets.filter(({ edition }) => covers(edition, spot))),
      trip,
    );
  const plateNeeds = plateRegions?.flatMap((region) =>
    (['plates', 'diagrams'] as const).map((kind) =>
      ofKind(kind).filter(({ series }) => series === seriesOf({ kind, region })),
    ),
  );

  return {
    database,
    charts: alongTheWay(ofKind(enRouteLayer(layer))),
    plates: plateNeeds ? judge(plateNeeds, trip) : unknown('Waiting for the aviation database'),
    terrain: alongTheWay(ofKind('terrain')),
  };
}

/** The chart to check: the one on the map, unless no whole flight is made on it. */
export const enRouteLayer = (layer: ChartLayer): ChartLayer =>
  EN_ROUTE_LAYERS.includes(layer) ? layer : 'sectional';
