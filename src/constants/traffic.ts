export const TRAFFIC_LIFETIME_MS = 30_000;

/** Radar turns once in 12 s, so a target is late only after that. */
export const TRAFFIC_FADE_AFTER_MS = 13_000;

/** The climb or descent that earns an arrow, as on a TCAS display. */
export const TRAFFIC_TREND_FPM = 500;

export const trafficInk = {
  airborne: '#22D3EE',
  onGround: '#C9A97A',
  dangerTag: '#C5221F',
  lateTag: '#6C6C70',
} as const;
