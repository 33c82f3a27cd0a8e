import type { ReactNode } from 'react';

export function StationCard(_props: { id: string }): ReactNode {
  return null;
}
