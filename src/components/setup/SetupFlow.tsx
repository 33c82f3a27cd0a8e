import type { ReactNode } from 'react';

export function SetupFlow(): ReactNode {
  return null;
}
