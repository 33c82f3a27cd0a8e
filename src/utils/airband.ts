/** Whether a civil aircraft's COM radio can transmit on it. */
export const isComFrequency = (mhz: number): boolean => mhz >= 118 && mhz < 137;

/** Whether a civil aircraft can hear it, on a COM or a NAV radio. */
export const isCivilVhf = (mhz: number): boolean => mhz >= 108 && mhz < 137;
