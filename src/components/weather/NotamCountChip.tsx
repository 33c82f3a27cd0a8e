import type { ReactNode } from 'react';
import type { Airport } from '@/models/airports';

export function NotamCountChip(_props: { airport: Airport }): ReactNode {
  return null;
}
