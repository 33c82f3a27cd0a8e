import type { ReactNode } from 'react';

export function TerrainLegend(): ReactNode {
  return null;
}
