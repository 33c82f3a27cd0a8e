import type { Ports } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { formatAge } from '@/utils/age';
import { formatDistance } from '@/utils/format';
import { paced, pacedSteps } from '@/utils/paced';
import { pointName } from '../activePoint/pointName';
import type { AircraftService } from '../aircraft/aircraftService';
import type { MotionService } from '../motion/motionService';
import { type NavLogService, timedPath } from '../navLog/navLogService';
import type { OwnshipService } from '../ownship/ownshipService';
import { pathAhead, type WayAhead } from '../route/wayAhead';
import type { SettingsService } from '../settings/settingsService';
import type { WeatherService } from '../weather/weatherService';
import { type Briefing, composeBriefing } from './composeBriefing';
import type { Note } from './findings/finding';
import type { Survey } from './survey';
import { describeMeanWind, timingDoubt } from './timing';
import { ASSUMED_KT, inStillAir, type Trip, tripPoints } from './trip';

export interface TripBriefing extends Briefing {
  /** "KBFI to KOLM · 41.6 nm". */
  subject: string;
  /** At the cruise altitude, in words. */
  meanWind: string | null;
}

export interface BriefingSources extends Pick<Ports, 'clock'> {
  aircraft: Pick<AircraftService, 'store'>;
  motion: MotionService;
  navLog: Pick<NavLogService, 'store' | 'choices'>;
  ownship: Pick<OwnshipService, 'store'>;
  settings: Pick<SettingsService, 'store'>;
  wayAhead: Readable<WayAhead>;
  weather: WeatherService;
}

/** GPS altitude can differ from the altimeter by this much in level flight. */
const LEVEL_WITHIN_FT = 500;

/** At the nav log's times, else in still air. Null with no way, or no place to start from. */
export function planTrip(needs: BriefingSources): Trip | null {
  const { aircraft, clock, motion, navLog, ownship, wayAhead } = needs;
  const way = wayAhead.getState();
  const { position, lastKnown } = ownship.store.getState();
  const start = way.start ?? position ?? lastKnown?.position;
  if (!start || way.points.length === 0) return null;
  const now = clock.now();
  const log = navLog.store.getState();
  const { altitudeFt, departAt } = navLog.choices.getState();
  const isAirborne = motion.store.getState().phase === 'airborne';
  const path =
    (log && timedPath(log)) ??
    inStillAir(
      pathAhead(way, start),
      isAirborne ? now : Math.max(now, departAt ?? now),
      aircraft.store.getState().cruiseKt ?? ASSUMED_KT,
    );
  // Above the chosen altitude, the layers over it can no longer be set aside.
  const isHigher =
    isAirborne && (position?.altitudeFtMsl ?? 0) > (altitudeFt ?? 0) + LEVEL_WITHIN_FT;
  return { points: tripPoints(path), altitudeFt: isHigher ? null : altitudeFt, isAirborne, now };
}

/** `problem` is why the database gave no survey. */
export async function readBriefing(
  needs: BriefingSources,
  trip: Trip,
  survey: Survey,
  problem: string | null,
): Promise<TripBriefing> {
  const { aircraft, navLog, ownship, settings, wayAhead, weather } = needs;
  const way = wayAhead.getState();
  const held = await paced(() => ({
    reports: weather.reportStore.getState(),
    sources: weather.sourceStore.getState(),
    notams: weather.notamStore.getState(),
    advisories: weather.advisoryStore.getState(),
    tfrs: weather.tfrStore.getState().tfrs,
    tfrCheck: weather.tfrsAlong(pathAhead(way, trip.points[0])),
  }));
  const unit = settings.store.getState().distanceUnit;
  const log = navLog.store.getState();
  const { cruiseKt } = aircraft.store.getState();
  const { lastKnown } = ownship.store.getState();
  const briefing = await pacedSteps(composeBriefing(trip, survey, held, unit));
  const lacks: Note[] = [];
  if (problem)
    lacks.push({ title: 'Airports and stations', detail: problem, leadsTo: { page: 'Downloads' } });
  if (!log && lastKnown) {
    const age = formatAge(lastKnown.receivedAt, trip.now);
    lacks.push({ title: 'Your position', detail: `Timed in still air from the last fix, ${age}` });
  }
  const unknowns = [lacks, briefing.unknowns, timingDoubt(log, cruiseKt)].flat();
  const [from, to] = [way.start, way.destination].map((end) => (end ? pointName(end) : 'Here'));
  return {
    ...briefing,
    subject: `${from} to ${to} · ${formatDistance(trip.points[trip.points.length - 1].nm, unit)}`,
    unknowns,
    meanWind: describeMeanWind(log, cruiseKt),
  };
}
