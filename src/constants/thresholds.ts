/** How long a valid fix from a device outranks the sources below it. */
export const DEVICE_FIX_PRIORITY_MS = 3000;

/** With no valid fix for this long, the position is unknown. */
export const FIX_LIFETIME_MS = 5000;

/** Below this a GPS track is noise, and Track Up stays North Up. */
export const TRACK_UP_MIN_KT = 3;

export const API_TIMEOUT_MS = 8000;
