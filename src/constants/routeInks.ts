/** The legs other than the magenta one being flown: those to come, and those passed or paused. */
export const routeInk = { ahead: '#FFA6F3', idle: '#B4B8C2' } as const;
