import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useLoaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import type { NavLog } from '@/models/navLog';
import { shelvesAlong } from '@/services/airspace/stack';
import { describeAirspaceEntered } from '@/services/navLog/airspaceEntered';
import { pathOf } from '@/services/navLog/besidePath';

/** A log is planned again as the airplane moves, so the last notice stays until the next is read. */
export function useAirspaceNotice(log: NavLog): string | null {
  const { airspace } = useServices();
  const latest = useLoaded(
    useCallback(async () => {
      const crossings = await airspace.along(pathOf(log));
      if (!crossings) return 'The airspace along the way is unknown.';
      const shelves = shelvesAlong(crossings).map(({ shelf }) => shelf);
      return describeAirspaceEntered(shelves, log.altitudeFt);
    }, [airspace, log]),
    useStore(airspace.store, ({ revision }) => revision),
  );
  const [shown, setShown] = useState<string | null>(null);
  if (latest.status === 'ready' && latest.value !== shown) setShown(latest.value);
  return shown;
}
