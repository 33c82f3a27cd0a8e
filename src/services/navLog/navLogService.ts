import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '@/constants/units';
import type { LatLon } from '@/models/geo';
import { tripChoicesSchema, type LogLeg, type NavLog, type TripChoices } from '@/models/navLog';
import type { Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { createStoredStore } from '@/stores/storedStore';
import { distanceNm } from '@/utils/geodesy';
import { pathLengthNm } from '@/utils/legs';
import type { TimedPlace } from '@/utils/timedPath';
import { isReportStale } from '@/utils/weather/age';
import type { AircraftService } from '../aircraft/aircraftService';
import type { MotionService } from '../motion/motionService';
import type { OwnshipService } from '../ownship/ownshipService';
import type { WayAhead } from '../route/wayAhead';
import { forecastWind, indexWinds } from '../weather/forecastWind';
import type { WeatherService } from '../weather/weatherService';
import { planLeg, type LegConditions } from './planLeg';

export interface NavLogService {
  choices: Readable<TripChoices>;
  choose(changes: Partial<TripChoices>): void;
  /** Of the way ahead, and worked out only when read. Null with no way, or no place to start from. */
  store: Readable<NavLog | null>;
}

interface Needs extends Pick<Ports, 'clock' | 'keyValues'> {
  aircraft: Pick<AircraftService, 'store'>;
  motion: MotionService;
  ownship: Pick<OwnshipService, 'store'>;
  wayAhead: Readable<WayAhead>;
  weather: Pick<WeatherService, 'reportStore'>;
}

const FORMAT = { key: 'tripChoices', version: 1, schema: tripChoicesSchema };
// 45 minutes is the most that Part 91 asks of an airplane: at night, and under IFR.
const FIRST_CHOICES: TripChoices = { altitudeFt: null, departAt: null, reserveMinutes: 45 };
const REPLAN_NM = 0.5;

const total = (figures: (number | null)[]): number | null =>
  figures.reduce((sum, figure) => (sum === null || figure === null ? null : sum + figure), 0);

/** Every point and bend, with when it is passed. Null unless all the times are known. */
export function timedPath({ legs, departAt, ms }: NavLog): TimedPlace[] | null {
  if (ms === null) return null;
  const path = [{ ...legs[0].line[0], at: departAt }];
  for (const leg of legs) {
    const { at } = path[path.length - 1];
    leg.line.slice(1).forEach((place, index) => {
      const share = pathLengthNm(leg.line.slice(0, index + 2)) / (leg.nm || 1);
      path.push({ ...place, at: at + share * (leg.ms ?? 0) });
    });
  }
  return path;
}

export function createNavLogService(needs: Needs): NavLogService {
  const { aircraft, clock, keyValues, motion, ownship, wayAhead, weather } = needs;
  const choices = createStoredStore(keyValues, FORMAT, FIRST_CHOICES);
  const changes = createStore(() => ({}));
  let worked: { log: NavLog | null; here: LatLon | null } | null = null;

  function conditionsAt(altitudeFt: number | null, now: number): LegConditions {
    const windsNear = indexWinds(weather.reportStore.getState());
    return {
      ...aircraft.store.getState(),
      now,
      windAt(place, at) {
        const wind =
          altitudeFt === null ? null : forecastWind(windsNear(place), place, altitudeFt, at);
        return wind && { ...wind, isStale: isReportStale(wind.report, now) };
      },
    };
  }

  function plan(here: LatLon | null): NavLog | null {
    const { start, points } = wayAhead.getState();
    const first = start ?? here;
    if (!first || points.length === 0) return null;
    const { altitudeFt, reserveMinutes, departAt: chosenAt } = choices.getState();
    const now = clock.now();
    const isAirborne = motion.store.getState().phase === 'airborne';
    const departAt = isAirborne ? now : Math.max(now, chosenAt ?? now);
    const conditions = conditionsAt(altitudeFt, now);
    const legs: LogLeg[] = [];
    for (const point of points) {
      const before = legs.at(-1);
      legs.push(planLeg(before?.to ?? first, point, before ? before.at : departAt, conditions));
    }
    const { fuelGalPerHour } = conditions;
    return {
      start,
      departAt,
      altitudeFt,
      legs,
      nm: legs.reduce((sum, { nm }) => sum + nm, 0),
      ms: total(legs.map(({ ms }) => ms)),
      arriveAt: legs[legs.length - 1].at,
      fuelGal: total(legs.map(({ fuelGal }) => fuelGal)),
      reserveGal: fuelGalPerHour && (fuelGalPerHour * reserveMinutes) / 60,
    };
  }

  function read(): NavLog | null {
    const here = ownship.store.getState().position;
    return (worked ??= { log: plan(here), here }).log;
  }

  function forget(): void {
    worked = null;
    changes.setState({});
  }

  for (const source of [choices, aircraft.store, motion.store, wayAhead, weather.reportStore])
    source.subscribe(forget);
  clock.every(MINUTE_MS / 2, forget);
  ownship.store.subscribe(({ position }) => {
    if (!worked || wayAhead.getState().start) return;
    const { here } = worked;
    if (here && position ? distanceNm(here, position) >= REPLAN_NM : here !== position) forget();
  });

  return {
    choices,
    choose: (chosen) => choices.setState(chosen),
    store: {
      getState: read,
      getInitialState: read,
      subscribe(listener) {
        let shown = read();
        return changes.subscribe(() => {
          const before = shown;
          listener((shown = read()), before);
        });
      },
    },
  };
}
