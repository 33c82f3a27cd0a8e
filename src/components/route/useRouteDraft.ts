import { useCallback, useState } from 'react';
import { useDatabaseEdition } from '@/hooks/useAirport';
import { useLoaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import type { RouteReading } from '@/services/routeReader/routeReader';
import { splitWords } from '@/services/routeReader/words';

/** Null for one word, or with no database to read it by. The last reading stands until the next. */
export function useRouteDraft(text: string): RouteReading | null {
  const { route, routeReader } = useServices();
  const reading = useLoaded(
    useCallback(async () => {
      if (splitWords(text).length < 2) return null;
      // The flown route passes on only the pilot's own points, so that an identifier always reads
      // the same.
      const flown = route.store.getState().route;
      return routeReader.read(
        text,
        flown?.points.filter(({ waypoint }) => !waypoint || text === flown.text),
      );
    }, [route, routeReader, text]),
    useDatabaseEdition(),
  );
  const [settled, setSettled] = useState(reading);
  if (reading.status !== 'loading' && reading !== settled) setSettled(reading);
  return settled.status === 'ready' ? settled.value : null;
}
