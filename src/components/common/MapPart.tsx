import { useEffect, type ReactNode } from 'react';
import { useServices } from '@/hooks/useServices';
import type { BrokenPart } from '@/services/map/mapService';
import { CrashGuard } from './CrashGuard';

function Broken({ name, retry }: BrokenPart): null {
  const { map, packages } = useServices();
  useEffect(() => map.reportBroken({ name, retry }), [map, name, retry]);
  // The cause may have been a package that has now been repaired or replaced.
  useEffect(() => packages.inUse.subscribe(retry), [packages, retry]);
  return null;
}

/** If its children crash, the map flies on and a chip names what is missing from it. */
export function MapPart({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return (
    <CrashGuard fallback={(_, retry) => <Broken name={name} retry={retry} />}>
      {children}
    </CrashGuard>
  );
}
