export const TRAFFIC_LIFETIME_MS = 30_000;

/** Radar turns once in 12 s, so a target is late only after that. */
export const TRAFFIC_FADE_AFTER_MS = 13_000;

/** The climb or descent that earns an arrow, as on a TCAS display. */
export const TRAFFIC_TREND_FPM = 500;

export const trafficInk = {
  airborne: '#22D3EE',
  onGround: '#C9A97A',
  dangerTag: '#C5221F',
} as const;

/** A target that is no threat has a tag no louder than the chart, so the airplane stands out. */
export const trafficTagInk = {
  day: { letters: '#08505C', late: '#6C6C70', behind: '#E6FAFD' },
  night: { letters: '#7FDCEA', late: '#9097A1', behind: '#0C2830' },
} as const;
