import type { ReactNode } from 'react';

export function TfrCard(_props: { id: string }): ReactNode {
  return null;
}
