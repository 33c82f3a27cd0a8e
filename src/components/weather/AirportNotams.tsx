import type { ReactNode } from 'react';
import type { Airport } from '@/models/airports';

export function AirportNotams(_props: { airport: Airport }): ReactNode {
  return null;
}
