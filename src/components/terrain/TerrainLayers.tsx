import type { ReactNode } from 'react';

export function TerrainLayers(): ReactNode {
  return null;
}
