import { useState, type ReactNode } from 'react';
import { useAirport } from '@/hooks/useAirport';
import { useBackButton } from '@/hooks/useBackButton';
import type { AirportMark } from '@/models/plateBookmarks';
import { ListGroup } from '../../common/ListGroup';
import { ListRow } from '../../common/ListRow';
import { Page } from '../../common/Page';
import { SearchField } from '../../common/SearchField';

interface AirportFinderProps {
  onChoose: (airport: AirportMark) => void;
  onClose: () => void;
}

export function AirportFinder({ onChoose, onClose }: AirportFinderProps): ReactNode {
  const [text, setText] = useState('');
  const lookup = useAirport(text.trim().toUpperCase());
  const airport = lookup.status === 'ready' && lookup.value;
  useBackButton(onClose);
  return (
    <Page
      title="Find airport"
      onClose={onClose}
      pinned={<SearchField autoFocus label="Identifier" value={text} onChangeText={setText} />}
    >
      <ListGroup>
        {airport && (
          <ListRow title={airport.ident} detail={airport.name} onPress={() => onChoose(airport)} />
        )}
      </ListGroup>
    </Page>
  );
}
