import type { ReactNode } from 'react';

export function TrafficCard(_props: { id: string }): ReactNode {
  return null;
}
