/** A light airplane from above as an SVG path, 40 across, nose up, centred on its wing. */
export const AIRPLANE_OUTLINE =
  'M0-15C1.9-15 2.9-12.4 3-8.6V-5.2L18.4-3.8Q20-3.6 20-1.9V0Q20 1.3 18.6 1.4L2.9 3L1.6 13.4L7.4 14.8Q8.2 15 8.2 15.9V17.6Q8.2 18.5 7.3 18.5L1 18.8L0 20L-1 18.8L-7.3 18.5Q-8.2 18.5-8.2 17.6V15.9Q-8.2 15-7.4 14.8L-1.6 13.4L-2.9 3L-18.6 1.4Q-20 1.3-20 0V-1.9Q-20-3.6-18.4-3.8L-3-5.2V-8.6C-2.9-12.4-1.9-15 0-15Z';

/** A traffic target as an SVG path, 22 long, pointing up. */
export const ARROWHEAD_OUTLINE = 'M0-11L9 10L0 5L-9 10Z';

/** A map pin as an SVG path, with its tip at the origin and the middle of its head 24 above. */
export const PIN_OUTLINE = 'M0 0C-2.5-8-12-14-12-24A12 12 0 0 1 12-24C12-14 2.5-8 0 0Z';
export const PIN_HEAD_RISE = 24;

/** A chart's tower as an SVG path, 22 tall, with the dot that marks its foot at the origin. */
export const TOWER_OUTLINE =
  'M0-20Q2.5-7 9.5 2H5.2Q2-3 0-8.5Q-2-3-5.2 2H-9.5Q-2.5-7 0-20ZM-2 0A2 2 0 0 1 2 0A2 2 0 0 1-2 0Z';

/** A chart's airport as an SVG path: a disc with four ticks, 18 across. */
export const AIRFIELD_OUTLINE =
  'M-6.5 0A6.5 6.5 0 0 1 6.5 0A6.5 6.5 0 0 1-6.5 0ZM-9-1.6H9V1.6H-9ZM-1.6-9H1.6V9H-1.6Z';
