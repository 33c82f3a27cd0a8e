import type { ReactNode } from 'react';
import type { PackageKind } from '@/models/packages';

export function MissingPackage(_props: { kind: PackageKind; region?: string }): ReactNode {
  return null;
}
