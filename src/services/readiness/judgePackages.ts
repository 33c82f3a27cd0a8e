import type { PackageListing } from '@/models/packages';
import { hasExpired } from '@/utils/cycles';
import { formatUtcDay, formatZulu } from '@/utils/format';
import { editionAt, isValidAt } from '../packages/editions';
import type { PackageEntry } from '../packages/overview';
import { hoursOf, verdict, type Trip, type Verdict } from './trip';

/** The packages of which any one would do, for one spot of the trip. */
type Need = PackageEntry[];

const isFitAt = ({ installed, damaged }: PackageEntry, at: number): boolean =>
  installed.some((edition) => isValidAt(edition, at)) &&
  !damaged.includes(editionAt(installed, at));

function describeLack({ name, installed, damaged }: PackageEntry, at: number, now: number): string {
  if (installed.length === 0) return `${name} is not installed`;
  const edition = editionAt(installed, at);
  if (damaged.includes(edition)) return `${name} is damaged`;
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

export function judgePackages(needs: Need[], trip: Trip): Verdict {
  const moments = hoursOf(trip);
  const held = new Set<PackageEntry>();
  const lacks = new Map<PackageEntry, string>();
  const fix = new Set<PackageListing>();

  for (const at of moments) {
    const offerOf = ({ offered }: PackageEntry): PackageListing | undefined =>
      offered.filter((listing) => isValidAt(listing, at)).pop();
    // Spots with one choice go first, so that an overlap asks for no second sheet.
    for (const need of [...needs].sort((a, b) => a.length - b.length)) {
      const met = need.find((entry) => isFitAt(entry, at));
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
  if (held.size === 0) return verdict('unknown', 'No package is known for this flight');
  if (needs.some((need) => need.length === 0))
    return verdict('unknown', 'No package is known for part of the way');
  return verdict('ready', describeHeld([...held], moments[1]));
}
