import { useCallback, type ReactNode } from 'react';
import { useDatabaseEdition } from '@/hooks/useAirport';
import { useLoaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import type { Route, RoutePoint } from '@/models/flightRoute';
import { destinationOf } from '@/services/route/routePoints';
import { describePreferred } from '@/services/route/routeWords';
import { FoldedGroup } from '../common/FoldedGroup';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Text } from '../common/Text';

const TITLE = 'FAA preferred IFR routes';

const airportOf = ({ waypoint }: RoutePoint): string | null =>
  waypoint?.kind === 'airport' ? waypoint.ident : null;

interface PreferredRoutesProps {
  route: Route;
  isFolded: boolean;
  /** With the whole text, airports included. */
  onChoose: (text: string) => void;
}

/** Those between the route's two ends. Nothing shows where the FAA has none. */
export function PreferredRoutes({ route, isFolded, onChoose }: PreferredRoutesProps): ReactNode {
  const { airways } = useServices();
  const [first, last] = [route.points[0], destinationOf(route)];
  const [from, to] = [airportOf(first), airportOf(last)];
  const found = useLoaded(
    useCallback(
      async () => (from && to ? airways.preferredRoutes(from, to) : []),
      [airways, from, to],
    ),
    useDatabaseEdition(),
  );
  if (found.status === 'loading') return null;
  if (found.status === 'failed' || !found.value) {
    return (
      <Text variant="caption" color="secondary" centered>
        Preferred routes are unknown. Update the database in Downloads.
      </Text>
    );
  }
  const rows = found.value.map((preferred, index) => (
    <ListRow
      key={index}
      title={preferred.text || 'Direct'}
      detail={describePreferred(preferred)}
      onPress={() => onChoose([first.word, preferred.text, last.word].filter(Boolean).join(' '))}
    />
  ));
  if (rows.length === 0) return null;
  return isFolded ? (
    <FoldedGroup title={TITLE}>{rows}</FoldedGroup>
  ) : (
    <ListGroup title={TITLE}>{rows}</ListGroup>
  );
}
