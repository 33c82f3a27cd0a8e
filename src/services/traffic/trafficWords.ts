import { TRAFFIC_TREND_FPM } from '@/constants/traffic';
import type { DistanceUnit } from '@/models/settings';
import type { RelativeHeight, Target } from '@/models/traffic';
import { formatDistance, formatWhole } from '@/utils/format';
import { spokenDistance } from '@/utils/spoken';

const hundredsOf = ({ aboveFt }: RelativeHeight): number => Math.round(Math.abs(aboveFt) / 100);

/** "+03↑" is 300 ft above and climbing. Brackets mark a height that is only approximate. */
export function heightTag({ height, report }: Target): string {
  if (!report.airborne) return 'GND';
  const climbFpm = report.climbFpm ?? 0;
  const arrow = Math.abs(climbFpm) < TRAFFIC_TREND_FPM ? '' : climbFpm > 0 ? '↑' : '↓';
  if (!height) return `ALT?${arrow}`;
  const hundreds = hundredsOf(height);
  const sign = hundreds === 0 ? '' : height.aboveFt > 0 ? '+' : '−';
  const figure = sign + String(hundreds).padStart(2, '0');
  return (height.approximate ? `(${figure})` : figure) + arrow;
}

function heightInWords(height: RelativeHeight | null): string {
  if (!height) return 'altitude unknown';
  const feet = hundredsOf(height) * 100;
  const words =
    feet === 0 ? 'same altitude' : `${formatWhole(feet)} ${height.aboveFt > 0 ? 'above' : 'below'}`;
  return height.approximate ? `about ${words}` : words;
}

/** "2 o'clock, 1.5 nm, 300 above", less whatever is not known. */
export function whereToLook(
  target: Target,
  unit: DistanceUnit,
  wordDistance: typeof spokenDistance = formatDistance,
): string {
  return [
    target.clockHour !== null && `${target.clockHour} o'clock`,
    target.distanceNm !== null && wordDistance(target.distanceNm, unit),
    target.report.airborne ? heightInWords(target.height) : 'on the ground',
  ]
    .filter(Boolean)
    .join(', ');
}

export const trafficCall = (target: Target, unit: DistanceUnit): string =>
  `${target.threat === 'danger' ? 'Traffic, traffic' : 'Traffic'}, ${whereToLook(target, unit, spokenDistance)}`;
