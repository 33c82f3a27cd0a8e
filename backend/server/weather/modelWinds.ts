import { METRES_PER_FOOT, METRES_PER_NM, RADIANS_PER_DEGREE } from '@/constants/units';
import type { LatLon } from '@/models/geo';
import { trueDeg } from '@/utils/angles';
import { groupBy } from '@/utils/groupBy';
import { WINDS_ALTITUDES_FT, type WindAloft } from '@/utils/weather/windsAloft';
import { type GribField, type Quantity, readGrib } from './grib';

export interface ModelForecast {
  runAt: number;
  validAt: number;
  /** Empty off the model's grid. */
  windsAt(place: LatLon): WindAloft[];
}

/** NaN for what the file lacks. */
type Level = Record<Quantity, number>;

const ZERO_CELSIUS_K = 273.15;

function levelAt(fields: GribField[], place: LatLon): Level {
  const level = { height: NaN, temperature: NaN, east: NaN, north: NaN };
  for (const { quantity, valueAt } of fields) level[quantity] = valueAt(place);
  return level;
}

/** Linear in height between the pressure levels above and below. */
function windAt(column: Level[], altitudeFt: number): WindAloft[] {
  const height = altitudeFt * METRES_PER_FOOT;
  const upper = column.findIndex((level) => level.height >= height);
  if (upper < 1) return [];
  const [below, above] = [column[upper - 1], column[upper]];
  const share = (height - below.height) / (above.height - below.height);
  const between = (name: Quantity): number => below[name] + (above[name] - below[name]) * share;
  const [east, north, kelvins] = [between('east'), between('north'), between('temperature')];
  return [
    {
      altitudeFt,
      fromDeg: trueDeg(Math.atan2(-east, -north) / RADIANS_PER_DEGREE),
      speedKt: (Math.hypot(east, north) * 3600) / METRES_PER_NM,
      temperatureC: Number.isNaN(kelvins) ? null : kelvins - ZERO_CELSIUS_K,
    },
  ];
}

export function readModelForecast(grib: Buffer): ModelForecast {
  const fields = readGrib(grib).sort((a, b) => b.pressureHpa - a.pressureHpa);
  const levels = [...groupBy(fields, (field) => field.pressureHpa).values()];
  return {
    runAt: fields[0].runAt,
    validAt: fields[0].validAt,
    windsAt(place) {
      const column = levels
        .map((level) => levelAt(level, place))
        .filter(({ height, east, north }) => !Number.isNaN(height + east + north));
      return WINDS_ALTITUDES_FT.flatMap((altitudeFt) => windAt(column, altitudeFt));
    },
  };
}
