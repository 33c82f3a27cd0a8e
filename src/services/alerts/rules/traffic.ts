import type { DistanceUnit } from '@/models/settings';
import type { Target } from '@/models/traffic';
import type { TrafficService } from '../../traffic/trafficService';
import { trafficCall, whereToLook } from '../../traffic/trafficWords';
import type { AlertRule, Hazard } from '../rule';

const MOST_ALERTS = 3;

interface Told {
  targets: Target[];
  unit: DistanceUnit;
  isInPattern: boolean;
  hazards: Hazard[];
}

const hazardOf = (target: Target, unit: DistanceUnit, isInPattern: boolean): Hazard => ({
  id: target.id,
  level: target.threat === 'danger' ? 'warning' : 'caution',
  message: `Traffic ${whereToLook(target, unit)}`,
  // Everyone in a pattern is within the caution's reach of everyone else.
  spoken: isInPattern && target.threat !== 'danger' ? undefined : trafficCall(target, unit),
  leadsTo: { focus: { place: target.report, withAirplane: true } },
});

export function trafficRule({ traffic }: { traffic: Pick<TrafficService, 'store'> }): AlertRule {
  let told: Told | undefined;
  return {
    kind: 'traffic',
    switch: {
      setting: 'trafficAlerts',
      title: 'Traffic',
      detail: 'From an ADS-B receiver',
      sample: "Traffic, 2 o'clock, 1 mile, 300 above",
    },
    watches: [traffic.store],
    check({ flight, unit }) {
      if (!flight) return [];
      const { targets } = traffic.store.getState();
      const isInPattern = flight.leg?.name === 'pattern';
      // A fix changes no word of it until the traffic has been assessed again.
      if (told?.targets !== targets || told.unit !== unit || told.isInPattern !== isInPattern) {
        const hazards = targets
          .slice(0, MOST_ALERTS)
          .filter(({ threat }) => threat !== 'none')
          .map((target) => hazardOf(target, unit, isInPattern));
        told = { targets, unit, isInPattern, hazards };
      }
      return told.hazards;
    },
  };
}
