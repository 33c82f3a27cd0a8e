import { AIRSPACE_INKS } from './airspace';

/** Every ink that letters are printed in has a contrast of 4.5 on `halo`. */
export const aeronauticalInk = {
  day: {
    ...AIRSPACE_INKS.day,
    blueEdge: '#3584D6',
    magentaEdge: '#C2508F',
    halo: '#FBF9F3',
    quiet: '#5B6068',
    navaid: '#22606B',
    victor: '#5F7385',
    rnav: '#2273B8',
    region: '#776F62',
    airfield: '#E2E5D3',
    paved: '#454B57',
    soft: '#7FA862',
    water: '#3F86BD',
    marking: '#FFFFFF',
  },
  night: {
    ...AIRSPACE_INKS.night,
    blueEdge: '#478BD1',
    magentaEdge: '#B8629B',
    halo: '#141D24',
    quiet: '#9DA9B5',
    navaid: '#72BDC4',
    victor: '#8496A8',
    rnav: '#5C9BD1',
    region: '#7C8B98',
    airfield: '#263540',
    paved: '#8E9BAD',
    soft: '#3F7A5C',
    water: '#3C74A3',
    marking: '#18232B',
  },
} as const;

export type AeronauticalInks = Record<keyof typeof aeronauticalInk.day, string>;
