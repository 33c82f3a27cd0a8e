import type { ReactNode } from 'react';

export function HeightAboveGround(): ReactNode {
  return null;
}
