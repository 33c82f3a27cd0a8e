import type { ReactNode } from 'react';
import type { LatLon } from '@/models/geo';

export function GroundElevation(_props: { place: LatLon }): ReactNode {
  return null;
}
