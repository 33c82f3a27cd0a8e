import type { ReactNode } from 'react';
import { CATEGORY_FACTS } from '@/constants/plateCategories';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import type { Airport } from '@/models/airports';
import type { PlateMark } from '@/models/plateBookmarks';
import { markOf } from '@/services/plates/plateMarks';
import { ListGroup } from '../common/ListGroup';
import { PlateRow } from './list/PlateRow';
import { useAirportPlates } from './useAirportPlates';

/** The airport's Chart Supplement entries, where they are installed. They open as plates. */
export function SupplementPages({ airport }: { airport: Airport }): ReactNode {
  const { plates } = useServices();
  const { showPlates } = useNavigator();
  const found = useAirportPlates(airport);
  const entries =
    found.status === 'ready'
      ? found.value.plates.filter(({ category }) => category === 'supplement')
      : [];
  if (entries.length === 0) return null;

  function open(mark: PlateMark): void {
    plates.open(mark);
    showPlates();
  }

  return (
    <ListGroup title={CATEGORY_FACTS.supplement.heading}>
      {entries.map((entry) => (
        <PlateRow key={entry.id} plate={entry} mark={markOf(airport, entry)} onOpen={open} />
      ))}
    </ListGroup>
  );
}
