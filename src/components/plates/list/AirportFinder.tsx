import { useState, type ReactNode } from 'react';
import { useBackButton } from '@/hooks/useBackButton';
import { useSearch } from '@/hooks/useSearch';
import { DatabaseFailure } from '../../downloads/DatabaseLapse';
import { ResultRow } from '../../common/ResultRow';
import { ListGroup } from '../../common/ListGroup';
import { Page } from '../../common/Page';
import { SearchField } from '../../common/SearchField';
import { Text } from '../../common/Text';

interface AirportFinderProps {
  onChoose: (ident: string) => void;
  onClose: () => void;
}

export function AirportFinder({ onChoose, onClose }: AirportFinderProps): ReactNode {
  const [text, setText] = useState('');
  const answer = useSearch(text);
  useBackButton(onClose);

  const rows = (answer.status === 'ready' ? answer.value.results : []).flatMap((result) => {
    const { waypoint } = result.point;
    if (waypoint?.kind !== 'airport') return [];
    return (
      <ResultRow key={waypoint.ident} result={result} onPress={() => onChoose(waypoint.ident)} />
    );
  });
  const field = (
    <SearchField autoFocus label="Identifier, name or city" value={text} onChangeText={setText} />
  );
  return (
    <Page
      title="Find airport"
      subtitle="The active point stays as it is"
      pinned={field}
      onClose={onClose}
    >
      {rows.length > 0 && <ListGroup>{rows}</ListGroup>}
      {answer.status === 'failed' && <DatabaseFailure message={answer.message} />}
      {answer.status === 'ready' && rows.length === 0 && text.trim() !== '' && (
        <Text color="secondary" centered>
          No airport matches.
        </Text>
      )}
    </Page>
  );
}
