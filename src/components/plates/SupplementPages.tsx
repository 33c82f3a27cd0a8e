import type { ReactNode } from 'react';
import type { Airport } from '@/models/airports';

export function SupplementPages(_props: { airport: Airport }): ReactNode {
  return null;
}
