import { createStore } from 'zustand/vanilla';
import { tfrRule } from '@/services/alerts/rules/tfr';
import { AHEAD_S } from '@/services/terrain/groundAhead';

/** What the TFR rule finds for one fix, by default northbound at 120 kt over unknown ground. */
export function tfrAlertsAt(tfrs, { now, groundFt = null, ...values }) {
  const flight = { groundSpeedKt: 120, trackDeg: 0, climbFpm: 0, nearestFieldFt: null, ...values };
  const ahead = { from: flight, elevationsFt: AHEAD_S.map(() => groundFt) };
  return tfrRule({
    terrain: { store: createStore(() => ({ ahead })) },
    weather: { tfrStore: createStore(() => ({ tfrs })) },
  }).check({ flight, isAirborne: true, now, unit: 'nm' });
}
