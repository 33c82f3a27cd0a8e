import { createStore } from 'zustand/vanilla';
import { FIX_LIFETIME_MS } from '@/constants/thresholds';
import { TRAFFIC_LIFETIME_MS } from '@/constants/traffic';
import type { Ports } from '@/models/ports';
import type { Position } from '@/models/position';
import type { OwnReport, Target, Threat, Traffic } from '@/models/traffic';
import type { Readable } from '@/stores/readable';
import { clockHour } from '@/utils/angles';
import { createClimbMeter } from '@/utils/climbMeter';
import { distanceNm, initialBearing } from '@/utils/geodesy';
import type { AircraftService } from '../aircraft/aircraftService';
import type { OwnshipService } from '../ownship/ownshipService';
import { assessThreat, ENCOUNTER_RANGE_NM, relativeHeight, type OwnState } from './encounter';
import { judgeClaimed, judgeEcho, type EchoVerdict } from './ownEcho';

const PUBLISH_MS = 500;
const MAX_TARGETS = 1000;
// Keeps an alert from flickering at the edge of its zone.
const THREAT_HOLD_MS = 4000;
const URGENCY: Record<Threat, number> = { none: 0, caution: 1, danger: 2 };

export interface TrafficService {
  /** The most urgent first, then the nearest. It changes at most twice a second. */
  store: Readable<{ targets: Target[] }>;
  report(traffic: Traffic): void;
  reportOwn(own: OwnReport): void;
  /** Drops what a device gave, as when it is switched off. */
  forget(from: 'adsb' | 'sim'): void;
}

interface Track {
  report: Traffic;
  arrivedAt: number;
  echo: EchoVerdict;
  isJudged: boolean;
  threat: Threat;
  threatAt: number;
}

interface Needs extends Pick<Ports, 'clock'> {
  aircraft: Pick<AircraftService, 'store'>;
  ownship: Pick<OwnshipService, 'store'>;
}

/** ADS-B and TIS-B share ICAO addresses. Every other source numbers its own targets. */
function targetId({ source, address }: Traffic): string {
  return source === 'adsb' || source === 'tisb' ? address : `${source}:${address}`;
}

function hourOf(fix: Position | null, report: Traffic): number | null {
  if (!fix || fix.trackDeg === null) return null;
  return clockHour(initialBearing(fix, report) - fix.trackDeg);
}

const byUrgency = (a: Target, b: Target): number =>
  URGENCY[b.threat] - URGENCY[a.threat] || (a.distanceNm ?? 0) - (b.distanceNm ?? 0);

export function createTrafficService({ aircraft, clock, ownship }: Needs): TrafficService {
  const store = createStore<{ targets: Target[] }>(() => ({ targets: [] }));
  const tracks = new Map<string, Track>();
  const measureClimb = createClimbMeter();
  let ownReport: (OwnReport & { arrivedAt: number }) | null = null;

  function ownState(now: number): OwnState {
    const { fix, origin } = ownship.store.getState();
    const pressureAltitudeFt =
      ownReport && now - ownReport.arrivedAt < FIX_LIFETIME_MS
        ? ownReport.pressureAltitudeFt
        : null;
    const gauge = pressureAltitudeFt === null ? String(origin) : 'pressure';
    const climbFpm = measureClimb(gauge, pressureAltitudeFt ?? fix?.altitudeFtMsl ?? null, now);
    return { fix, pressureAltitudeFt, climbFpm };
  }

  function toTarget(id: string, track: Track, own: OwnState, now: number): Target {
    const { report } = track;
    const ageMs = now - track.arrivedAt;
    const nm = own.fix && distanceNm(own.fix, report);
    const threat =
      nm !== null && nm < ENCOUNTER_RANGE_NM ? assessThreat(report, ageMs, own) : 'none';
    if (URGENCY[threat] >= URGENCY[track.threat] || now - track.threatAt >= THREAT_HOLD_MS) {
      track.threat = threat;
      track.threatAt = now;
    }
    return {
      id,
      report,
      distanceNm: nm,
      clockHour: hourOf(own.fix, report),
      height: relativeHeight(report, own),
      threat: track.threat,
      ageMs,
    };
  }

  function publish(): void {
    const now = clock.monotonic();
    const own = ownState(now);
    const ownAddress = aircraft.store.getState().identity?.address;
    const targets: Target[] = [];
    tracks.forEach((track, id) => {
      if (now - track.arrivedAt >= TRAFFIC_LIFETIME_MS) return void tracks.delete(id);
      // Only a simulated position puts SIMULATED on the screen.
      if (track.report.source === 'simulator' && own.fix?.source !== 'simulator') return;
      const judge = track.report.address === ownAddress ? judgeClaimed : judgeEcho;
      const target = toTarget(id, track, own, now);
      // Judged once for each report, or an echo that fell silent would reappear behind us as we fly on.
      if (!track.isJudged && own.fix) track.echo = judge(track.echo, target, own.fix, now);
      track.isJudged = true;
      if (track.echo !== 'echo' && id !== ownReport?.icaoAddress) targets.push(target);
    });
    for (const { id } of targets.sort(byUrgency).splice(MAX_TARGETS)) tracks.delete(id);

    if (targets.length > 0 || store.getState().targets.length > 0) store.setState({ targets });
  }

  clock.every(PUBLISH_MS, publish);

  aircraft.store.subscribe(({ identity }, before) => {
    if (identity === before.identity) return;
    const changed = [identity?.address, before.identity?.address];
    tracks.forEach((track, id) => {
      if (!changed.includes(track.report.address)) return;
      tracks.set(id, { ...track, echo: 'unjudged', isJudged: false });
    });
  });

  return {
    store,
    report(report) {
      const id = targetId(report);
      const arrivedAt = clock.monotonic();
      const { echo = 'unjudged', threat = 'none', threatAt = arrivedAt } = tracks.get(id) ?? {};
      tracks.set(id, { report, arrivedAt, echo, isJudged: false, threat, threatAt });
    },
    reportOwn(own) {
      ownReport = { ...own, arrivedAt: clock.monotonic() };
    },
    forget(from) {
      if (from === 'adsb') ownReport = null;
      tracks.forEach(({ report }, id) => {
        if ((report.source === 'simulator') === (from === 'sim')) tracks.delete(id);
      });
    },
  };
}
