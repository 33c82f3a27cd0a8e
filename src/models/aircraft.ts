import { z } from 'zod';

/** The least and the most of each figure, for the form and for what is stored. */
export const FIGURE_LIMITS = {
  cruiseKt: [20, 600],
  fuelGalPerHour: [0.5, 600],
  glideRatio: [2, 70],
  glideKt: [20, 250],
} as const;
export type AircraftFigure = keyof typeof FIGURE_LIMITS;

export const MAX_AIRCRAFT_NAME = 40;

function figure(name: AircraftFigure) {
  const [least, most] = FIGURE_LIMITS[name];
  return z.number().min(least).max(most).nullable();
}

/** A figure that the pilot has not entered is null. */
export const aircraftSchema = z.object({
  name: z.string().max(MAX_AIRCRAFT_NAME).nullable(),
  /** True airspeed. */
  cruiseKt: figure('cruiseKt'),
  /** US gallons, in cruise. */
  fuelGalPerHour: figure('fuelGalPerHour'),
  /** Feet forward for each foot down, in still air. */
  glideRatio: figure('glideRatio'),
  /** Indicated airspeed for the best glide. */
  glideKt: figure('glideKt'),
  /** The airplane's own ADS-B Out, as the receiver hears it. */
  identity: z.object({ address: z.string(), callsign: z.string().nullable() }).nullable(),
});
export type Aircraft = z.infer<typeof aircraftSchema>;

export const NO_AIRCRAFT: Aircraft = {
  name: null,
  cruiseKt: null,
  fuelGalPerHour: null,
  glideRatio: null,
  glideKt: null,
  identity: null,
};
