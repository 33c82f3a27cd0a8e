import type { ReactNode } from 'react';

export function PressCard(): ReactNode {
  return null;
}
