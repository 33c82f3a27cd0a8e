import type { ReactNode } from 'react';

export function PlateChips(): ReactNode {
  return null;
}
