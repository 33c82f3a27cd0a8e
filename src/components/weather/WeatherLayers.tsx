import type { ReactNode } from 'react';

export function WeatherLayers(): ReactNode {
  return null;
}
