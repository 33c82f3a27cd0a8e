/** An approach's legs on its plate. They are see-through, since the print beneath is what is flown. */
export const plateLegInk = {
  day: { active: 'rgba(224,0,200,0.42)', other: 'rgba(224,0,200,0.17)', fix: '#E000C8' },
  night: { active: 'rgba(255,92,236,0.5)', other: 'rgba(255,92,236,0.24)', fix: '#F078E2' },
} as const;
