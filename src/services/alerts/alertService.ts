import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@/constants/units';
import type { Cancel } from '@/models/ports';
import type { Readable } from '@/stores/readable';
import { createClimbMeter } from '@/utils/climbMeter';
import type { MotionService } from '../motion/motionService';
import type { SettingsService } from '../settings/settingsService';
import { createEpisodes, type Episodes } from './episodes';
import { watchNearbyStrips, type StripNeeds } from './nearbyStrips';
import {
  URGENCY,
  type Alert,
  type AlertRule,
  type AlertSwitch,
  type Flight,
  type Hazard,
  type Situation,
} from './rule';
import { runwayLeg } from './runwayLeg';

const REARMS_AFTER_MS = 30 * SECOND_MS;

export interface AlertService {
  /** Every hazard there is, acknowledged or not, the most urgent first. */
  store: Readable<{ alerts: Alert[] }>;
  switches: AlertSwitch[];
  /** Silences an alert until it worsens, or until its hazard has been left and is met again. */
  acknowledge(key: string): void;
  /** Hears of each alert once when it is raised, and again each time that it worsens. */
  onNews(listener: (news: Alert[]) => void): Cancel;
}

interface Needs extends StripNeeds {
  alertRules: AlertRule[];
  motion: MotionService;
  settings: Pick<SettingsService, 'store'>;
}

interface Watch {
  rule: AlertRule;
  episodes: Episodes;
  /** A rule may give the same list again, which says that nothing has changed. */
  hazards: Hazard[];
  alerts: Alert[];
}

export function createAlertService(needs: Needs): AlertService {
  const { alertRules, clock, motion, ownship, settings } = needs;
  const store = createStore<{ alerts: Alert[] }>(() => ({ alerts: [] }));
  const events = new EventEmitter<{ news: [Alert[]] }>();
  const watches = alertRules.map((rule): Watch => {
    return {
      rule,
      episodes: createEpisodes(rule.rearmsAfterMs ?? REARMS_AFTER_MS, rule.staysAcknowledged),
      hazards: [],
      alerts: [],
    };
  });
  const measureClimb = createClimbMeter();
  const nearby = watchNearbyStrips(needs);
  let live: Flight | null = null;
  let reviewedAt = 0;

  function situation(): Situation {
    const isAirborne = motion.store.getState().phase === 'airborne';
    const flight = isAirborne ? live : null;
    const ground = live && !isAirborne ? { fix: live, fields: nearby().fields } : null;
    return {
      flight,
      ground,
      isAirborne,
      now: clock.now(),
      unit: settings.store.getState().distanceUnit,
    };
  }

  /** A rule that throws does not stop the others, and its failure is itself shown. */
  function hazardsOf(rule: AlertRule, present: Situation): Hazard[] {
    if (rule.switch && !settings.store.getState()[rule.switch.setting]) return [];
    try {
      return rule.check(present);
    } catch {
      const message = `Alerts have failed: ${rule.switch?.title ?? rule.kind}`;
      return [{ id: 'failed', level: 'caution', message }];
    }
  }

  function review(due: Watch[]): void {
    const present = situation();
    const news: Alert[] = [];
    let isCalm = true;
    for (const watch of due) {
      const { rule, episodes } = watch;
      const hazards = hazardsOf(rule, present);
      const fresh = episodes.follow(hazards, clock.monotonic());
      const isAsShown =
        hazards === watch.hazards &&
        hazards.every(
          (hazard, at) => episodes.isAcknowledged(hazard) === watch.alerts[at].acknowledged,
        );
      if (fresh.length === 0 && (isAsShown || hazards.length + watch.alerts.length === 0)) continue;
      watch.hazards = hazards;
      isCalm = false;
      watch.alerts = hazards.map((hazard) => ({
        ...hazard,
        kind: rule.kind,
        key: `${rule.kind}:${hazard.id}`,
        acknowledged: episodes.isAcknowledged(hazard),
      }));
      if (fresh.length > 0)
        news.push(...watch.alerts.filter((_, index) => fresh.includes(hazards[index])));
    }
    if (isCalm) return;
    const alerts = ([] as Alert[]).concat(...watches.map((watch) => watch.alerts));
    store.setState({ alerts: alerts.sort((a, b) => URGENCY[b.level] - URGENCY[a.level]) });
    if (news.length > 0) events.emit('news', news);
  }

  function reviewAll(): void {
    reviewedAt = clock.monotonic();
    review(watches);
  }

  ownship.store.subscribe(({ fix, origin }, before) => {
    if (fix !== before.fix) {
      const climbFpm = measureClimb(String(origin), fix?.altitudeFtMsl ?? null, clock.monotonic());
      const { strips, nearestFieldFt } = nearby();
      live = fix && { ...fix, climbFpm, nearestFieldFt, leg: runwayLeg(strips, fix, climbFpm) };
    }
    reviewAll();
  });
  settings.store.subscribe(reviewAll);
  clock.every(
    SECOND_MS,
    () => void (clock.monotonic() - reviewedAt > SECOND_MS && review(watches)),
  );
  for (const watch of watches) {
    watch.rule.watches?.forEach((watched) => watched.subscribe(() => review([watch])));
  }
  reviewAll();

  return {
    store,
    switches: alertRules.flatMap((rule) => rule.switch ?? []),
    acknowledge(key) {
      for (const watch of watches) {
        const alert = watch.alerts.find((raised) => raised.key === key);
        if (!alert) continue;
        watch.episodes.acknowledge(alert);
        review([watch]);
      }
    },
    onNews(listener) {
      events.on('news', listener);
      return () => void events.off('news', listener);
    },
  };
}
