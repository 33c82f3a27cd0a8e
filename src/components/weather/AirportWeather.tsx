import type { ReactNode } from 'react';
import type { Airport } from '@/models/airports';

export function AirportWeather(_props: { airport: Airport }): ReactNode {
  return null;
}
