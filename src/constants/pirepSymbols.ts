/** The conventional symbols as strokes round the origin, by severity from none to severe. */
const NONE = 'M-4.5 0a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0M-5.5 5.5L5.5 -5.5';
const CUP = 'M-6 -5.5a6 6.5 0 0 0 12 0';
const SHEAR = 'M-6 -3H6L3 -6M6 3H-6L-3 6';
const EYE = 'M-6.5 0Q0 -8 6.5 0Q0 8 -6.5 0M-0.5 0H0.5';

export const PIREP_SYMBOLS = {
  turbulence: [
    NONE,
    'M-5 4L0 -5L5 4',
    'M-7 4H-4L0 -5L4 4H7',
    'M-7 5.5H-3.5L0 -0.5L3.5 5.5H7M-4 -0.5L0 -6.5L4 -0.5',
  ],
  icing: [
    `${CUP}M-5.5 5.5L5.5 -5.5`,
    `${CUP}M0 -2V6`,
    `${CUP}M-2 -2V6M2 -2V6`,
    `${CUP}M-3 -2V6M0 -2V6M3 -2V6`,
  ],
  windShear: [SHEAR, SHEAR, SHEAR, SHEAR],
  other: [EYE],
};
