const bothThemes = {
  /** Fills that carry `onFill` text at 4.5:1 or more. */
  accentFill: '#0059CC',
  dangerFill: '#C5221F',
  goodFill: '#187A33',
  neutralFill: '#5E5E63',
  lowIfrFill: '#B0189E',
  onFill: '#FFFFFF',
  cautionFill: '#FF9F0A',
  onCaution: '#1C1C1E',

  /** The data strip is dark by day and by night. */
  strip: '#1A2F3E',
  stripText: '#FFFFFF',
  stripLabel: 'rgba(255,255,255,0.72)',
  stripHairline: 'rgba(255,255,255,0.16)',
  stripCourse: '#FF8CF0',

  scrim: 'rgba(0,0,0,0.4)',
  dimmer: '#000000',
  clear: 'transparent',
};

const day = {
  ...bothThemes,
  page: '#F2EFE9',
  card: '#FFFFFF',
  /** What a plate lies on. */
  desk: '#DEDFE3',
  text: '#1C1C1E',
  secondary: '#5E5E63',
  /** Inks for text and glyphs on a page, a card or their own wash. */
  accent: '#0059CC',
  danger: '#B81E1B',
  caution: '#8A4B00',
  good: '#146B2C',
  accentWash: 'rgba(0,122,255,0.1)',
  dangerWash: 'rgba(255,59,48,0.12)',
  cautionWash: 'rgba(255,149,0,0.16)',
  goodWash: 'rgba(52,199,89,0.15)',
  neutralWash: 'rgba(118,118,128,0.12)',
  hairline: 'rgba(60,60,67,0.15)',
  switchOff: 'rgba(120,120,128,0.36)',
  glass: '#FAFAFC',
  glassRim: 'rgba(60,60,67,0.12)',
  toast: '#1C1C1E',
  toastAction: '#7DBBFF',
};

export type Palette = typeof day;
export type ColorName = keyof Palette;

const night: Palette = {
  ...bothThemes,
  page: '#1C1C2E',
  card: '#252538',
  desk: '#050507',
  text: '#F2F2F7',
  secondary: '#ABABC2',
  accent: '#66B0FF',
  danger: '#FF8078',
  caution: '#FFB340',
  good: '#30D158',
  accentWash: 'rgba(10,132,255,0.18)',
  dangerWash: 'rgba(255,69,58,0.16)',
  cautionWash: 'rgba(255,159,10,0.16)',
  goodWash: 'rgba(48,209,88,0.14)',
  neutralWash: 'rgba(120,120,140,0.2)',
  hairline: 'rgba(120,120,140,0.24)',
  switchOff: 'rgba(120,120,140,0.5)',
  glass: '#232329',
  glassRim: 'rgba(255,255,255,0.3)',
  // The day's navy would melt into the night chart's water.
  strip: '#232329',
  // An inverted toast would be a white flash in a dark cockpit.
  toast: '#3A3A52',
  toastAction: '#8CC4FF',
};

export interface Theme {
  isNight: boolean;
  colors: Palette;
}

export const DAY_THEME: Theme = { isNight: false, colors: day };
export const NIGHT_THEME: Theme = { isNight: true, colors: night };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = {
  tile: 6,
  badge: 8,
  group: 10,
  row: 12,
  card: 16,
  panel: 22,
  drawer: 28,
  round: 999,
} as const;

export const shadow = {
  low: '0 1px 3px rgba(0,0,0,0.06)',
  chip: '0 1px 3px rgba(0,0,0,0.25)',
  floating: '0 2px 8px rgba(0,0,0,0.2)',
  high: '0 4px 16px rgba(0,0,0,0.22)',
} as const;

export const opacity = { pressed: 0.7, disabled: 0.5 } as const;

export const spring = { damping: 22, stiffness: 220, mass: 1, overshootClamping: true } as const;
