import type { ReactNode } from 'react';

export function ObstacleLayer(): ReactNode {
  return null;
}
