import { useCallback, useState } from 'react';
import type { SearchAnswer } from '@/models/search';
import { useDatabaseEdition } from './useAirport';
import { useLoaded, type Loaded } from './useLoaded';
import { useServices } from './useServices';

const NO_ANSWER: SearchAnswer = { results: [], problem: null };

/** Results as the text is typed. The last answer stands until the next, so the list does not blink. */
export function useSearch(text: string): Loaded<SearchAnswer> {
  const { search } = useServices();
  const edition = useDatabaseEdition();
  const answer = useLoaded(
    useCallback(async () => (text.trim() ? search.find(text) : null), [search, text]),
    edition,
  );
  const [settled, setSettled] = useState(answer);
  if (answer.status !== 'loading' && answer !== settled) setSettled(answer);
  if (settled.status !== 'ready') return settled;
  if (settled.value === null && text.trim()) return { status: 'loading' };
  return { status: 'ready', value: settled.value ?? NO_ANSWER };
}
