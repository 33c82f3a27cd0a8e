export const BLUE = '#0d5c8c';
export const MAGENTA = '#8a2a5b';
export const BLACK = '#1d1d1f';
export const GREEN = '#11874a';
export const BROWN = '#96672e';
export const WHITE = '#ffffff';
export const WATER_LINE = '#3f86b2';
export const HALO = '#ffffff80';
