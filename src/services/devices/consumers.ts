import type { DeviceKind } from '@/models/devices';
import type { Fix } from '@/models/position';
import type { OwnshipService } from '../ownship/ownshipService';
import type { RadarService } from '../radar/radarService';
import type { TrafficService } from '../traffic/trafficService';
import type { WeatherIntake } from '../weather/adsbIntake';
import type { Consumers } from './deviceSession';

export interface ConsumingServices {
  ownship: Pick<OwnshipService, 'report' | 'forget'>;
  radar: Pick<RadarService, 'receiveBlock'>;
  traffic: Omit<TrafficService, 'store'>;
  weather: WeatherIntake;
}

/** Which data is accepted from each kind of device. A simulator's weather is never taken for real. */
export function consumersOf(
  kind: DeviceKind,
  { ownship, radar, traffic, weather }: ConsumingServices,
): Consumers | null {
  if (kind === 'autopilot') return null;
  const onFix = (fix: Fix): void => ownship.report(kind, fix);
  switch (kind) {
    case 'gps':
      return { onFix };
    case 'sim':
      return {
        onFix,
        onSimulatedFix: onFix,
        onTraffic: (report) => traffic.report({ ...report, source: 'simulator' }),
      };
    case 'adsb':
      return {
        onFix,
        onOwnReport: traffic.reportOwn,
        onTraffic: (report) => void (report.source !== 'simulator' && traffic.report(report)),
        onWeather: weather.receiveReport,
        onNotam: weather.receiveNotam,
        onNotamCancelled: weather.cancelNotam,
        onAdvisory: weather.receiveAdvisory,
        onAdvisoryCancelled: weather.cancelAdvisory,
        onRadar: radar.receiveBlock,
        onReportList: weather.receiveList,
      };
  }
}

export function forgetDevice(kind: DeviceKind, { ownship, traffic }: ConsumingServices): void {
  if (kind !== 'autopilot') ownship.forget(kind);
  if (kind === 'adsb' || kind === 'sim') traffic.forget(kind);
}
