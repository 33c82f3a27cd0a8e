/** The legs other than the magenta one being flown: those to come, and those passed or paused. Then the breadcrumb. */
export const routeInk = { ahead: '#FFA6F3', idle: '#B4B8C2', flown: '#B6F03C' } as const;
