/** The smallest control. */
export const TARGET = 44;
/** What a finger can hit in turbulence: a mark on the chart, or a chart button with its margin. */
export const CHART_TARGET = 52;

export const LARGE_DISPLAY = { minWidth: 768, minHeight: 600 } as const;
export const PANEL = { share: 0.3, minWidth: 360, maxWidth: 460 } as const;

/** The dock or card beside the buttons, on a phone on its side. */
export const SIDEWAYS_CARD_WIDTH = 340;
export const READING_WIDTH = 640;

export const MAP_CONTROL_TEXT_SCALE = 1.4;
