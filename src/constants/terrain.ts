import { backdropInk } from './chartInks';

/** Ground this close below the aircraft, or any higher, is red. */
export const RED_WITHIN_FT = 100;
export const AMBER_WITHIN_FT = 1000;

/** From this ground speed an aircraft counts as flying. */
export const FLYING_KT = 40;

export const clearanceInk = {
  red: 'rgba(255,30,20,0.6)',
  amber: 'rgba(255,145,0,0.55)',
  hatch: 'rgba(90,94,110,0.55)',
} as const;

/** The day's gray is the very shade of a dimmed chart, so the night has a lighter one. */
export const hatchInk = (isNight: boolean): string =>
  isNight ? 'rgba(175,180,195,0.5)' : clearanceInk.hatch;

/** The elevations at which the Terrain layer's tints are pure. */
export const TINT_STOPS_FT = [0, 1000, 3000, 5000, 7000, 10000];

export type ReliefInks = Record<
  'day' | 'night',
  { tints: readonly string[]; sea: string; unsurveyed: string; contrast: number }
>;

// No tint is red or amber, which are kept for ground near the aircraft's altitude.
export const reliefInk = {
  day: {
    tints: ['#A5CC96', '#C2DAA0', '#E0DFAF', '#CDBC9B', '#BDB3AC', '#FAFAFC'],
    sea: '#B4D6EC',
    unsurveyed: '#E4E2DD',
    contrast: 1,
  },
  night: {
    tints: ['#20382B', '#2F452F', '#474C35', '#524A3E', '#58555A', '#7C8090'],
    sea: '#0E1A2B',
    unsurveyed: '#1F2230',
    contrast: 1,
  },
} as const;

/** Under the Aeronautical layer, where lowland and sea run on into the backdrop's. */
export const softReliefInk: ReliefInks = {
  day: {
    tints: [backdropInk.day.land, '#EAEEDA', '#DCE7C8', '#E4E3C8', '#EAE1D0', '#FBFAF8'],
    sea: backdropInk.day.sea,
    unsurveyed: backdropInk.day.land,
    contrast: 0.4,
  },
  night: {
    tints: [backdropInk.night.land, '#1A2628', '#1C2D2B', '#24322F', '#303738', '#414950'],
    sea: backdropInk.night.sea,
    unsurveyed: backdropInk.night.land,
    contrast: 1.7,
  },
};
