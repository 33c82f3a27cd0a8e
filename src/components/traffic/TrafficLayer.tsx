import type { ReactNode } from 'react';

export function TrafficLayer(): ReactNode {
  return null;
}
