import type { ReactNode } from 'react';

export function PlatesView(): ReactNode {
  return null;
}
