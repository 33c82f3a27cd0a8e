import type { ChartLayer } from '@/models/packages';

/** The FAA's names for the charts that print fixes. A fix's `type` lists those that print it. */
export const FIX_CHARTS: Partial<Record<ChartLayer, string>> = {
  ifrLow: 'ENROUTE LOW',
  ifrHigh: 'ENROUTE HIGH',
};
