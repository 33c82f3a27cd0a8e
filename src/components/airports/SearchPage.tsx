import { useState, type ReactNode } from 'react';
import { useParams } from '@/hooks/useParams';
import { useSearch } from '@/hooks/useSearch';
import { useServices } from '@/hooks/useServices';
import { looksLikeRoute } from '@/services/routeReader/looksLikeRoute';
import { Page } from '../common/Page';
import { SearchField } from '../common/SearchField';
import { StateView } from '../common/StateView';
import { Text } from '../common/Text';
import { RouteDraft } from '../route/RouteDraft';
import { SavedRouteList, UnfinishedRoute } from '../route/SavedRouteList';
import { useRouteDraft } from '../route/useRouteDraft';
import { AddressResults } from './AddressResults';
import { DatabaseFailure, ExpiredDatabase } from '../downloads/DatabaseLapse';
import { RecentSearches } from './RecentSearches';
import { SearchResults } from './SearchResults';

export function SearchPage(): ReactNode {
  const { network } = useServices();
  const [text, setText] = useState(useParams<'Search'>()?.text ?? '');
  const [submitted, setSubmitted] = useState<{ text: string } | null>(null);
  const answer = useSearch(text);
  const reading = useRouteDraft(text);
  const namesAPlace = answer.status === 'ready' && answer.value.results.length > 0;
  const draft = reading && looksLikeRoute(reading, namesAPlace) ? reading : null;
  const submit = (): void => setSubmitted(network.current().online ? { text } : null);

  function body(): ReactNode {
    if (text.trim() === '')
      return (
        <>
          <UnfinishedRoute onEdit={setText} />
          <SavedRouteList onEdit={setText} />
          <RecentSearches />
        </>
      );
    if (answer.status === 'loading') return null;
    const { results, problem } =
      answer.status === 'ready' ? answer.value : { results: [], problem: null };
    if (draft)
      return (
        <>
          <RouteDraft text={text} reading={draft} onChangeText={setText} />
          <SearchResults results={results} />
        </>
      );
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
      label="Airport, route, fix or address"
      value={text}
      onChangeText={setText}
      // A route is no address, and is not sent anywhere.
      onSubmitEditing={draft ? undefined : submit}
    />
  );
  return (
    <Page title="Search" pinned={field}>
      <ExpiredDatabase />
      {body()}
    </Page>
  );
}
