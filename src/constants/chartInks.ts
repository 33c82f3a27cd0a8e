/** Marks drawn over a chart or a plate. Each has a light or dark edge, so it reads on any ink. */
export const ink = {
  light: '#FFFFFF',
  dark: '#14181F',
  nightPrint: '#D5DAE1',
  casing: 'rgba(20,24,31,0.8)',
  halo: 'rgba(255,255,255,0.85)',
  shadow: 'rgba(0,0,0,0.16)',
  ownship: '#007AFF',
  ownshipStale: '#8E8E93',
  accuracy: 'rgba(0,122,255,0.14)',
  accuracyRim: 'rgba(0,122,255,0.5)',
  placed: '#FF9F0A',
  course: '#E000C8',
  glide: '#2FE0A0',
  favored: '#0E7A32',
  obstacle: '#E0001B',
  danger: '#FF3B30',
  dangerWash: 'rgba(255,59,48,0.15)',
  caution: '#FF9F0A',
} as const;

/** Each reads over `ink.dark`, as a line's casing or a label's pill. The last three are AIRMETs. */
export const advisoryInk = {
  convective: '#FF7A2F',
  sigmet: '#FFD60A',
  cwa: '#FF8FB3',
  cloud: '#AE96FF',
  wind: '#D9B277',
  ice: '#4DC9F6',
} as const;

export const ownshipDiscInk = {
  day: {
    clearing: 'rgba(255,255,255,0.6)',
    rim: '#0B3FE0',
    edge: ink.light,
    glow: 'rgba(0,16,80,0.75)',
  },
  night: { clearing: 'rgba(4,10,22,0.62)', rim: '#C4DEFF', edge: '#040A16', glow: '#000000' },
} as const;

export const ringInk = {
  day: { halo: ink.halo, line: ink.casing, letters: ink.casing },
  night: { halo: ink.casing, line: '#737D8C', letters: '#A9B2BF' },
} as const;

export const obstacleInk = {
  day: { halo: ink.light, fill: ink.obstacle },
  night: { halo: ink.dark, fill: '#FF5A52' },
} as const;

export const backdropInk = {
  day: { sea: '#ABD3EE', land: '#F4F1E9', coast: '#8FB2C9', border: '#C4BCAD' },
  night: { sea: '#0C2740', land: '#1A2127', coast: '#34465C', border: '#434F5B' },
} as const;
