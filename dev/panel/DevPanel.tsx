import type { ReactNode } from 'react';
import type { DevWorld } from '../world';

export function DevPanel(_props: { world: DevWorld }): ReactNode {
  return null;
}
