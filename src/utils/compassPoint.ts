import { wrap360 } from './angles';

const LETTERS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const WORDS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

const octant = (degrees: number): number => Math.round(wrap360(degrees) / 45) % 8;

/** "NE". */
export const compassPoint = (degrees: number): string => LETTERS[octant(degrees)];

/** "northeast". */
export const compassWord = (degrees: number): string => WORDS[octant(degrees)];
