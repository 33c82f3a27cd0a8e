import type { ReactNode } from 'react';
import { useNavigator } from '@/hooks/useNavigator';
import { useServices } from '@/hooks/useServices';
import type { SearchResult } from '@/models/search';
import { ListGroup } from '../common/ListGroup';
import { AirportShortcuts } from './AirportShortcuts';
import { ResultRow } from '../common/ResultRow';

/** A tap on a row goes direct to it. */
export function SearchResults({
  title,
  results,
}: {
  title?: string;
  results: SearchResult[];
}): ReactNode {
  const { search } = useServices();
  const { showMap } = useNavigator();
  if (results.length === 0) return null;

  function goTo(result: SearchResult): void {
    search.goTo(result);
    showMap();
  }

  return (
    <ListGroup title={title}>
      {results.map((result) => (
        <ResultRow
          key={`${result.kind} ${result.title} ${result.point.lon}`}
          result={result}
          onPress={goTo}
        >
          <AirportShortcuts result={result} />
        </ResultRow>
      ))}
    </ListGroup>
  );
}
