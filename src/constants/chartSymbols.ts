// SVG paths round the origin, in screen points.

export const FUEL_TICKS = 'M-9-1.7H9V1.7H-9ZM-1.7-9H1.7V9H-1.7Z';
export const RUNWAY_BAR = 'M-2.6 2.6L2.6-2.6';
export const CLOSED_CROSS = 'M-3.4-3.4L3.4 3.4M-3.4 3.4L3.4-3.4';
export const ANCHOR = 'M0-3.4V3.3M-1.7-1.7H1.7M-3 1Q-2.4 3.3 0 3.3Q2.4 3.3 3 1';

export const VOR_HEXAGON = 'M-7 0L-3.5-6H3.5L7 0L3.5 6H-3.5Z';
export const DME_FRAME = 'M-7-6H7V6H-7Z';
export const TACAN_LOBES =
  'M-3.5 6H3.5V9H-3.5ZM-7 0L-3.5-6L-6.1-7.5L-9.6-1.5ZM7 0L3.5-6L6.1-7.5L9.6-1.5Z';

export const FIX_TRIANGLE = 'M0-4.4L4 2.6H-4Z';
export const WAYPOINT_STAR = 'M0-6.5Q1-1 6.5 0Q1 1 0 6.5Q-1 1-6.5 0Q-1-1 0-6.5Z';
