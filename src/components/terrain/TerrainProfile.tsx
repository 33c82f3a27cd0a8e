import type { ReactNode } from 'react';
import type { LatLon } from '@/models/geo';

export function TerrainProfile(_props: { route: LatLon[] }): ReactNode {
  return null;
}
