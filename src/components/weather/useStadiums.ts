import { useCallback } from 'react';
import { useDatabaseEdition } from '@/hooks/useAirport';
import { useLoaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import type { Stadium } from '@/models/weather';
import { selectStadiums } from '@/services/weather/stadiums';

/** Null while they are read. A failed read fails the caller, for its guard to report. */
export function useStadiums(): Stadium[] | null {
  const { database } = useServices();
  const edition = useDatabaseEdition();
  const found = useLoaded(
    useCallback(async () => (edition ? database.read(selectStadiums) : []), [database, edition]),
  );
  if (found.status === 'failed') throw new Error(found.message);
  return found.status === 'ready' ? found.value : null;
}
