import { useCallback, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useDatabaseEdition } from '@/hooks/useAirport';
import { useLoaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { DatabaseFailure } from '../downloads/DatabaseLapse';
import { SearchResults } from './SearchResults';

/** What the empty search box shows: recent places or, before there are any, what it takes. */
export function RecentSearches(): ReactNode {
  const { search } = useServices();
  const stored = useStore(search.recents, ({ results }) => results);
  const recents = useLoaded(
    useCallback(() => search.refresh(stored), [search, stored]),
    useDatabaseEdition(),
  );
  if (recents.status === 'loading') return null;
  if (recents.status === 'failed') return <DatabaseFailure message={recents.message} />;
  if (recents.value.length > 0) {
    return (
      <>
        <SearchResults title="Recent" results={recents.value} />
        <Button look="plain" label="Clear recent searches" onPress={search.forgetRecents} />
      </>
    );
  }
  return (
    <ListGroup title="You can search for" footer="All but addresses work offline.">
      <ListRow
        icon="airplane"
        title="Airports"
        detail="By identifier, name or city: KSEA, Boeing, Tacoma"
      />
      <ListRow icon="git-commit" title="Routes" detail="As cleared: KBFI SEA V23 PAE KPAE" />
      <ListRow
        icon="radio"
        iconTone="good"
        title="Navaids and fixes"
        detail="Or a radial and distance: SEA270010"
      />
      <ListRow
        icon="locate"
        iconTone="danger"
        title="Coordinates"
        detail="47.45, -122.31 or N47 27.0 W122 18.7"
      />
      <ListRow
        icon="location"
        iconTone="caution"
        title="US addresses"
        detail="400 Broad St, Seattle"
      />
    </ListGroup>
  );
}
