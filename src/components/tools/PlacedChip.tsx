import type { ReactNode } from 'react';

export function PlacedChip(): ReactNode {
  return null;
}
