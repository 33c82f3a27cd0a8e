export const EARTH_RADIUS_NM = 3440.065;
export const METRES_PER_NM = 1852;
export const METRES_PER_SM = 1609.344;
export const METRES_PER_FOOT = 0.3048;
export const FEET_PER_NM = METRES_PER_NM / METRES_PER_FOOT;
export const NM_PER_DEGREE_OF_LATITUDE = 60;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
