import geomagnetism from 'geomagnetism';
import { DAY_MS } from '@/constants/units';
import type { LatLon, MagneticDeg, TrueDeg } from '@/models/geo';
import { wrap360 } from './angles';
import { clamp } from './clamp';

// The span of WMM2025, after which the library throws. A clock that is set before it is wrong.
const FIRST_MODEL_DAY = Date.UTC(2024, 10, 14);
const LAST_MODEL_DAY = Date.UTC(2029, 10, 13);

export function isMagneticModelOld(now: number): boolean {
  return now > LAST_MODEL_DAY;
}

// Ageing the coefficients costs far more than evaluating them, so each day's are kept.
const modelsByDay = new Map<number, ReturnType<typeof geomagnetism.model>>();

/** East positive. Past the model's end its last values are held. */
export function variationDeg({ lat, lon }: LatLon, now: number, heightKm = 0): number {
  const day = Math.floor(clamp(now, FIRST_MODEL_DAY, LAST_MODEL_DAY) / DAY_MS);
  const model = modelsByDay.get(day) ?? geomagnetism.model(new Date(day * DAY_MS));
  modelsByDay.set(day, model);
  return model.point([lat, lon, heightKm]).decl;
}

export function toMagnetic(bearing: TrueDeg, place: LatLon, now: number): MagneticDeg {
  return wrap360(bearing - variationDeg(place, now)) as MagneticDeg;
}

export function reciprocal<Degrees extends TrueDeg | MagneticDeg>(bearing: Degrees): Degrees {
  return wrap360(bearing + 180) as Degrees;
}
