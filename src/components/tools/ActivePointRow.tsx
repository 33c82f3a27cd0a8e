import type { ReactNode } from 'react';

export function ActivePointRow(): ReactNode {
  return null;
}
