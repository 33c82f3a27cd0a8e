import { createStore } from 'zustand/vanilla';
import type { AirportDetails } from '@/models/airports';
import type { Position } from '@/models/position';
import type { Readable } from '@/stores/readable';
import { distanceNm } from '@/utils/geodesy';
import { keepRecent } from '@/utils/keepRecent';
import type { Flight } from '../alerts/rule';
import type { AirspaceService } from './airspaceService';
import { createClimbTrend } from './climbTrend';
import { watchDeparture, type DepartureNeeds } from './departure';
import { entryInto, type Entry } from './entry';
import { createLookAhead } from './lookAhead';
import {
  nmPerMinuteOf,
  stillServes,
  surveyAhead,
  type Survey,
  type SurveyedStretch,
  type SurveyNeeds,
} from './survey';

const AIRPORTS_KEPT = 16;
// A survey is not used further than this from where it was made, as after a gap in the fixes.
const STALE_NM = 1;
const COUNTRY_CHECK_NM = 3;

export interface Encounter extends Entry {
  stretch: SurveyedStretch;
  nm: number;
}

interface WatchState {
  survey: Survey | null;
  isAbroad: boolean;
}

export interface AirspaceWatch {
  store: Readable<WatchState>;
  /** The first shelf of each airspace that a flight is in or two minutes from, the soonest first. */
  encounters(flight: Flight): Encounter[];
  /** The shelf of an airspace that `encounters` last gave. */
  met(airspaceKey: string): Encounter | undefined;
  /** The airplane is under or over an airspace, or nearing its outline, and has not been in it. */
  isSkirting(airspaceKey: string): boolean;
}

type Needs = SurveyNeeds & DepartureNeeds & { airspace: AirspaceService };

/** Whether the airplane is already over this top. Shelves that share a ceiling count as one. */
const isOverTop = ({ stretches }: Survey, { shelf }: SurveyedStretch, alongNm: number): boolean =>
  stretches.some(
    (under) =>
      under.fromNm <= alongNm &&
      under.shelf.airspaceKey === shelf.airspaceKey &&
      under.shelf.ceiling.feet === shelf.ceiling.feet,
  );

export function createAirspaceWatch(needs: Needs): AirspaceWatch {
  const { airports, airspace, clock, ownship, terrain } = needs;
  const store = createStore<WatchState>(() => ({ survey: null, isAbroad: false }));
  const departure = watchDeparture(needs);
  const trendOf = createClimbTrend();
  const lookAhead = createLookAhead();
  const fields = new Map<string, AirportDetails | null>();
  const entered = new Set<string>();
  let met = new Map<string, Encounter>();
  let last: { flight: Position; encounters: Encounter[] } | null = null;
  let countryCheckedAt: Position | null = null;
  let isSurveying = false;
  let isOutdated = false;

  airspace.store.subscribe(() => {
    fields.clear();
    isOutdated = true;
  });

  // The next takeoff may be from just where the last survey was made.
  needs.motion.store.subscribe(() => store.setState({ survey: null }));

  async function details(ident: string): Promise<AirportDetails | null> {
    const field = fields.get(ident) ?? (await airports.details(ident));
    keepRecent(fields, ident, field, AIRPORTS_KEPT);
    return field;
  }

  const isAlongTrack = (key: string): boolean =>
    !!store.getState().survey?.stretches.some(({ shelf }) => shelf.airspaceKey === key);

  async function resurvey(fix: Position): Promise<void> {
    [isSurveying, isOutdated] = [true, false];
    try {
      await departure.known();
      const survey = await surveyAhead(fix, { airports: { details }, airspace, clock, terrain });
      last = null;
      store.setState({ survey });
      for (const key of entered) if (!isAlongTrack(key)) entered.delete(key);
      if (countryCheckedAt && distanceNm(countryCheckedAt, fix) < COUNTRY_CHECK_NM) return;
      countryCheckedAt = fix;
      store.setState({ isAbroad: await airspace.isAbroad(fix) });
    } finally {
      isSurveying = false;
    }
  }

  function assess(flight: Flight): Encounter[] {
    const now = clock.monotonic();
    const { altitudeFtMsl: altitudeFt } = flight;
    const gauge = String(ownship.store.getState().origin);
    const trendFpm = trendOf(gauge, altitudeFt, flight.climbFpm, now);
    const { survey } = store.getState();
    const alongNm = survey ? distanceNm(survey.from, flight) : Infinity;
    const serves = survey && !isOutdated && stillServes(survey, flight, alongNm);
    if (!serves && !isSurveying) void resurvey(flight);
    if (!survey || alongNm > STALE_NM) return [];

    const motion = {
      alongNm,
      nmPerMinute: nmPerMinuteOf(flight),
      altitudeFt,
      ...lookAhead(flight, trendFpm, now),
    };
    met = new Map();
    for (const stretch of survey.stretches) {
      const entry = entryInto(stretch, stretch.groundFt, motion);
      const key = stretch.shelf.airspaceKey;
      if (!entry || entry.minutes >= (met.get(key)?.minutes ?? Infinity)) continue;
      if (entry.isFromAbove && isOverTop(survey, stretch, alongNm)) entry.where = 'below';
      met.set(key, { ...entry, stretch, nm: entry.minutes * motion.nmPerMinute });
      if (entry.where === 'inside') entered.add(key);
    }
    departure.follow(met, now);
    return [...met.values()]
      .filter(({ stretch }) => !departure.includes(stretch.shelf.airspaceKey))
      .sort((a, b) => a.minutes - b.minutes);
  }

  return {
    store,
    encounters(flight) {
      if (last?.flight !== flight) last = { flight, encounters: assess(flight) };
      return last.encounters;
    },
    met: (key) => met.get(key),
    isSkirting: (key) => !entered.has(key) && isAlongTrack(key),
  };
}
