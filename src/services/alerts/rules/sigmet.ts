import { MINUTE_MS } from '@/constants/units';
import { hazardName } from '@/utils/weather/advisoryWording';
import { formatCount } from '@/utils/format';
import { sigmetsAhead } from '../../weather/advisories/sigmetsAhead';
import type { WeatherService } from '../../weather/weatherService';
import type { AlertRule, Hazard } from '../rule';

export function sigmetRule({
  weather,
}: {
  weather: Pick<WeatherService, 'advisoryStore'>;
}): AlertRule {
  return {
    kind: 'sigmet',
    switch: {
      setting: 'sigmetAlerts',
      title: 'SIGMETs',
      detail: 'Ten minutes ahead, and inside',
      sample: 'Sigmet, thunderstorms, 8 minutes ahead',
    },
    watches: [weather.advisoryStore],
    // Picking a way round one swings the track in and out of it.
    rearmsAfterMs: 10 * MINUTE_MS,
    check({ flight, now }) {
      if (!flight) return [];
      return (
        sigmetsAhead(weather.advisoryStore.getState().advisories, flight, now)
          // A storm's SIGMET gets a new number each hour, which must not raise the alert again.
          .filter(
            (one, _, all) =>
              one === all.find(({ advisory }) => advisory.hazard === one.advisory.hazard),
          )
          .map(({ advisory, minutes, place }): Hazard => {
            const what = advisory.hazard ? hazardName(advisory).toLowerCase() : 'hazardous weather';
            return {
              id: String(advisory.hazard),
              level: 'caution',
              severity: Number(minutes === 0),
              message:
                minutes === 0
                  ? `Inside a SIGMET for ${what}`
                  : `SIGMET for ${what}, ${minutes} min ahead`,
              spoken:
                minutes === 0
                  ? `Inside a sigmet, ${what}`
                  : `Sigmet, ${what}, ${formatCount(minutes, 'minute')} ahead`,
              leadsTo: {
                focus: { place, withAirplane: true },
                card: { kind: 'advisory', id: advisory.id },
              },
            };
          })
      );
    },
  };
}
