import type { ReactNode } from 'react';
import type { SurfaceHandle } from '../surface/createSurface';

export function TfrChip(_props: { surface: SurfaceHandle }): ReactNode {
  return null;
}
