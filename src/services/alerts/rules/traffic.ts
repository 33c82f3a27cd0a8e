import type { TrafficService } from '../../traffic/trafficService';
import { trafficCall, whereToLook } from '../../traffic/trafficWords';
import type { AlertRule, Hazard } from '../rule';

const MOST_ALERTS = 3;

export function trafficRule({ traffic }: { traffic: Pick<TrafficService, 'store'> }): AlertRule {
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
      return traffic.store
        .getState()
        .targets.slice(0, MOST_ALERTS)
        .filter(({ threat }) => threat !== 'none')
        .map((target): Hazard => ({
          id: target.id,
          level: target.threat === 'danger' ? 'warning' : 'caution',
          message: `Traffic ${whereToLook(target, unit)}`,
          // Everyone in a pattern is within the caution's reach of everyone else.
          spoken:
            flight.leg?.name === 'pattern' && target.threat !== 'danger'
              ? undefined
              : trafficCall(target, unit),
          leadsTo: { focus: { place: target.report, withAirplane: true } },
        }));
    },
  };
}
