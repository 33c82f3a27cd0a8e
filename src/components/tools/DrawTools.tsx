import type { ReactNode } from 'react';

export function DrawTools(_props: { inOneRow: boolean }): ReactNode {
  return null;
}
