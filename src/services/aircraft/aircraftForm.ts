import { FIGURE_LIMITS, type Aircraft, type AircraftFigure } from '@/models/aircraft';

export type Reading<Value> = { value: Value } | { problem: string };

interface FigureField {
  label: string;
  unit: string;
  /** What may be typed after the number. */
  suffix: RegExp;
}

const KNOTS = /^(?:|k|kn|kts?|knots|k[tic]as)$/;

export const FIGURE_FIELDS: Record<AircraftFigure, FigureField> = {
  cruiseKt: { label: 'Cruise true airspeed', unit: 'kt', suffix: KNOTS },
  fuelGalPerHour: { label: 'Fuel burn', unit: 'gal/h', suffix: /^(?:|gph|gal(?:\/hr?)?)$/ },
  glideRatio: { label: 'Glide ratio', unit: 'to 1', suffix: /^(?:|(?::|\/|to) ?1)$/ },
  glideKt: { label: 'Best glide speed', unit: 'kt', suffix: KNOTS },
};

/** Round figures for a kind of airplane. They are offered to the pilot, and never assumed. */
export const TYPICAL_FIGURES: Record<string, Record<AircraftFigure, number>> = {
  'Light sport': { cruiseKt: 100, fuelGalPerHour: 5, glideRatio: 9, glideKt: 60 },
  'Two-seat trainer': { cruiseKt: 95, fuelGalPerHour: 6, glideRatio: 8, glideKt: 60 },
  'Four-seat single': { cruiseKt: 115, fuelGalPerHour: 9, glideRatio: 9, glideKt: 68 },
  'High-performance single': { cruiseKt: 160, fuelGalPerHour: 16, glideRatio: 8.5, glideKt: 90 },
};

/** An empty field reads as null. */
export function readFigure(name: AircraftFigure, typed: string): Reading<number | null> {
  const text = typed.trim().toLowerCase();
  if (text === '') return { value: null };
  const { unit, suffix } = FIGURE_FIELDS[name];
  const [least, most] = FIGURE_LIMITS[name];
  const [, digits = '', rest = ''] = /^(\d*[.,]?\d{0,2})\s*(.*)$/.exec(text) ?? [];
  const value = Number(digits.replace(',', '.'));
  return suffix.test(rest) && value >= least && value <= most
    ? { value }
    : { problem: `Not saved. Give a number from ${least} to ${most} (${unit}).` };
}

export function readIdentity(typed: string): Reading<Aircraft['identity']> {
  const address = typed.replace(/\s/g, '').toUpperCase().replace(/^0X/, '');
  if (address === '') return { value: null };
  return /^[\dA-F]{6}$/.test(address)
    ? { value: { address, callsign: null } }
    : { problem: 'Not saved. Give the six-character hex code, such as A1B2C3, not the N-number.' };
}
