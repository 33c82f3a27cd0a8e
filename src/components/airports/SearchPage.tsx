import { useState, type ReactNode } from 'react';
import { useSearch } from '@/hooks/useSearch';
import { useServices } from '@/hooks/useServices';
import { Page } from '../common/Page';
import { SearchField } from '../common/SearchField';
import { StateView } from '../common/StateView';
import { Text } from '../common/Text';
import { AddressResults } from './AddressResults';
import { DatabaseFailure, ExpiredDatabase } from '../downloads/DatabaseLapse';
import { RecentSearches } from './RecentSearches';
import { SearchResults } from './SearchResults';

export function SearchPage(): ReactNode {
  const { network } = useServices();
  const [text, setText] = useState('');
  const [submitted, setSubmitted] = useState<{ text: string } | null>(null);
  const answer = useSearch(text);
  const submit = (): void => setSubmitted(network.current().online ? { text } : null);

  function body(): ReactNode {
    if (text.trim() === '') return <RecentSearches />;
    if (answer.status === 'loading') return null;
    const { results, problem } =
      answer.status === 'ready' ? answer.value : { results: [], problem: null };
    if (problem)
      return (
        <StateView
          icon="alert-circle"
          tone="caution"
          title={problem.title}
          message={problem.advice}
          atTop
        />
      );
    return (
      <>
        <SearchResults results={results} />
        {answer.status === 'ready' && results.length === 0 && (
          <Text color="secondary" centered>
            No airport, navaid or fix matches.
          </Text>
        )}
        {results[0]?.kind !== 'position' && (
          <AddressResults request={submitted?.text === text ? submitted : null} onAsk={submit} />
        )}
        {answer.status === 'failed' && <DatabaseFailure message={answer.message} />}
      </>
    );
  }

  const field = (
    <SearchField
      autoFocus
      label="Airport, fix, position or address"
      value={text}
      onChangeText={setText}
      onSubmitEditing={submit}
    />
  );
  return (
    <Page title="Search" pinned={field}>
      <ExpiredDatabase />
      {body()}
    </Page>
  );
}
