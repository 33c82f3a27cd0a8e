import type { LatLon } from '@/models/geo';
import type { ChartLayer, MapLayer, PackageKind } from '@/models/packages';
import { PLATE_PACKAGE_KINDS } from '@/models/plates';
import { formatCount } from '@/utils/format';
import { covers } from '@/utils/bounds';
import { pathLengthNm } from '@/utils/legs';
import { pointsAlong } from '@/utils/pointsAlong';
import { isValidAt, seriesOf } from '../packages/editions';
import type { PackageEntry } from '../packages/overview';
import { judgePackages } from './judgePackages';
import type { EndAirport, Survey } from './surveyPath';
import { NO_POSITION, verdict, type Trip, type Verdict } from './trip';

const STEP_NM = 2;
const MOST_STEPS = 1000;

const EN_ROUTE_LAYERS: ChartLayer[] = ['sectional', 'ifrLow', 'ifrHigh', 'wac'];

const CHECKING = verdict('unknown', 'Checking');

export type Readiness = Record<'database' | 'charts' | 'plates' | 'terrain', Verdict>;

/** The chart to check: the one on the map, unless no whole flight is made on it. */
export const enRouteLayer = (layer: MapLayer): ChartLayer =>
  EN_ROUTE_LAYERS.find((enRoute) => enRoute === layer) ?? 'sectional';

function spotsAlong(path: LatLon[]): LatLon[] {
  const lengthNm = pathLengthNm(path);
  return pointsAlong(path, Math.max(STEP_NM, lengthNm / MOST_STEPS));
}

const describeLeftOut = ({ ident, leftOut }: EndAirport): string =>
  `${leftOut.length === 1 ? leftOut[0] : formatCount(leftOut.length, 'plate')} of ${ident}`;

function judgePlates(entries: PackageEntry[], trip: Trip, survey: Survey | null): Verdict {
  if (!survey) return CHECKING;
  const { ends } = survey;
  if (!ends) return verdict('unknown', 'Waiting for the aviation database');
  const needs = ends
    .flatMap(({ region }) =>
      region ? PLATE_PACKAGE_KINDS.map((kind) => seriesOf({ kind, region })) : [],
    )
    .map((wanted) => entries.filter(({ series }) => series === wanted));
  const packages = judgePackages(needs, trip);
  if (packages.state === 'lacking') return packages;

  const gaps = ends.filter(({ leftOut }) => leftOut.length > 0).map(describeLeftOut);
  if (gaps.length > 0) return verdict('warning', `The packages leave out ${gaps.join(' and ')}`);
  const abroad = ends.find(({ region }) => region === null);
  return abroad ? verdict('unknown', `The FAA publishes none for ${abroad.ident}`) : packages;
}

function judgeAirspace(
  database: Verdict,
  entries: PackageEntry[],
  { now }: Trip,
  survey: Survey | null,
): Verdict {
  if (database.state !== 'ready') return database;
  if (!survey) return CHECKING;
  if (!survey.lacksAirspace) return database;
  const fix = entries.flatMap(({ wanted }) => wanted).filter((listing) => isValidAt(listing, now));
  const lack = survey.lacksAirspace === 'all' ? 'no airspace' : 'only part of the airspace';
  return {
    state: fix.length > 0 ? 'lacking' : 'warning',
    detail: `This edition holds ${lack}`,
    fix,
  };
}

function judgeTerrain(packages: Verdict, survey: Survey | null): Verdict {
  if (packages.state !== 'ready' || survey?.hasAllHeights) return packages;
  return survey ? verdict('warning', 'No heights for part of the way') : CHECKING;
}

/** Whether the packages cover a trip for the whole of its day. The survey is null while it is made. */
export function checkReadiness(
  entries: PackageEntry[],
  trip: Trip,
  survey: Survey | null,
): Readiness {
  const ofKind = (kind: PackageKind): PackageEntry[] =>
    entries.filter((entry) => entry.kind === kind);
  const database = judgePackages([ofKind('database')], trip);
  if (trip.path.length === 0)
    return { database, charts: NO_POSITION, plates: NO_POSITION, terrain: NO_POSITION };

  const spots = spotsAlong(trip.path);
  const alongTheWay = (sheets: PackageEntry[]): Verdict =>
    judgePackages(
      spots.map((spot) => sheets.filter(({ edition }) => covers(edition, spot))),
      trip,
    );
  return {
    database: judgeAirspace(database, ofKind('database'), trip, survey),
    charts: alongTheWay(ofKind(enRouteLayer(trip.layer))),
    plates: judgePlates(entries, trip, survey),
    terrain: judgeTerrain(alongTheWay(ofKind('terrain')), survey),
  };
}
