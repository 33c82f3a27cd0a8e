/** The picture behind the first-run card, in the colors of the app's icon. */
export const setupInk = {
  sky: { day: ['#0A62D6', '#12294A'], night: ['#10305C', '#0B1020'] },
  line: '#FFFFFF',
  isogon: '#FF6FE8',
} as const;

/** A sheet on the coverage map. Its label and card say the same in words. */
export const coverageInk = {
  notInstalled: { fill: 'rgba(120,120,140,0.1)', edge: '#7C7C8C' },
  downloading: { fill: 'rgba(10,132,255,0.2)', edge: '#2F8CF0' },
  installed: { fill: 'rgba(52,199,89,0.26)', edge: '#22A045' },
  outdated: { fill: 'rgba(255,59,48,0.22)', edge: '#E5382E' },
  failed: { fill: 'rgba(255,149,0,0.24)', edge: '#D97F00' },
  picked: { fill: 'rgba(10,132,255,0.1)', edge: '#1F6FE0' },
} as const;
