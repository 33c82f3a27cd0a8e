import type { ReactNode } from 'react';
import type { LatLon } from '@/models/geo';
import type { ChartLayer } from '@/models/packages';

export function MissingChartCard(_props: { kind: ChartLayer; place: LatLon }): ReactNode {
  return null;
}
