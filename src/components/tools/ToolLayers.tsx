import type { ReactNode } from 'react';

export function ToolLayers(): ReactNode {
  return null;
}
