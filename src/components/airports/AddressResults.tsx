import { useCallback, type ReactNode } from 'react';
import { useConnection } from '@/hooks/useConnection';
import { useLoaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SearchResults } from './SearchResults';

const TITLE = 'Addresses and towns';

interface AddressResultsProps {
  /** A new object for each time that the pilot asks. Until then nothing leaves the phone. */
  request: { text: string } | null;
  onAsk: () => void;
}

export function AddressResults({ request, onAsk }: AddressResultsProps): ReactNode {
  const { search } = useServices();
  const { online } = useConnection();
  const answer = useLoaded(
    useCallback(async () => (request ? search.findAddress(request.text) : []), [search, request]),
  );

  function row(): ReactNode {
    if (!online) {
      return (
        <ListRow
          icon="cloud-offline"
          iconTone="neutral"
          title="Address search needs internet"
          detail="Airports, navaids and fixes are searched on this phone"
        />
      );
    }
    if (!request)
      return (
        <ListRow
          icon="search"
          title="Search for this address"
          detail="Sends the text to Isogon’s server"
          onPress={onAsk}
        />
      );
    if (answer.status === 'loading')
      return <ListRow icon="hourglass" iconTone="neutral" title="Looking for the address" />;
    if (answer.status === 'failed')
      return (
        <ListRow
          icon="refresh"
          iconTone="danger"
          title="Try again"
          detail={answer.message}
          onPress={onAsk}
        />
      );
    return (
      <ListRow
        icon="help"
        iconTone="neutral"
        title="No such address was found"
        detail="Add the town and state, or the ZIP code"
      />
    );
  }

  if (answer.status === 'ready' && answer.value.length > 0)
    return <SearchResults title={TITLE} results={answer.value} />;
  return <ListGroup title={TITLE}>{row()}</ListGroup>;
}
