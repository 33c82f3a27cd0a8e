import type { ReactNode } from 'react';

export function PlateLayer(): ReactNode {
  return null;
}
