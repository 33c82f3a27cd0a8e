import type { AirportDetails } from '@/models/airports';
import type { Wind } from '@/utils/weather/conditions';
import type { ClosedRunway } from '../runways/closures';
import { openEndWinds } from '../runways/favoredEnds';
import type { Outlook, Reading } from './outlook';

export interface FieldWind {
  wind: Wind;
  reading: Reading;
  /** The open end with the most headwind. Null in a calm or variable wind, or with no such end. */
  endId: string | null;
  /** In the gusts. With no end, all of the wind. */
  crossKt: number;
}

/** Most trainers are demonstrated to 15 or 17 kt. */
export const STRONG_CROSSWIND_KT = 12;
const STRONG_WIND_KT = 25;

/** A strong crosswind, else a strong wind from any side. */
export const hardWind = (winds: FieldWind[]): FieldWind | undefined =>
  winds.find(({ crossKt }) => crossKt >= STRONG_CROSSWIND_KT) ??
  winds.find(({ wind }) => (wind.gustKt ?? wind.speedKt) >= STRONG_WIND_KT);

export function windsOn(
  airport: AirportDetails,
  closed: ClosedRunway[],
  outlook: Outlook,
  at: number,
): FieldWind[] {
  const winds = outlook.flatMap((reading) => {
    const { wind } = reading.conditions;
    if (!wind) return [];
    const { fromDeg, speedKt, gustKt } = wind;
    const ends =
      fromDeg === null || speedKt === 0
        ? []
        : openEndWinds(airport, closed, { ...wind, fromDeg }, at);
    // In whole knots across, so that of two parallel runways the longer is named.
    const [best] = ends
      .filter(({ headKt }) => headKt > -1)
      .map(({ endId, crossKt, gustCrossKt }) => ({
        endId,
        crossKt: Math.round(gustCrossKt ?? Math.abs(crossKt)),
      }))
      .sort((a, b) => a.crossKt - b.crossKt);
    return { wind, reading, ...(best ?? { endId: null, crossKt: gustKt ?? speedKt }) };
  });
  return winds.sort((a, b) => b.crossKt - a.crossKt);
}
